import { createSelector } from '@reduxjs/toolkit';
import { sortEvents } from '../../domain/events';
import type { EventOverview } from '../../services/storage/repository';
import type { RootState } from '../rootReducer';

export function selectEventOverview(state: RootState, eventId: string | null): EventOverview {
  const overview = eventId === null ? undefined : state.events[eventId];
  if (!overview) {
    throw new RangeError(`No event has eventId ${eventId}`);
  }
  return overview;
}

export const selectSortedOverviews = createSelector([(state: RootState) => state.events], events =>
  sortEvents(Object.values(events)),
);

/** True when launch should continue to the Checkout of the last event. */
export function selectHasCartInProgress({ settings, carts }: RootState): boolean {
  const cart = settings.lastEventId === null ? undefined : carts.byEventId[settings.lastEventId];
  return cart !== undefined && cart.lines.length > 0;
}
