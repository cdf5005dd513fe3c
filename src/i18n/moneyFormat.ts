import { getCurrencyDecimals } from '../domain/currency';
import { toDecimalString } from '../domain/money';

export interface MoneyFormat {
  currency: string;
  decimals: number;
  decimalSeparator: string;
  format(amountMinor: number): string;
  /** Omits the fraction of a whole amount: `$20`. */
  formatShort(amountMinor: number): string;
  /** Prefixes a plus or minus sign to any amount but 0. */
  formatSigned(amountMinor: number): string;
}

export function createMoneyFormat(localeTag: string, currency: string): MoneyFormat {
  const decimals = getCurrencyDecimals(currency);
  const createFormatter = (fractionDigits: number) =>
    new Intl.NumberFormat(localeTag, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  const fullFormatter = createFormatter(decimals);
  const wholeFormatter = createFormatter(0);

  // Hermes formats only numbers. A decimal of up to 15 digits converts to one and back exactly.
  const toNumber = (amountMinor: number) => Number(toDecimalString(amountMinor, decimals));
  const format = (amountMinor: number) => fullFormatter.format(toNumber(amountMinor));

  return {
    currency,
    decimals,
    decimalSeparator: /\d(\D)\d/.exec(fullFormatter.format(1))?.[1] ?? '.',
    format,
    formatShort: amountMinor =>
      amountMinor % 10 ** decimals === 0
        ? wholeFormatter.format(toNumber(amountMinor))
        : format(amountMinor),
    formatSigned: amountMinor =>
      amountMinor === 0 ? format(0) : (amountMinor < 0 ? '−' : '+') + format(Math.abs(amountMinor)),
  };
}
