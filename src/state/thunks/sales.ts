import { applySaleDraft, createSale, createSaleDraft } from '../../domain/sale';
import { applyChangeToSummary } from '../../domain/summary';
import type { Cart, Sale } from '../../domain/types';
import { ValidationError } from '../../domain/validation';
import { saleChanged } from '../actions';
import type { RootState } from '../rootReducer';
import { selectCart } from '../selectors/cart';
import {
  selectCurrency,
  selectOpenOverview,
  selectQuickItems,
  selectSale,
  selectSellersById,
} from '../selectors/openEvent';
import { draftChanged, saleSettled, saleSubmitted } from '../slices/saleEntry';
import type { AppThunk } from '../store';
import { resetCart } from './cart';
import { enqueueEventMutation, type MutationContext } from './mutation';

function getSale(state: RootState, saleId: string): Sale {
  const sale = selectSale(state, saleId);
  if (!sale) {
    throw new RangeError(`The open event has no sale with saleId ${saleId}`);
  }
  return sale;
}

/** Writes a new sale, or with `previousSale` an edited one, together with the event's summary. */
async function writeSale(
  { dispatch, getState, repository }: MutationContext,
  sale: Sale,
  previousSale: Sale | null,
): Promise<void> {
  const sellersById = selectSellersById(getState());
  if (!sale.lines.every(line => sellersById.has(line.sellerId))) {
    throw new ValidationError({ code: 'sellerMissing' });
  }
  const change = { removed: previousSale, added: sale };
  const summary = applyChangeToSummary(selectOpenOverview(getState()).summary, change);
  await repository.saveSale(sale, summary);
  dispatch(saleChanged({ eventId: sale.eventId, change, summary }));
}

const sellCart = (cart: Cart, cashReceivedMinor: number) =>
  enqueueEventMutation(async (context, eventId) => {
    const { dispatch, getState, services } = context;
    const { event, summary } = selectOpenOverview(getState());
    if (cart.id === summary.lastCartId) {
      return getSale(getState(), cart.id);
    }
    if (cart.currency !== event.currency) {
      throw new Error(`cart.currency must be ${event.currency}, received ${cart.currency}`);
    }
    const sale = createSale(cart, cashReceivedMinor, {
      eventId,
      number: summary.lastSaleNumber + 1,
      createdAt: services.getCurrentTime().toISOString(),
      editedAt: null,
    });
    await writeSale(context, sale, null);
    dispatch(resetCart(eventId));
    return sale;
  });

/** Stores the checkout cart as a sale and empties it. A second call for that cart stores nothing. */
export const completeSale =
  (cashReceivedMinor: number): AppThunk<Promise<Sale>> =>
  async (dispatch, getState) => {
    const cart = selectCart(getState(), 'checkout');
    dispatch(saleSubmitted());
    try {
      return await dispatch(sellCart(cart, cashReceivedMinor));
    } finally {
      dispatch(saleSettled());
    }
  };

export const startSaleEdit =
  (saleId: string): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    dispatch(
      draftChanged(
        createSaleDraft(getSale(state, saleId), selectCurrency(state), selectQuickItems(state)),
      ),
    );
  };

/** Replaces the lines and cash of the sale that `draft` was created from. */
export const saveSaleEdit = (draft: Cart, cashReceivedMinor: number) =>
  enqueueEventMutation(async context => {
    const sale = getSale(context.getState(), draft.id);
    const editedAt = context.services.getCurrentTime().toISOString();
    await writeSale(context, applySaleDraft(sale, draft, cashReceivedMinor, editedAt), sale);
  });

export const deleteSale = (saleId: string) =>
  enqueueEventMutation(async ({ dispatch, getState, repository }, eventId) => {
    const sale = getSale(getState(), saleId);
    const change = { removed: sale, added: null };
    const summary = applyChangeToSummary(selectOpenOverview(getState()).summary, change);
    await repository.deleteSale(sale, summary);
    dispatch(saleChanged({ eventId, change, summary }));
  });
