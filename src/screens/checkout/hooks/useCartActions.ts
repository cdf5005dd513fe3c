import { useTranslation } from 'react-i18next';
import { guardAgainstDoubleTap } from '../../../components/overlays/doubleTap';
import { showToast } from '../../../components/overlays/toast';
import { removeLines, restoreDiscount, restoreLines, updateLine } from '../../../domain/cart';
import { applyCartDiscount, removeCartDiscount } from '../../../domain/discount';
import type { Cart, CartLine, LineValues, QuickItem } from '../../../domain/types';
import { useErrorMessage } from '../../../i18n/hooks';
import { useAppDispatch } from '../../../state/hooks';
import type { CartKind } from '../../../state/selectors/cart';
import type { AppThunk } from '../../../state/store';
import {
  addCartLine,
  addQuickItemToCart,
  changeCart,
  setActiveSeller,
  type CartChange,
} from '../../../state/thunks/cart';

const isDiscountRemoved = ({ previous, current }: CartChange) =>
  previous.discountedTotalMinor !== null && current.discountedTotalMinor === null;

/** The cashier's changes to a cart. A refused change shows its reason and returns `null`. */
export function useCartActions(cartKind: CartKind) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();

  function applyChange(thunk: AppThunk<CartChange>): CartChange | null {
    try {
      return dispatch(thunk);
    } catch (error) {
      showToast({ tone: 'error', message: getErrorMessage(error) });
      return null;
    }
  }

  function applyLineChange(thunk: AppThunk<CartChange>): CartChange | null {
    const change = applyChange(thunk);
    if (change && isDiscountRemoved(change)) {
      showToast({ tone: 'info', message: t('deal.removedByChange') });
    }
    return change;
  }

  function removeWithUndo(lines: CartLine[], message: string): void {
    const lineIds = lines.map(line => line.id);
    const change = applyChange(changeCart(cartKind, cart => removeLines(cart, lineIds)));
    if (!change || change.current === change.previous) {
      return;
    }
    guardAgainstDoubleTap();
    const undo = () =>
      applyLineChange(changeCart(cartKind, cart => restoreLines(cart, change.previous, lineIds)));
    showToast({
      tone: 'info',
      message,
      detail: isDiscountRemoved(change) ? t('deal.removedByChange') : undefined,
      action: { label: t('common.undo'), onPress: undo },
    });
  }

  return {
    selectSeller: (sellerId: string) => applyChange(setActiveSeller(cartKind, sellerId)),
    addQuickItem: (item: QuickItem) => applyLineChange(addQuickItemToCart(cartKind, item)),
    addLine: (values: LineValues) => applyLineChange(addCartLine(cartKind, values)),
    updateLine: (lineId: string, changes: Partial<LineValues>) =>
      applyLineChange(changeCart(cartKind, cart => updateLine(cart, lineId, changes))),
    undoAddLine: (lineId: string, previousCart: Cart) =>
      applyLineChange(
        changeCart(cartKind, cart => restoreDiscount(removeLines(cart, [lineId]), previousCart)),
      ),
    removeLine: (line: CartLine) =>
      removeWithUndo([line], t('cart.removed', { description: line.description })),
    clearCart: (lines: CartLine[]) => removeWithUndo(lines, t('cart.cleared')),
    applyDiscount: (totalMinor: number) =>
      applyChange(changeCart(cartKind, cart => applyCartDiscount(cart, totalMinor))),
    removeDiscount: () => applyChange(changeCart(cartKind, removeCartDiscount)),
  };
}
