import { StyleSheet, View } from 'react-native';
import type { AmountsBySellerId, Seller } from '../../domain/types';
import { spacing } from '../../theme/metrics';
import { AmountText } from '../money/AmountText';
import { SecondaryText } from '../ui/Text';
import { ShareBar } from './ShareBar';

interface RevenueSplitProps {
  revenue: string;
  note: string;
  sellers: Seller[];
  earningsBySellerId: AmountsBySellerId;
}

/** An event's revenue above the bar that divides it among the sellers. */
export function RevenueSplit({ revenue, note, sellers, earningsBySellerId }: RevenueSplitProps) {
  return (
    <View style={styles.container}>
      <View style={styles.totalRow}>
        <AmountText text={revenue} variant="amountSmall" maxWidth={280} />
        <SecondaryText>{note}</SecondaryText>
      </View>
      <ShareBar sellers={sellers} amountsBySellerId={earningsBySellerId} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  totalRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
