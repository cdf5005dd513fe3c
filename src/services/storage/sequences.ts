import type { Database } from './database';

/** Returns the key of the record with the given number. Keys of a sequence have no gaps. */
export type GetSequenceKey = (recordNumber: number) => string;

const PROBE_LENGTH = 100;

export function getSequenceKeys(getKey: GetSequenceKey, length: number, offset = 0): string[] {
  return Array.from({ length }, (_, index) => getKey(offset + index + 1));
}

/**
 * Reads a sequence of unknown length. It ends only at a run of missing keys, so that one lost
 * value, returned as `null`, does not hide the records after it.
 */
export async function readSequence(
  database: Pick<Database, 'read'>,
  getKey: GetSequenceKey,
): Promise<(string | null)[]> {
  const values: (string | null)[] = [];
  let batch: (string | null)[];
  do {
    batch = await database.read(getSequenceKeys(getKey, PROBE_LENGTH, values.length));
    values.push(...batch);
  } while (batch.some(value => value !== null));
  while (values.at(-1) === null) {
    values.pop();
  }
  return values;
}
