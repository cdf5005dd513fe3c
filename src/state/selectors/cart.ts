import { countItems } from '../../domain/lines';
import { getDefaultSeller } from '../../domain/quickItems';
import type { Cart, QuickItem, Seller } from '../../domain/types';
import type { RootState } from '../rootReducer';
import { selectEvent, selectSellersById, selectVisibleSellers } from './openEvent';

/** `checkout` is the open event's live cart; `draft` holds the lines of a sale being edited. */
export type CartKind = 'checkout' | 'draft';

export function selectCart(state: RootState, cartKind: CartKind): Cart {
  const cart =
    cartKind === 'draft' ? state.saleEntry.draft : state.carts.byEventId[selectEvent(state).id];
  if (!cart) {
    throw new Error(`The cart of cartKind ${cartKind} does not exist`);
  }
  return cart;
}

/** Returns the chosen seller, or the first visible one when they are hidden or deleted. */
export function selectActiveSeller(state: RootState, cartKind: CartKind): Seller {
  const chosenSeller = selectSellersById(state).get(
    selectCart(state, cartKind).activeSellerId ?? '',
  );
  const seller = chosenSeller?.hidden === false ? chosenSeller : selectVisibleSellers(state)[0];
  if (!seller) {
    throw new Error('The open event has no visible seller');
  }
  return seller;
}

/** Returns the seller who gets the sale when `item` is tapped. */
export function selectQuickItemSeller(
  state: RootState,
  cartKind: CartKind,
  item: QuickItem,
): Seller {
  return getDefaultSeller(item, selectSellersById(state)) ?? selectActiveSeller(state, cartKind);
}

export function selectQuickItemQuantity(
  state: RootState,
  cartKind: CartKind,
  quickItemId: string,
): number {
  return countItems(
    selectCart(state, cartKind).lines.filter(line => line.quickItemId === quickItemId),
  );
}
