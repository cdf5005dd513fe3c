import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../components/hooks/useAnnouncement';
import { AmountDisplay } from '../../../components/money/AmountDisplay';
import { Keypad } from '../../../components/money/Keypad';
import { guardAgainstDoubleTap } from '../../../components/overlays/doubleTap';
import { Sheet } from '../../../components/overlays/Sheet';
import { useDiscardGuard } from '../../../components/overlays/useConfirm';
import { Button } from '../../../components/ui/Button';
import { SecondaryText, Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';

import { calculateCartTotal } from '../../../domain/cart';
import { calculateLineTotal, calculateSubtotal, countItems } from '../../../domain/lines';
import { getSeller } from '../../../domain/sellers';
import type { CartLine, Seller } from '../../../domain/types';
import { useMoney } from '../../../i18n/hooks';
import { useAppSelector } from '../../../state/hooks';
import { selectActiveSeller, selectCart, type CartKind } from '../../../state/selectors/cart';
import { selectSellersById } from '../../../state/selectors/openEvent';
import type { CartChange } from '../../../state/thunks/cart';
import { radius, spacing } from '../../../theme/metrics';
import { useSellerShades } from '../../../theme/theme';
import { useCartActions } from '../hooks/useCartActions';
import { useLineInput } from '../hooks/useLineInput';
import { LineFields } from './LineFields';
import { SellerKeys } from './SellerKeys';

interface CustomItemSheetProps {
  cartKind: CartKind;
  /** Adds a Pay button. */
  onPay?(): void;
  onClose(): void;
}

export function CustomItemSheet({ cartKind, onPay, onClose }: CustomItemSheetProps) {
  const { t } = useTranslation();
  const money = useMoney();
  const cart = useAppSelector(state => selectCart(state, cartKind));
  const activeSeller = useAppSelector(state => selectActiveSeller(state, cartKind));
  const actions = useCartActions(cartKind);
  const input = useLineInput();
  const [lastAddition, setLastAddition] = useState<CartChange | null>(null);
  const addedLineId = lastAddition?.current.lines.at(-1)?.id;
  const isDirty = input.values !== null || input.description.trim() !== '';
  const guardDiscard = useDiscardGuard(isDirty);

  const typedLine = input.values && { ...input.values, sellerId: activeSeller.id };

  const totalMinor = typedLine
    ? calculateSubtotal([...cart.lines, typedLine])
    : calculateCartTotal(cart);
  const itemCount = countItems(cart.lines);

  /** Returns false when the cart refuses the typed line, which then stays in the sheet. */
  function addTypedLine(sellerId: string): boolean {
    const change = input.values && actions.addLine({ ...input.values, sellerId });
    if (change) {
      setLastAddition(change);
      input.reset();
    }
    return change !== null;
  }

  function selectSeller(sellerId: string) {
    actions.selectSeller(sellerId);
    addTypedLine(sellerId);
  }

  function submitLine(next?: () => void) {
    const closeAndContinue = () => {
      guardAgainstDoubleTap();
      onClose();
      next?.();
    };
    if (!typedLine) {
      guardDiscard(closeAndContinue);
    } else if (addTypedLine(activeSeller.id)) {
      closeAndContinue();
    }
  }

  return (
    <Sheet
      title={t('customItem.title')}
      titleNote={itemCount > 0 ? t('checkout.inCart', { count: itemCount }) : undefined}
      onClose={onClose}
      isDirty={isDirty}
      keys={
        <>
          <Keypad onKeyPress={input.price.pressKey} />
          <LastAddedLine
            line={cart.lines.find(line => line.id === addedLineId)}
            onUndo={lineId => lastAddition && actions.undoAddLine(lineId, lastAddition.previous)}
          />
          <SellerKeys cartKind={cartKind} onSelect={selectSeller} />
        </>
      }
      footer={
        <>
          <Button
            flex={1}
            isEvenWidth
            variant={onPay ? 'secondary' : 'primary'}
            label={t(typedLine ? 'customItem.addToCart' : 'common.done')}
            onPress={() => submitLine()}
          />
          {onPay && (
            <Button
              flex={1}
              isEvenWidth
              label={t('customItem.pay', { amount: money.format(totalMinor) })}
              isDisabled={!typedLine && itemCount === 0}
              onPress={() => submitLine(onPay)}
            />
          )}
        </>
      }
    >
      <AmountDisplay
        label={t('common.price')}
        input={input.price}
        accessory={<SellerTag seller={activeSeller} />}
      />
      <LineFields input={input} />
    </Sheet>
  );
}

function SellerTag({ seller }: { seller: Seller }) {
  const { t } = useTranslation();
  const { tint, onTint } = useSellerShades(seller.color);
  return (
    <View style={[styles.tag, { backgroundColor: tint }]}>
      <Text variant="secondaryStrong" numberOfLines={1} style={{ color: onTint }}>
        {t('customItem.forSeller', { name: seller.name })}
      </Text>
    </View>
  );
}

function LastAddedLine({ line, onUndo }: { line?: CartLine; onUndo(lineId: string): void }) {
  const { t } = useTranslation();
  const money = useMoney();
  const sellersById = useAppSelector(selectSellersById);
  const message =
    line &&
    t('customItem.added', {
      amount: money.format(calculateLineTotal(line)),
      name: getSeller(sellersById, line.sellerId).name,
    });
  useAnnouncement(message ?? '');
  return (
    <View style={styles.lastLine}>
      <SecondaryText numberOfLines={1} style={styles.lastLineText}>
        {message ?? t('customItem.hint')}
      </SecondaryText>
      {line && (
        <Touchable
          label={t('common.undo')}
          hitSlop={spacing.sm}
          onPress={() => onUndo(line.id)}
          style={styles.undo}
        >
          <Text variant="secondaryStrong" color="primaryText" numberOfLines={1}>
            {t('common.undo')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '34%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  lastLine: { height: 28, flexDirection: 'row', alignItems: 'center' },
  lastLineText: { flex: 1 },
  undo: { alignSelf: 'stretch', justifyContent: 'center', paddingLeft: spacing.md },
});
