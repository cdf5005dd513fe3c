import {
  configureStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistStore, type Persistor } from 'redux-persist';
import { Database } from '../services/storage/database';
import { PersistAdapter } from '../services/storage/persistAdapter';
import { Repository } from '../services/storage/repository';
import type { Services } from '../services/types';
import { createRootReducer, type RootState } from './rootReducer';
import { cartLost } from './slices/launch';

export interface ThunkExtra {
  services: Services;
  database: Database;
  repository: Repository;
  persistAdapter: PersistAdapter;
  /** Restores the carts and settings from `persistAdapter` and starts persisting their changes. */
  startPersistence(): Promise<void>;
  /** Writes changed carts and settings now, instead of on redux-persist's next timer tick. */
  flushPersistence(): Promise<void>;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;

/** `onPersistError` receives a refused write of the carts or settings, which no thunk awaits. */
export function createAppStore(services: Services, onPersistError: (error: unknown) => void) {
  const database = new Database(services.storage);
  const persistAdapter = new PersistAdapter(database, onPersistError);
  let persistor: Persistor | undefined;

  const extraArgument: ThunkExtra = {
    services,
    database,
    repository: new Repository(database),
    persistAdapter,
    startPersistence: () =>
      new Promise(resolve => {
        persistor = persistStore(store, null, resolve);
      }),
    flushPersistence: async () => {
      await persistor?.flush();
    },
  };

  const store = configureStore({
    reducer: createRootReducer(persistAdapter, (): void => {
      store.dispatch(cartLost());
    }),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both development checks traverse every sale on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}
