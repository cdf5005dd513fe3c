import type { ValidationIssue } from './validation';

/** Returns `text` as it is stored: NFC, trimmed, single spaces, no zero-width spaces. */
export function cleanText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u200B\u2060\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns a key that is equal for texts that differ only in case, spacing or Unicode form. */
export function toComparisonKey(text: string): string {
  return cleanText(text).normalize('NFKC').toLowerCase();
}

/** Letters and punctuation that Unicode normalization does not reduce to what people type. */
const SEARCH_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

/** Like `toComparisonKey`, and also ignores accents. */
export function toSearchKey(text: string): string {
  return toComparisonKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[^ -~]/g, character => SEARCH_REPLACEMENTS[character] ?? character);
}

export const isNumericName = (name: string) => /^\d+$/.test(name);

export const stripLeadingZeros = (name: string) =>
  isNumericName(name) ? name.replace(/^0+(?=\d)/, '') : name;

/** Wraps `transform` so that it runs once for each distinct text. */
export function cacheByText(transform: (text: string) => string): (text: string) => string {
  const resultsByText = new Map<string, string>();
  return text => {
    let result = resultsByText.get(text);
    if (result === undefined) {
      result = transform(text);
      resultsByText.set(text, result);
    }
    return result;
  };
}

/** Checks the length of the cleaned `text` in code points, so an emoji counts once. */
export function validateTextLength(text: string, maxLength: number): ValidationIssue | null {
  return Array.from(cleanText(text)).length > maxLength
    ? { code: 'textTooLong', limit: maxLength }
    : null;
}

export function validateName(name: string, maxLength: number): ValidationIssue | null {
  return cleanText(name) === '' ? { code: 'nameRequired' } : validateTextLength(name, maxLength);
}
