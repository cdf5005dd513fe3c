import { removeLines } from '../../src/domain/cart';
import { applyCartDiscount } from '../../src/domain/discount';
import { addCartLine, addQuickItemToCart, changeCart } from '../../src/state/thunks/cart';
import { pickItem } from './pickItem';

/** Each returns the thunk for a step that changes the open event's cart, or `undefined`. */
export const CART_ACTION_BUILDERS = {
  addLine: (state, step) =>
    addCartLine('checkout', {
      description: 'Lamp',
      unitPriceMinor: step.amountMinor,
      quantity: step.quantity,
      sellerId: pickItem(state.events[state.openEvent.eventId].sellers, step.index).id,
    }),
  addQuickItem(state, step) {
    const item = pickItem(state.openEvent.quickItems, step.index);
    return item && addQuickItemToCart('checkout', item);
  },
  removeLine: (_state, step) =>
    changeCart('checkout', cart => removeLines(cart, [pickItem(cart.lines, step.index)?.id])),
  applyDiscount: (_state, step) =>
    changeCart('checkout', cart => applyCartDiscount(cart, step.amountMinor)),
};
