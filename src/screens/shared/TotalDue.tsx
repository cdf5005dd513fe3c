import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ShareBar } from '../../components/charts/ShareBar';
import { useIsLargeText } from '../../components/hooks/useIsLargeText';
import { useIsShortWindow } from '../../components/hooks/useIsShortWindow';
import { FittedAmount } from '../../components/money/AmountText';
import { SecondaryText } from '../../components/ui/Text';
import { joinLabel } from '../../components/ui/joinLabel';
import { calculateCartTotal } from '../../domain/cart';
import { getPricedLines } from '../../domain/discount';
import { sumLinesBySeller } from '../../domain/lines';
import { getSeller } from '../../domain/sellers';
import type { Cart } from '../../domain/types';
import { useMoney } from '../../i18n/hooks';
import { useAppSelector } from '../../state/hooks';
import { selectSellersById } from '../../state/selectors/openEvent';
import { spacing } from '../../theme/metrics';

const MAX_NAMED_SELLERS = 3;

/** The total, and how it divides among the cart's sellers. */
export function TotalDue({ cart }: { cart: Cart }) {
  const { t } = useTranslation();
  const money = useMoney();
  const isShortWindow = useIsShortWindow();
  const hasRoomForShares = !(useIsLargeText() && isShortWindow);
  const sellersById = useAppSelector(selectSellersById);
  const total = money.format(calculateCartTotal(cart));
  const shares = sumLinesBySeller(getPricedLines(cart))
    .map(share => ({ ...share, seller: getSeller(sellersById, share.sellerId) }))
    .sort((a, b) => b.amountMinor - a.amountMinor);

  return (
    <View style={styles.container}>
      <View accessible role="group" aria-label={joinLabel(t('payment.totalDue'), total)}>
        <SecondaryText align="center" numberOfLines={1}>
          {t('payment.totalDue')}
        </SecondaryText>
        <FittedAmount
          text={total}
          variant={isShortWindow ? 'amountLarge' : 'amountMain'}
          align="center"
        />
      </View>
      {hasRoomForShares && (
        <>
          <ShareBar
            sellers={shares.map(share => share.seller)}
            amountsBySellerId={Object.fromEntries(
              shares.map(share => [share.sellerId, share.amountMinor]),
            )}
          />
          <View style={styles.legend}>
            {shares.length > MAX_NAMED_SELLERS ? (
              <SecondaryText numberOfLines={1}>
                {t('counts.sellers', { count: shares.length })}
              </SecondaryText>
            ) : (
              shares.map(({ seller, amountMinor }) => (
                <View key={seller.id} style={styles.share}>
                  <SecondaryText numberOfLines={1} style={styles.name}>
                    {seller.name}
                  </SecondaryText>
                  <SecondaryText numberOfLines={1}>{money.format(amountMinor)}</SecondaryText>
                </View>
              ))
            )}
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs + spacing.xxs },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  share: { flexDirection: 'row', gap: spacing.xs },
  name: { maxWidth: 120 },
});
