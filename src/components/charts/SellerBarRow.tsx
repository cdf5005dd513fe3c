import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { SellerTotal } from '../../domain/reports';
import { useMoney } from '../../i18n/hooks';
import { spacing } from '../../theme/metrics';
import { useColors } from '../../theme/theme';
import { AmountText } from '../money/AmountText';
import { Chevron } from '../ui/Row';
import { SellerDot } from '../ui/SellerDot';
import { SecondaryText, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { joinLabel } from '../ui/joinLabel';

const BAR_HEIGHT = 10;
/** Keeps the bar of a small amount visible. */
const MIN_BAR_PERCENT = 4;

interface SellerBarRowProps {
  total: SellerTotal;
  /** The earnings that fill the whole bar. */
  maxEarningsMinor: number;
  onPress(): void;
}

export function SellerBarRow({ total, maxEarningsMinor, onPress }: SellerBarRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { seller, earningsMinor } = total;
  const amount = useMoney().format(earningsMinor);
  const saleCount = t('counts.sales', { count: total.saleCount });
  const percent =
    earningsMinor === 0 ? 0 : Math.max((earningsMinor / maxEarningsMinor) * 100, MIN_BAR_PERCENT);
  const barShape = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <Touchable
      label={joinLabel(seller.name, saleCount, amount)}
      onPress={onPress}
      style={styles.row}
    >
      <SellerDot seller={seller} size={30} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <View style={styles.names}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {seller.name}
            </Text>
            <SecondaryText numberOfLines={1}>· {saleCount}</SecondaryText>
          </View>
          <AmountText text={amount} />
        </View>
        <Svg width="100%" height={BAR_HEIGHT}>
          <Rect {...barShape} width="100%" fill={colors.surfaceVariant} />
          <Rect {...barShape} width={`${percent}%`} fill={seller.color} />
        </Svg>
      </View>
      <Chevron />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  content: { flex: 1, gap: spacing.xs },
  texts: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  names: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
});
