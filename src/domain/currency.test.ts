import { getCurrencyDecimals, getDefaultCurrency } from './currency';

it.each([
  ['USD', 2],
  ['JPY', 0],
  ['JOD', 3],
  ['HUF', 2],
  ['IQD', 3],
  ['MGA', 2],
  ['XCG', 2],
])('gives %s the %i decimals of ISO 4217', (currency, expectedDecimals) => {
  expect(getCurrencyDecimals(currency)).toBe(expectedDecimals);
});

it('throws for an unknown code', () => {
  expect(() => getCurrencyDecimals('ABC')).toThrow(RangeError);
});

it('defaults to the first known currency of the device', () => {
  expect(getDefaultCurrency(['ABC', 'CHF', 'EUR'])).toBe('CHF');
});

it('defaults to USD when the device has no known currency', () => {
  expect(getDefaultCurrency(['ABC'])).toBe('USD');
});
