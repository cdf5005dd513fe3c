import type { Cart } from '../../domain/types';
import { NewerFormatError } from '../../services/storage/errors';
import type { EventOverview } from '../../services/storage/repository';
import { catalogLoaded } from '../actions';
import { selectHasCartInProgress } from '../selectors/events';
import { cartDiscarded } from '../slices/carts';
import { launchStatusChanged } from '../slices/launch';
import type { AppThunk } from '../store';
import { purgeEvent } from './events';
import { openEvent } from './openEvent';

/** A stored cart is stale when the app was killed between a record's write and the cart's. */
function isCartCurrent(cart: Cart, overview: EventOverview | undefined): boolean {
  return (
    overview !== undefined &&
    cart.id !== overview.summary.lastCartId &&
    cart.currency === overview.event.currency &&
    cart.lines.every(line => overview.sellers.some(seller => seller.id === line.sellerId))
  );
}

const discardStaleCarts = (): AppThunk => (dispatch, getState) => {
  const { carts, events } = getState();
  for (const [eventId, cart] of Object.entries(carts.byEventId)) {
    if (!isCartCurrent(cart, events[eventId])) {
      dispatch(cartDiscarded({ eventId }));
    }
  }
};

/** Loads the settings, carts and event overviews. It has no effect while loading or once loaded. */
export const launchApp =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { database, repository, persistAdapter, startPersistence }) => {
    if (getState().launch.isStarted) {
      return;
    }
    dispatch(launchStatusChanged('loading'));
    let catalog;
    try {
      catalog = await database.enqueue(() =>
        database.open(async () => {
          await persistAdapter.preload();
          return repository.loadCatalog();
        }),
      );
    } catch (error) {
      dispatch(launchStatusChanged(error instanceof NewerFormatError ? 'newerFormat' : 'failed'));
      return;
    }
    dispatch(catalogLoaded(catalog));
    await startPersistence();
    dispatch(discardStaleCarts());

    const { lastEventId } = getState().settings;
    if (lastEventId !== null && selectHasCartInProgress(getState())) {
      void dispatch(openEvent(lastEventId));
    }
    dispatch(launchStatusChanged('ready'));
    catalog.unpurgedEventIds.forEach(eventId => void dispatch(purgeEvent(eventId)));
  };

/** Writes changed carts and settings now, and retries a write of them that was refused. */
export const flushPersistedState =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, { flushPersistence, persistAdapter }) => {
    await flushPersistence();
    await persistAdapter.retryRefusedWrite();
  };
