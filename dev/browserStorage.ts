import { StorageFullError } from '../src/services/storage/errors';
import type { KeyValueStorage } from '../src/services/types';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createMemoryStorage } from './memoryStorage';
import { createScenarioValues } from './scenarios';

function createIndexedDbStorage(): KeyValueStorage {
  const storage = createAsyncStorage('yardtill');
  return { getItems: storage.getMany, setItems: storage.setMany, removeItems: storage.removeMany };
}

const isSaleKey = (key: string) => key.startsWith('sale:');

/** Each fault replaces one method of the storage. */
const FAULTS: Record<string, (storage: KeyValueStorage) => Partial<KeyValueStorage>> = {
  full: storage => ({
    setItems: entries =>
      Object.keys(entries).some(isSaleKey)
        ? Promise.reject(new StorageFullError('database or disk is full'))
        : storage.setItems(entries),
  }),
  unreadable: () => ({ getItems: () => Promise.reject(new Error('disk I/O error')) }),
  unreadableSales: storage => ({
    getItems: keys =>
      keys.some(isSaleKey) ? Promise.reject(new Error('disk I/O error')) : storage.getItems(keys),
  }),
  stalledSales: storage => ({
    getItems: keys => (keys.some(isSaleKey) ? new Promise(() => {}) : storage.getItems(keys)),
  }),
  newer: storage => ({
    getItems: async keys => ({ ...(await storage.getItems(keys)), formatVersion: '999' }),
  }),
};

export function createBrowserStorage(
  scenario: string | null,
  fault: string | null,
): KeyValueStorage {
  const storage = scenario
    ? createMemoryStorage(createScenarioValues(scenario, new Date()))
    : createIndexedDbStorage();
  if (fault === null) {
    return storage;
  }
  const applyFault = FAULTS[fault];
  if (!applyFault) {
    throw new RangeError(
      `storage must be one of ${Object.keys(FAULTS).join(', ')}, received ${fault}`,
    );
  }
  return { ...storage, ...applyFault(storage) };
}
