import { createMemoryStorage } from '../../dev/memoryStorage';
import { StorageFullError } from '../../src/services/storage/errors';

/** In-memory storage that records its calls and can fail or delay them. */
export class FakeStorage {
  readonly calls: { method: string; keys: string[] }[] = [];
  /** Runs before each call. It can throw to refuse the call or return a promise to delay it. */
  beforeCall: (method: string, keys: string[]) => unknown = () => undefined;
  private readonly memoryStorage;

  constructor(readonly values = new Map<string, string>()) {
    this.memoryStorage = createMemoryStorage(values);
  }

  async getItems(keys) {
    await this.recordCall('getItems', keys);
    return this.memoryStorage.getItems(keys);
  }

  async setItems(entries) {
    await this.recordCall('setItems', Object.keys(entries));
    return this.memoryStorage.setItems(entries);
  }

  async removeItems(keys) {
    await this.recordCall('removeItems', keys);
    return this.memoryStorage.removeItems(keys);
  }

  failWrites(error: Error = new StorageFullError('database or disk is full')) {
    this.failMethod('setItems', error);
  }

  failReads(error = new Error('disk I/O error')) {
    this.failMethod('getItems', error);
  }

  /** Holds every call of `heldMethod` until the returned function is called. */
  holdCalls(heldMethod) {
    let release;
    const released = new Promise(resolve => (release = resolve));
    this.beforeCall = method => (method === heldMethod ? released : undefined);
    return release;
  }

  clearFaults() {
    this.beforeCall = () => undefined;
  }

  /** Returns the storage that a relaunch would find if the process were killed now. */
  clone() {
    return new FakeStorage(new Map(this.values));
  }

  private failMethod(failingMethod, error) {
    this.beforeCall = method => {
      if (method === failingMethod) {
        throw error;
      }
    };
  }

  private async recordCall(method, keys) {
    this.calls.push({ method, keys });
    await this.beforeCall(method, keys);
  }
}
