import { eventLoaded, eventOpened } from '../actions';
import { selectEventOverview } from '../selectors/events';
import { eventLoadFailed } from '../slices/openEvent';
import type { AppThunk } from '../store';
import { resetCart } from './cart';

/** Makes `eventId` the open event and loads its records. A failure sets the status `failed`. */
export const openEvent =
  (eventId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { database, repository }) => {
    const isOpen = () => getState().openEvent.eventId === eventId;
    if (isOpen() && getState().openEvent.status === 'ready') {
      return;
    }
    dispatch(eventOpened({ eventId }));
    await database.enqueue(async () => {
      try {
        const overview = selectEventOverview(getState(), eventId);
        const details = await repository.loadDetails(overview);
        const loadedSales = await repository.loadSales(overview);
        if (!isOpen()) {
          return;
        }
        if (!getState().carts.byEventId[eventId]) {
          dispatch(resetCart(eventId));
        }
        dispatch(eventLoaded({ details, ...loadedSales }));
      } catch {
        if (isOpen()) {
          dispatch(eventLoadFailed());
        }
      }
    });
  };
