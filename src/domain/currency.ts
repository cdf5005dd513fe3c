import currencyDecimals from './currencyDecimals.json';

const DECIMALS_BY_CODE: Record<string, number> = currencyDecimals;

export const CURRENCY_CODES = Object.keys(DECIMALS_BY_CODE);

export function isCurrencyCode(code: string): boolean {
  return CURRENCY_CODES.includes(code);
}

/** Returns the ISO 4217 number of decimals, which differs from Intl's for some currencies. */
export function getCurrencyDecimals(currency: string): number {
  const decimals = DECIMALS_BY_CODE[currency];
  if (decimals === undefined) {
    throw new RangeError(`currency must be an ISO 4217 code, received ${currency}`);
  }
  return decimals;
}

export function getDefaultCurrency(deviceCurrencies: string[]): string {
  return deviceCurrencies.find(isCurrencyCode) ?? 'USD';
}
