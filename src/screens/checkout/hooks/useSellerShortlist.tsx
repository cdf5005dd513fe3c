import { useState } from 'react';
import { useShowOverlay } from '../../../components/overlays/OverlayProvider';
import { useAppSelector } from '../../../state/hooks';
import { selectActiveSeller, type CartKind } from '../../../state/selectors/cart';
import { selectVisibleSellers } from '../../../state/selectors/openEvent';
import { SellerFormSheet } from '../../shared/SellerFormSheet';
import { SellerPickerSheet } from '../../shared/SellerPickerSheet';
import { MAX_SELLERS_WITHOUT_SEARCH } from '../../shared/sellerSearch';

const FIXED_SELLER_COUNT = 4;

/**
 * Returns the sellers who get a chip or key. In a large event these are the first four, which
 * never move, and the one last chosen from the picker, so the active seller is always among them.
 */
export function useSellerShortlist(cartKind: CartKind, onSelect: (sellerId: string) => void) {
  const showOverlay = useShowOverlay();
  const visibleSellers = useAppSelector(selectVisibleSellers);
  const activeSeller = useAppSelector(state => selectActiveSeller(state, cartKind));
  const [pickedSellerId, setPickedSellerId] = useState<string | null>(null);

  const hasPicker = visibleSellers.length > MAX_SELLERS_WITHOUT_SEARCH;
  const otherSellers = visibleSellers.slice(FIXED_SELLER_COUNT);
  if (otherSellers.includes(activeSeller) && pickedSellerId !== activeSeller.id) {
    setPickedSellerId(activeSeller.id);
  }
  const pickedIndex = Math.max(
    otherSellers.findIndex(seller => seller.id === pickedSellerId),
    0,
  );

  return {
    sellers: hasPicker
      ? [
          ...visibleSellers.slice(0, FIXED_SELLER_COUNT),
          ...otherSellers.slice(pickedIndex, pickedIndex + 1),
        ]
      : visibleSellers,
    activeSeller,
    hasPicker,
    openPicker: () =>
      showOverlay(close => (
        <SellerPickerSheet selectedSellerId={activeSeller.id} onSelect={onSelect} onClose={close} />
      )),
    openSellerForm: () =>
      showOverlay(close => <SellerFormSheet onCreated={onSelect} onClose={close} />),
  };
}
