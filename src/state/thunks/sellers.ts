import { validateCommission } from '../../domain/commission';
import { getLeastUsedColor } from '../../domain/sellerColors';
import { parseSellerList } from '../../domain/sellerList';
import {
  appendSeller,
  getSeller,
  validateSellerCount,
  validateSellerHiding,
  validateSellerName,
  type SellerValues,
} from '../../domain/sellers';
import { cleanText } from '../../domain/text';
import type { Seller } from '../../domain/types';
import { throwIfInvalid } from '../../domain/validation';
import { selectOpenOverview, selectSellersById } from '../selectors/openEvent';
import { selectSellerDeletionIssue } from '../selectors/sellerDeletion';
import { sellersSaved } from '../slices/events';
import { deletingSellerChanged } from '../slices/saleEntry';
import { enqueueEventMutation, type MutationContext } from './mutation';

async function writeSellers(context: MutationContext, eventId: string, sellers: Seller[]) {
  await context.repository.saveSellers(eventId, sellers);
  context.dispatch(sellersSaved({ eventId, sellers }));
}

function validateSellerValues(values: SellerValues, otherSellers: Seller[]) {
  return (
    validateSellerName(values.name, otherSellers) ??
    validateCommission(values.commissionBasisPoints)
  );
}

/** Resolves with the ID of the new seller. */
export const createSeller = (values: SellerValues) =>
  enqueueEventMutation(async (context, eventId) => {
    const { sellers } = selectOpenOverview(context.getState());
    throwIfInvalid(
      validateSellerCount(sellers.length + 1) ?? validateSellerValues(values, sellers),
    );
    const id = context.services.generateId();
    await writeSellers(context, eventId, appendSeller(sellers, { id, eventId, ...values }));
    return id;
  });

/** Adds the names and number ranges in `text`, and resolves with the number of sellers added. */
export const createSellersFromList = (text: string) =>
  enqueueEventMutation(async (context, eventId) => {
    let { sellers } = selectOpenOverview(context.getState());
    const { names, issue } = parseSellerList(text, sellers);
    throwIfInvalid(issue);
    for (const name of names) {
      const color = getLeastUsedColor(sellers);
      sellers = appendSeller(sellers, { id: context.services.generateId(), eventId, name, color });
    }
    await writeSellers(context, eventId, sellers);
    return names.length;
  });

export const updateSeller = (sellerId: string, values: SellerValues) =>
  enqueueEventMutation(async (context, eventId) => {
    const { sellers } = selectOpenOverview(context.getState());
    const seller = getSeller(selectSellersById(context.getState()), sellerId);
    const otherSellers = sellers.filter(other => other !== seller);
    throwIfInvalid(validateSellerValues(values, otherSellers));
    if (values.hidden) {
      throwIfInvalid(validateSellerHiding(seller, sellers));
    }
    const updatedSeller = { ...seller, ...values, name: cleanText(values.name) };
    await writeSellers(
      context,
      eventId,
      sellers.map(other => (other === seller ? updatedSeller : other)),
    );
  });

export const deleteSeller = (sellerId: string) =>
  enqueueEventMutation(async (context, eventId) => {
    const state = context.getState();
    throwIfInvalid(selectSellerDeletionIssue(state, sellerId));
    const { sellers } = selectOpenOverview(state);
    const otherSellers = sellers.filter(seller => seller.id !== sellerId);
    context.dispatch(deletingSellerChanged(sellerId));
    try {
      await writeSellers(context, eventId, otherSellers);
    } finally {
      context.dispatch(deletingSellerChanged(null));
    }
  });
