import type { KeyValueStorage } from '../types';
import { NewerFormatError, UnreadableRecordError } from './errors';
import { FORMAT_VERSION, keys } from './keys';

/** Older Android versions bind at most 999 parameters in one query. */
const BATCH_SIZE = 500;

export function splitIntoBatches(storageKeys: string[]): string[][] {
  return Array.from({ length: Math.ceil(storageKeys.length / BATCH_SIZE) }, (_, index) =>
    storageKeys.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

/** Orders access to the device storage and guards it against destructive writes. */
export class Database {
  private queueTail: Promise<unknown> = Promise.resolve();
  private isWritable = false;
  private readonly protectedKeys = new Set<string>();
  private stagedEntries: Record<string, string> = {};

  constructor(private readonly storage: KeyValueStorage) {}

  /** Runs `task` after all earlier tasks have settled. Every read and write belongs in a task. */
  enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.queueTail.then(task);
    this.queueTail = result.catch(() => undefined);
    return result;
  }

  /** Checks the format version and runs `load`. Writes are blocked until both have succeeded. */
  async open<Result>(load: () => Promise<Result>): Promise<Result> {
    const [storedVersion = null] = await this.read([keys.formatVersion]);
    if (Number(storedVersion) > FORMAT_VERSION) {
      throw new NewerFormatError(
        `formatVersion must be at most ${FORMAT_VERSION}, received ${storedVersion}`,
      );
    }
    const result = await load();
    if (storedVersion === null) {
      this.stage(keys.formatVersion, String(FORMAT_VERSION));
    }
    this.isWritable = true;
    return result;
  }

  /** Returns the values of `storageKeys` in the same order, with `null` for a missing key. */
  async read(storageKeys: string[]): Promise<(string | null)[]> {
    const values: (string | null)[] = [];
    for (const batch of splitIntoBatches(storageKeys)) {
      const valuesByKey = await this.storage.getItems(batch);
      values.push(...batch.map(key => valuesByKey[key] ?? null));
    }
    return values;
  }

  /** Makes every later `write` to `key` fail, to preserve a value that cannot be parsed. */
  protect(key: string): void {
    this.protectedKeys.add(key);
  }

  /** Adds a serialized entry to every `write` until one succeeds. */
  stage(key: string, value: string): void {
    this.stagedEntries = { ...this.stagedEntries, [key]: value };
  }

  /** Writes `records` as JSON, together with the staged entries, in one atomic call. */
  async write(records: Record<string, unknown>): Promise<void> {
    this.assertWritable();
    const stagedEntries = this.stagedEntries;
    const entries = { ...stagedEntries };
    for (const [key, record] of Object.entries(records)) {
      if (this.protectedKeys.has(key)) {
        throw new UnreadableRecordError(`The value of key ${key} cannot be parsed and is kept`);
      }
      entries[key] = JSON.stringify(record);
    }
    if (Object.keys(entries).length === 0) {
      return;
    }
    await this.storage.setItems(entries);
    if (this.stagedEntries === stagedEntries) {
      this.stagedEntries = {};
    }
  }

  /** Removes the keys of one `batch` from `splitIntoBatches`. */
  async remove(batch: string[]): Promise<void> {
    this.assertWritable();
    await this.storage.removeItems(batch);
  }

  private assertWritable(): void {
    if (!this.isWritable) {
      throw new Error('Writes are blocked until the stored data has loaded');
    }
  }
}
