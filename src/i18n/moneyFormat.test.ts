import { createMoneyFormat } from './moneyFormat';

const dollarFormat = createMoneyFormat('en', 'USD');

describe('format', () => {
  it.each([
    ['en', 'USD', 1350, '$13.50'],
    ['de', 'EUR', 1538, '15,38\u00a0€'],
    ['de', 'EUR', 123_456, '1.234,56\u00a0€'],
    ['fr', 'EUR', 123_456, '1\u202f234,56\u00a0€'],
    ['es', 'EUR', 1_234_567, '12.345,67\u00a0€'],
    ['es-MX', 'MXN', 123_456, '$1,234.56'],
    ['de-CH', 'CHF', 1538, 'CHF\u00a015.38'],
  ])('follows the conventions of %s for %s %i', (localeTag, currency, amountMinor, expected) => {
    expect(createMoneyFormat(localeTag, currency).format(amountMinor)).toBe(expected);
  });

  it.each([
    ['JPY', 500, '¥500'],
    ['JOD', 2510, 'JOD\u00a02.510'],
    ['HUF', 150_050, 'HUF\u00a01,500.50'],
    ['IQD', 1250, 'IQD\u00a01.250'],
  ])('shows the ISO 4217 decimals of %s', (currency, amountMinor, expected) => {
    expect(createMoneyFormat('en', currency).format(amountMinor)).toBe(expected);
  });

  it.each([
    ['USD', '$99,899,999,001.00'],
    ['JPY', '¥9,989,999,900,100'],
    ['JOD', 'JOD\u00a09,989,999,900.100'],
  ])('shows every digit of the largest total in %s', (currency, expected) => {
    expect(createMoneyFormat('en', currency).format(9_989_999_900_100)).toBe(expected);
  });

  it('keeps the last minor unit of a 15-digit amount', () => {
    expect(dollarFormat.format(999_999_999_999_999)).toBe('$9,999,999,999,999.99');
  });
});

describe('formatShort', () => {
  it('omits the fraction of a whole amount', () => {
    expect(dollarFormat.formatShort(2000)).toBe('$20');
  });

  it('keeps every decimal of a fractional amount', () => {
    expect(dollarFormat.formatShort(750)).toBe('$7.50');
  });
});

describe('formatSigned', () => {
  it('prefixes a plus sign to a positive amount', () => {
    expect(dollarFormat.formatSigned(200)).toBe('+$2.00');
  });

  it('prefixes a minus sign to a negative amount', () => {
    expect(dollarFormat.formatSigned(-200)).toBe('\u2212$2.00');
  });

  it.each([0, -0])('prefixes no sign to %p', amountMinor => {
    expect(dollarFormat.formatSigned(amountMinor)).toBe('$0.00');
  });
});

it.each([
  ['en', '.'],
  ['es', ','],
  ['es-MX', '.'],
  ['fr', ','],
  ['de', ','],
  ['de-CH', '.'],
])('reports the decimal separator of %s as "%s"', (localeTag, expected) => {
  expect(createMoneyFormat(localeTag, 'EUR').decimalSeparator).toBe(expected);
});
