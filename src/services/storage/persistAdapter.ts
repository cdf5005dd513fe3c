import type { Storage } from 'redux-persist';
import type { Database } from './database';
import { keys } from './keys';

const PERSISTED_KEYS = [keys.carts, keys.settings];

/**
 * The storage that redux-persist sees. It serves reads from `preload`, because redux-persist
 * answers a failed read by writing defaults, and it reports a refused write, which redux-persist
 * would drop. A refused value stays staged, so the next successful write of any record stores it.
 */
export class PersistAdapter implements Storage {
  private readonly valuesByKey = new Map<string, string | null>();
  private isFailureReported = false;

  constructor(
    private readonly database: Database,
    private readonly onWriteError: (error: unknown) => void,
  ) {}

  async preload(): Promise<void> {
    const values = await this.database.read(PERSISTED_KEYS);
    PERSISTED_KEYS.forEach((key, index) => this.valuesByKey.set(key, values[index] ?? null));
  }

  async getItem(key: string): Promise<string | null> {
    return this.valuesByKey.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.valuesByKey.get(key) === value) {
      return;
    }
    this.valuesByKey.set(key, value);
    this.database.stage(key, value);
    await this.writeStagedValues();
  }

  removeItem(key: string): Promise<void> {
    return this.database.enqueue(() => this.database.remove([key]));
  }

  /** Repeats a refused write. redux-persist itself writes only after a change. */
  async retryRefusedWrite(): Promise<void> {
    if (this.isFailureReported) {
      await this.writeStagedValues();
    }
  }

  private async writeStagedValues(): Promise<void> {
    try {
      await this.database.enqueue(() => this.database.write({}));
      this.isFailureReported = false;
    } catch (error) {
      // One report for a run of failures; otherwise every tap on a full disk would raise one.
      if (!this.isFailureReported) {
        this.isFailureReported = true;
        this.onWriteError(error);
      }
    }
  }
}
