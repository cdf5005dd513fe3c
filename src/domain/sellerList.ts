import { MAX_SELLER_NAME_LENGTH, MAX_SELLERS } from './limits';
import { toSellerNameKey, validateSellerCount } from './sellers';
import { cleanText, validateTextLength } from './text';
import type { Seller } from './types';
import type { ValidationIssue } from './validation';

/** Matches `1-120`, with any kind of dash. */
const RANGE_PATTERN = /^(\d{1,9}) ?[-\u2010-\u2015\u2212] ?(\d{1,9})$/;

export interface SkippedName {
  name: string;
  reason: 'exists' | 'repeated' | 'tooLong' | 'rangeReversed';
}

export interface ParsedSellerList {
  names: string[];
  skipped: SkippedName[];
  /** Set when the list cannot be added at all. */
  issue: ValidationIssue | null;
}

/** Returns the names in `row`: itself, or the numbers of its range. A reversed range has none. */
function expandRow(row: string): string[] {
  const [, first, last] = RANGE_PATTERN.exec(row) ?? [];
  if (first === undefined || last === undefined) {
    return [row];
  }
  // One number past the limit is enough to refuse the list.
  const length = Math.min(Number(last) - Number(first) + 1, MAX_SELLERS + 1);
  return Array.from({ length }, (_, index) =>
    String(Number(first) + index).padStart(first.length, '0'),
  );
}

/** Parses pasted `text` with one name or range of numbers on each line. */
export function parseSellerList(text: string, existingSellers: Seller[]): ParsedSellerList {
  const existingKeys = new Set(existingSellers.map(({ name }) => toSellerNameKey(name)));
  const namesByKey = new Map<string, string>();
  const skipped: SkippedName[] = [];

  for (const row of text
    .split(/[\r\n\u2028\u2029]/)
    .map(cleanText)
    .filter(Boolean)) {
    const rowNames = expandRow(row);
    if (rowNames.length === 0) {
      skipped.push({ name: row, reason: 'rangeReversed' });
    }
    for (const name of rowNames) {
      const key = toSellerNameKey(name);
      if (validateTextLength(name, MAX_SELLER_NAME_LENGTH)) {
        skipped.push({ name, reason: 'tooLong' });
      } else if (existingKeys.has(key)) {
        skipped.push({ name, reason: 'exists' });
      } else if (namesByKey.has(key)) {
        skipped.push({ name, reason: 'repeated' });
      } else {
        namesByKey.set(key, name);
      }
    }
  }

  const issue = validateSellerCount(existingSellers.length + namesByKey.size);
  return { names: [...namesByKey.values()], skipped, issue };
}
