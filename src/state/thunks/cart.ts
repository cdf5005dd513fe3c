import { addLine, createCart } from '../../domain/cart';
import type { Cart, LineValues, QuickItem } from '../../domain/types';
import { ValidationError } from '../../domain/validation';
import { selectCart, selectQuickItemSeller, type CartKind } from '../selectors/cart';
import { selectEventOverview } from '../selectors/events';
import { selectEvent, selectSellersById } from '../selectors/openEvent';
import { cartChanged } from '../slices/carts';
import { draftChanged } from '../slices/saleEntry';
import type { AppThunk } from '../store';

export interface CartChange {
  previous: Cart;
  current: Cart;
}

/**
 * Replaces a cart with the result of `transform`, one of the domain's cart functions. Throws its
 * `ValidationError` and keeps the cart. The checkout cart ignores changes while its sale is written.
 */
export const changeCart =
  (cartKind: CartKind, transform: (cart: Cart) => Cart): AppThunk<CartChange> =>
  (dispatch, getState) => {
    const state = getState();
    const previous = selectCart(state, cartKind);
    if (cartKind === 'checkout' && state.saleEntry.pendingSaleCount > 0) {
      return { previous, current: previous };
    }
    const current = transform(previous);
    const sellersById = selectSellersById(state);
    const hasSeller = ({ sellerId }: LineValues) =>
      sellersById.has(sellerId) && sellerId !== state.saleEntry.deletingSellerId;
    if (!current.lines.every(hasSeller)) {
      throw new ValidationError({ code: 'sellerMissing' });
    }
    dispatch(
      cartKind === 'draft'
        ? draftChanged(current)
        : cartChanged({ eventId: selectEvent(state).id, cart: current }),
    );
    return { previous, current };
  };

export const setActiveSeller = (cartKind: CartKind, sellerId: string) =>
  changeCart(cartKind, cart => ({ ...cart, activeSellerId: sellerId }));

export const addCartLine =
  (
    cartKind: CartKind,
    values: LineValues,
    quickItemId: string | null = null,
  ): AppThunk<CartChange> =>
  (dispatch, _getState, { services }) =>
    dispatch(
      changeCart(cartKind, cart =>
        addLine(cart, { id: services.generateId(), ...values, quickItemId }),
      ),
    );

export const addQuickItemToCart =
  (cartKind: CartKind, item: QuickItem): AppThunk<CartChange> =>
  (dispatch, getState) => {
    const values = {
      description: item.label,
      unitPriceMinor: item.priceMinor,
      quantity: 1,
      sellerId: selectQuickItemSeller(getState(), cartKind, item).id,
    };
    return dispatch(addCartLine(cartKind, values, item.id));
  };

/** Gives the event an empty cart with a new ID, keeping the active seller. */
export const resetCart =
  (eventId: string): AppThunk =>
  (dispatch, getState, { services }) => {
    const { currency } = selectEventOverview(getState(), eventId).event;
    const activeSellerId = getState().carts.byEventId[eventId]?.activeSellerId ?? null;
    dispatch(
      cartChanged({ eventId, cart: createCart(services.generateId(), currency, activeSellerId) }),
    );
  };
