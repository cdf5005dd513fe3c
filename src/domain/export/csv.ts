import Papa from 'papaparse';
import type { LocalDate } from '../types';

export interface CsvFile {
  fileName: string;
  content: string;
}

export type CsvRow = (string | number)[];

/** Excel reads a file as UTF-8 only when it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';

/** At four UTF-8 bytes for each code point, this keeps a file name within 255 bytes. */
const MAX_FILE_STEM_LENGTH = 60;

const FORMULA_PATTERN = /^[=+\-@\t\r]/;
/** Text such as `007`, `3-4`, `1/2` or `1e5`, which a spreadsheet rewrites as a number or date. */
const NUMBER_LIKE_PATTERN = /^[$.]?\d[\d .,:/%eE-]*$/;
/** An integer that reads the same after that conversion, such as a seller's number. */
const PLAIN_INTEGER_PATTERN = /^(0|[1-9]\d{0,10})$/;

/**
 * Prefixes an apostrophe to user text that a spreadsheet would evaluate or rewrite. Papa Parse's
 * `escapeFormulae` applies to every column and would turn negative amounts into text.
 */
export function toTextCell(text: string): string {
  const isRewritten = NUMBER_LIKE_PATTERN.test(text) && !PLAIN_INTEGER_PATTERN.test(text);
  return isRewritten || FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** Keeps letters and digits of any script; everything else could be reserved in a path or URL. */
function toFileNamePart(text: string): string {
  return text.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu)?.join('-') ?? '';
}

export function createFileName(nameParts: string[], date: LocalDate): string {
  const stem = nameParts.map(toFileNamePart).filter(Boolean).join('_') || 'event';
  return `${Array.from(stem).slice(0, MAX_FILE_STEM_LENGTH).join('')}_${date}.csv`;
}

export function serializeCsv(header: string[], rows: CsvRow[]): string {
  return BYTE_ORDER_MARK + Papa.unparse([header, ...rows]);
}
