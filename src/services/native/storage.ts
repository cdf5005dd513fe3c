import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { StorageFullError } from '../storage/errors';
import type { KeyValueStorage } from '../types';

/** Names the SQLite file on the device; a different name would start from an empty database. */
const DATABASE_NAME = 'yardtill';

/** `AsyncStorageError` has no result code, so SQLITE_FULL is recognized by its message. */
function rethrowWriteError(error: unknown): never {
  if (error instanceof Error && error.message.includes('disk is full')) {
    throw new StorageFullError(error.message);
  }
  throw error;
}

export function createNativeStorage(): KeyValueStorage {
  const database = createAsyncStorage(DATABASE_NAME);
  return {
    getItems: keys => database.getMany(keys),
    setItems: entries => database.setMany(entries).catch(rethrowWriteError),
    removeItems: keys => database.removeMany(keys).catch(rethrowWriteError),
  };
}
