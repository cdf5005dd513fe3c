import type { KeyValueStorage } from '../src/services/types';

export function createMemoryStorage(values = new Map<string, string>()): KeyValueStorage {
  return {
    async getItems(keys) {
      return Object.fromEntries(keys.map(key => [key, values.get(key) ?? null]));
    },
    async setItems(entries) {
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeItems(keys) {
      keys.forEach(key => values.delete(key));
    },
  };
}
