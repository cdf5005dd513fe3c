import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SellerBarRow } from '../../../components/charts/SellerBarRow';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { MAX_CHARTED_SELLERS } from '../../../domain/chartSegments';
import type { SellerTotal } from '../../../domain/reports';
import type { DayFilter } from '../../../domain/types';
import { useAppNavigation } from '../../routes';

export function SellerRevenueCard({ totals, day }: { totals: SellerTotal[]; day: DayFilter }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card>
      <View>
        <Text role="heading" variant="heading">
          {t('reports.revenueBySeller')}
        </Text>
        {totals.slice(0, MAX_CHARTED_SELLERS).map(total => (
          <SellerBarRow
            key={total.seller.id}
            total={total}
            maxEarningsMinor={totals[0]?.earningsMinor ?? 0}
            onPress={() => navigation.navigate('Statement', { sellerId: total.seller.id, day })}
          />
        ))}
      </View>
      {totals.length > MAX_CHARTED_SELLERS && (
        <Button
          variant="secondary"
          isSmall
          label={t('reports.allSellers', { count: totals.length })}
          onPress={() => navigation.navigate('SellerRevenue', { day })}
        />
      )}
    </Card>
  );
}
