import { validateEvent, type EventValues } from '../../domain/events';
import { convertFaceValue } from '../../domain/quickItems';
import { getLeastUsedColor } from '../../domain/sellerColors';
import { appendSeller } from '../../domain/sellers';
import { findChangedPaidBalances, type SellerBalance } from '../../domain/settlement';
import { EMPTY_SUMMARY } from '../../domain/summary';
import { cleanText } from '../../domain/text';
import type { SalesEvent } from '../../domain/types';
import { throwIfInvalid, ValidationError } from '../../domain/validation';
import type { EventOverview } from '../../services/storage/repository';
import { eventDeleted } from '../actions';
import { selectEventOverview } from '../selectors/events';
import { eventCreated, eventUpdated } from '../slices/events';
import { eventDetailsSaved } from '../slices/openEvent';
import type { AppThunk } from '../store';
import { resetCart } from './cart';
import { enqueueMutation, type MutationContext } from './mutation';

/** Creates an event with one seller, named `firstSellerName`, and resolves with its ID. */
export const createEvent = (values: EventValues, firstSellerName: string) =>
  enqueueMutation(async ({ dispatch, repository, services }) => {
    throwIfInvalid(validateEvent(values));
    const event: SalesEvent = {
      id: services.generateId(),
      ...values,
      name: cleanText(values.name),
      archived: false,
      createdAt: services.getCurrentTime().toISOString(),
    };
    const sellers = appendSeller([], {
      id: services.generateId(),
      eventId: event.id,
      name: firstSellerName,
      color: getLeastUsedColor([]),
    });
    const overview = { event, sellers, summary: EMPTY_SUMMARY };
    await repository.createEvent(overview);
    dispatch(eventCreated(overview));
    return event.id;
  });

export interface EventUpdateEffects {
  /** True when a currency change reprices quick items or clears a cart, payouts or cash counts. */
  hasCurrencyEffects: boolean;
  changedPaidBalances: SellerBalance[];
}

/** Resolves with the effects of `updateEvent` that need confirmation. It writes nothing. */
export const previewEventUpdate = (eventId: string, values: EventValues) =>
  enqueueMutation(async ({ getState, repository }): Promise<EventUpdateEffects> => {
    const overview = selectEventOverview(getState(), eventId);
    const { event, sellers, summary } = overview;
    const { quickItems, cashCounts, payouts } = await repository.loadDetails(overview);
    const cartLines = getState().carts.byEventId[eventId]?.lines ?? [];
    const ledger = { event, sellers, payouts, earningsBySellerId: summary.earningsBySellerId };
    return {
      hasCurrencyEffects:
        values.currency !== event.currency &&
        [quickItems, cashCounts, payouts, cartLines].some(records => records.length > 0),
      changedPaidBalances: findChangedPaidBalances(ledger, { event: { ...event, ...values } }),
    };
  });

async function changeCurrency(
  { dispatch, repository }: MutationContext,
  overview: EventOverview,
  event: SalesEvent,
): Promise<void> {
  if (overview.summary.saleCount > 0) {
    throw new ValidationError({ code: 'currencyLocked' });
  }
  const details = await repository.loadDetails(overview);
  const quickItems = details.quickItems.map(item => ({
    ...item,
    priceMinor: convertFaceValue(item.priceMinor, overview.event.currency, event.currency),
  }));
  await repository.saveCurrencyChange(event, quickItems, details.payouts);
  dispatch(eventUpdated(event));
  dispatch(eventDetailsSaved({ eventId: event.id, quickItems, cashCounts: [], payouts: [] }));
  dispatch(resetCart(event.id));
}

export const updateEvent = (eventId: string, values: EventValues) =>
  enqueueMutation(async context => {
    throwIfInvalid(validateEvent(values));
    const overview = selectEventOverview(context.getState(), eventId);
    const event = { ...overview.event, ...values, name: cleanText(values.name) };
    if (event.currency !== overview.event.currency) {
      return changeCurrency(context, overview, event);
    }
    await context.repository.saveEvent(event);
    context.dispatch(eventUpdated(event));
  });

export const setEventArchived = (eventId: string, archived: boolean) =>
  enqueueMutation(async ({ dispatch, getState, repository }) => {
    const event = { ...selectEventOverview(getState(), eventId).event, archived };
    await repository.saveEvent(event);
    dispatch(eventUpdated(event));
  });

/** Removes the keys of a deleted event. A failure is ignored, because the next launch retries. */
export const purgeEvent =
  (eventId: string): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { repository }) =>
    repository.purgeEvent(eventId).catch(() => undefined);

export const deleteEvent = (eventId: string) =>
  enqueueMutation(async ({ dispatch, repository }) => {
    await repository.deleteEvent(eventId);
    dispatch(eventDeleted({ eventId }));
    void dispatch(purgeEvent(eventId));
  });
