import { parseDecimalString, toDecimalString } from './money';

type DigitKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type KeypadKey = DigitKey | '00' | '.' | 'backspace' | 'clear';

/** The state of an amount on the keypad. */
export interface AmountEntry {
  /** Whole units first, with a dot as separator, such as `7.5`. Empty when nothing is entered. */
  text: string;
  /** True for a shortcut or an initial value, which the next key replaces. */
  isPreset: boolean;
}

export function createAmountEntry(amountMinor: number | null, decimals: number): AmountEntry {
  return amountMinor === null
    ? { text: '', isPreset: false }
    : { text: toDecimalString(amountMinor, decimals), isPreset: true };
}

/** Returns the entered amount, or `null` when nothing is entered. */
export function getEntryAmount(entry: AmountEntry, decimals: number): number | null {
  return entry.text === '' ? null : parseDecimalString(entry.text, decimals);
}

function applyKeyToText(text: string, key: KeypadKey, decimals: number): string {
  if (key === 'clear') {
    return '';
  }
  if (key === 'backspace') {
    return text.slice(0, -1);
  }
  const fraction = text.split('.')[1];
  if (key === '.') {
    return fraction === undefined && decimals > 0 ? `${text || '0'}.` : text;
  }
  if (fraction !== undefined) {
    return fraction.length + key.length <= decimals ? text + key : text;
  }
  return (text + key).replace(/^0+(?=\d)/, '');
}

/** Applies `key` to `entry`. A digit past the currency's `decimals` is ignored. */
export function applyKeypadKey(entry: AmountEntry, key: KeypadKey, decimals: number): AmountEntry {
  return { text: applyKeyToText(entry.isPreset ? '' : entry.text, key, decimals), isPreset: false };
}

/** Returns how many trailing characters of the formatted amount, separator included, are untyped. */
export function countUntypedCharacters(entry: AmountEntry, decimals: number): number {
  if (decimals === 0) {
    return 0;
  }
  const fraction = entry.text.split('.')[1];
  return fraction === undefined ? decimals + 1 : decimals - fraction.length;
}
