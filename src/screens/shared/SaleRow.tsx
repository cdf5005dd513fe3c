import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../components/ui/Row';
import { SellerDot } from '../../components/ui/SellerDot';
import { SecondaryText } from '../../components/ui/Text';
import { countItems, getLineSellerIds } from '../../domain/lines';
import { getSeller, getSellerBadgeText } from '../../domain/sellers';
import type { Sale, SellersById } from '../../domain/types';
import { useFormatters, useMoney } from '../../i18n/hooks';
import { radius, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { useAppNavigation } from '../routes';

const MAX_DOTS = 3;

export function SaleRow({ sale, sellersById }: { sale: Sale; sellersById: SellersById }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const money = useMoney();
  const { formatTime } = useFormatters();
  const navigation = useAppNavigation();
  const sellers = getLineSellerIds(sale.lines).map(sellerId => getSeller(sellersById, sellerId));
  const shownSellers = sellers.length > MAX_DOTS ? sellers.slice(0, MAX_DOTS - 1) : sellers;
  const canOverlap = shownSellers.every(seller => getSellerBadgeText(seller.name).length === 1);
  const details = [
    `#${sale.number}`,
    formatTime(sale.createdAt),
    t('counts.items', { count: countItems(sale.lines) }),
    sale.editedAt && t('history.edited'),
  ];
  return (
    <Row
      title={[...new Set(sale.lines.map(line => line.description))].join(', ')}
      titleLineCount={1}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        <View style={styles.dots}>
          {shownSellers.map(seller => (
            <View key={seller.id} style={[styles.dot, canOverlap && styles.overlappingDot]}>
              <SellerDot seller={seller} size={24} />
            </View>
          ))}
          {sellers.length > MAX_DOTS && (
            <SecondaryText numberOfLines={1} style={styles.moreSellers}>
              +{sellers.length - shownSellers.length}
            </SecondaryText>
          )}
        </View>
      }
      amount={money.format(sale.totalMinor)}
      labelSuffix={sellers.map(seller => seller.name).join(', ')}
      hasChevron={false}
      onPress={() => navigation.navigate('SaleDetail', { saleId: sale.id })}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  dots: { flexDirection: 'row', alignItems: 'center' },
  overlappingDot: { marginHorizontal: -spacing.xxs },
  dot: {
    marginHorizontal: -1,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.surface,
  },
  moreSellers: { marginLeft: spacing.xs },
}));
