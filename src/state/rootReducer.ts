import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { getStoredState, persistReducer, type PersistedState, type Storage } from 'redux-persist';
import type { ZodType } from 'zod';
import { keys } from '../services/storage/keys';
import { cartsSchema, settingsSchema } from '../services/storage/schemas';
import { cartsSlice } from './slices/carts';
import { eventsSlice } from './slices/events';
import { launchSlice } from './slices/launch';
import { openEventSlice } from './slices/openEvent';
import { saleEntrySlice } from './slices/saleEntry';
import { salesReducer } from './slices/sales';
import { settingsSlice } from './slices/settings';

export function createRootReducer(storage: Storage, onCartsUnreadable: () => void) {
  /** Persists a slice under `key`. A stored value that does not match `schema` is ignored. */
  function persistSlice<State>(
    key: string,
    reducer: Reducer<State>,
    schema: ZodType<State>,
    onUnreadable?: () => void,
  ) {
    return persistReducer<State>(
      {
        key,
        keyPrefix: '',
        storage,
        // The default timeout replaces the stored value with the initial state after 5 seconds.
        timeout: 0,
        getStoredState: config =>
          getStoredState(config)
            .then(state => schema.optional().parse(state) as PersistedState)
            .catch(() => {
              onUnreadable?.();
              return undefined;
            }),
      },
      reducer,
    );
  }

  return combineReducers({
    launch: launchSlice.reducer,
    events: eventsSlice.reducer,
    openEvent: openEventSlice.reducer,
    sales: salesReducer,
    saleEntry: saleEntrySlice.reducer,
    carts: persistSlice(keys.carts, cartsSlice.reducer, cartsSchema, onCartsUnreadable),
    settings: persistSlice(keys.settings, settingsSlice.reducer, settingsSchema),
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
