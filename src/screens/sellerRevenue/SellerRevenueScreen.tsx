import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SellerBarRow } from '../../components/charts/SellerBarRow';
import { CardList } from '../../components/ui/CardList';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { searchByName } from '../../domain/nameSearch';
import { useFormatters } from '../../i18n/hooks';
import { useReport } from '../reports/useReport';
import type { ScreenProps } from '../routes';
import { NoMatchingSellers, SellerSearchField } from '../shared/sellerSearch';

/** The whole seller table of Reports, for events with more sellers than its card shows. */
export function SellerRevenueScreen({ navigation, route }: ScreenProps<'SellerRevenue'>) {
  const { day } = route.params;
  const { t } = useTranslation();
  const { formatLongDay } = useFormatters();
  const { sellerTotals } = useReport(day);
  const [query, setQuery] = useState('');
  return (
    <Screen
      hasTextInput
      header={
        <Header
          title={t('reports.revenueBySeller')}
          subtitle={day === null ? t('dayFilter.allDays') : formatLongDay(day)}
        />
      }
    >
      <CardList
        sections={[{ items: searchByName(sellerTotals, query, total => total.seller.name) }]}
        getKey={total => total.seller.id}
        renderItem={total => (
          <SellerBarRow
            total={total}
            maxEarningsMinor={sellerTotals[0]?.earningsMinor ?? 0}
            onPress={() => navigation.navigate('Statement', { sellerId: total.seller.id, day })}
          />
        )}
        header={
          <SellerSearchField sellerCount={sellerTotals.length} query={query} onChange={setQuery} />
        }
        empty={<NoMatchingSellers />}
      />
    </Screen>
  );
}
