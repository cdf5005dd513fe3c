import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsShortWindow } from '../../../components/hooks/useIsShortWindow';
import { AmountDisplay } from '../../../components/money/AmountDisplay';
import { AmountShortcuts } from '../../../components/money/AmountShortcuts';
import { AmountText } from '../../../components/money/AmountText';
import { Keypad } from '../../../components/money/Keypad';
import { useAmountInput } from '../../../components/money/useAmountInput';
import { Sheet } from '../../../components/overlays/Sheet';
import { Button } from '../../../components/ui/Button';
import { RowCard } from '../../../components/ui/Card';
import { SellerDot } from '../../../components/ui/SellerDot';
import { SecondaryText, Text } from '../../../components/ui/Text';
import { joinLabel } from '../../../components/ui/joinLabel';
import { allocateToSellers, validateDiscount, type SellerShare } from '../../../domain/discount';
import { calculateSubtotal } from '../../../domain/lines';
import { getSeller } from '../../../domain/sellers';
import { getDiscountSuggestions } from '../../../domain/suggestions';
import type { CartLine } from '../../../domain/types';
import { useIssueMessage, useMoney } from '../../../i18n/hooks';
import { useAppSelector } from '../../../state/hooks';
import type { CartKind } from '../../../state/selectors/cart';
import { selectSellersById } from '../../../state/selectors/openEvent';
import { sizes, spacing } from '../../../theme/metrics';
import { useCartActions } from '../hooks/useCartActions';

interface DiscountSheetProps {
  cartKind: CartKind;
  lines: CartLine[];
  onClose(): void;
}

export function DiscountSheet({ cartKind, lines, onClose }: DiscountSheetProps) {
  const { t } = useTranslation();
  const money = useMoney();
  const getIssueMessage = useIssueMessage();
  const isShortWindow = useIsShortWindow();
  const { applyDiscount } = useCartActions(cartKind);
  const input = useAmountInput(null);
  const subtotalMinor = calculateSubtotal(lines);
  const error = getIssueMessage(validateDiscount(lines, input.amountMinor ?? subtotalMinor));
  const discountedTotalMinor = error ? null : input.amountMinor;
  const { roundedMinor, halfMinor } = getDiscountSuggestions(subtotalMinor);
  const shortcuts = [
    ...roundedMinor.map(amountMinor => ({ label: money.formatShort(amountMinor), amountMinor })),
    { label: t('deal.half'), amountMinor: halfMinor },
  ];

  function acceptDiscount() {
    if (discountedTotalMinor !== null && applyDiscount(discountedTotalMinor)) {
      onClose();
    }
  }

  return (
    <Sheet
      title={t('deal.title')}
      onClose={onClose}
      keys={
        <>
          <AmountShortcuts shortcuts={shortcuts} input={input} />
          <Keypad onKeyPress={input.pressKey} />
          {!isShortWindow && <SecondaryText align="center">{t('deal.hint')}</SecondaryText>}
        </>
      }
      footer={
        <Button
          flex={1}
          icon="handshake-outline"
          label={t('deal.accept')}
          isDisabled={discountedTotalMinor === null}
          onPress={acceptDiscount}
        />
      }
    >
      <SecondaryText
        role={error ? 'alert' : undefined}
        align="center"
        color={error ? 'error' : 'textSecondary'}
      >
        {error ?? t('deal.prompt', { amount: money.format(subtotalMinor) })}
      </SecondaryText>
      <AmountDisplay label={t('common.price')} input={input} isError={error !== undefined} />
      <RowCard isInset>
        {allocateToSellers(lines, discountedTotalMinor ?? subtotalMinor).map(share => (
          <ShareRow key={share.sellerId} share={share} />
        ))}
      </RowCard>
    </Sheet>
  );
}

function ShareRow({ share: { sellerId, subtotalMinor, shareMinor } }: { share: SellerShare }) {
  const money = useMoney();
  const seller = getSeller(useAppSelector(selectSellersById), sellerId);
  const amount = money.format(shareMinor);
  return (
    <View accessible role="group" aria-label={joinLabel(seller.name, amount)} style={styles.share}>
      <SellerDot seller={seller} size={28} />
      <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
        {seller.name}
      </Text>
      {shareMinor !== subtotalMinor && (
        <AmountText
          text={money.format(subtotalMinor)}
          variant="secondary"
          color="textSecondary"
          isStruck
        />
      )}
      <AmountText text={amount} />
    </View>
  );
}

const styles = StyleSheet.create({
  share: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { flex: 1 },
});
