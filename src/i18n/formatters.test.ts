import { CURRENCY_CODES } from '../domain/currency';
import { LANGUAGES } from '../domain/types';
import currencyNames from './currencyNames.json';
import { createFormatters } from './formatters';

const formatters = {
  en: createFormatters({ language: 'en', tag: 'en' }),
  es: createFormatters({ language: 'es', tag: 'es' }),
  fr: createFormatters({ language: 'fr', tag: 'fr' }),
  de: createFormatters({ language: 'de', tag: 'de' }),
};

describe('dates', () => {
  it.each([
    ['en', 'Saturday, May 15'],
    ['es', 'sábado, 15 de mayo'],
    ['fr', 'samedi 15 mai'],
    ['de', 'Samstag, 15. Mai'],
  ] as const)('spells out a day in %s', (language, expected) => {
    expect(formatters[language].formatLongDay('2027-05-15')).toBe(expected);
  });

  it('abbreviates a day', () => {
    expect(formatters.en.formatDay('2027-09-18')).toBe('Sat, Sep 18');
  });

  it('orders a date as the region does', () => {
    const britishFormatters = createFormatters({ language: 'en', tag: 'en-GB' });

    expect(britishFormatters.formatDate('2027-05-15')).toBe('15 May 2027');
  });
});

describe('formatDateRange', () => {
  it.each([null, '2027-05-15'])('shows only the start date when the end date is %p', endDate => {
    expect(formatters.en.formatDateRange('2027-05-15', endDate)).toBe('May 15, 2027');
  });

  it('shows a shared year once', () => {
    expect(formatters.en.formatDateRange('2027-05-15', '2027-05-16')).toBe('May 15 – May 16, 2027');
  });

  it('shows both years when they differ', () => {
    expect(formatters.en.formatDateRange('2027-12-31', '2028-01-01')).toBe(
      'Dec 31, 2027 – Jan 1, 2028',
    );
  });
});

describe('numbers', () => {
  it('groups digits as the language does', () => {
    expect(formatters.fr.formatNumber(5000)).toBe('5\u202f000');
  });

  it.each([
    [1000, '10'],
    [1250, '12,5'],
    [1, '0,01'],
  ])('shows %i basis points as the rate %s in German', (commissionBasisPoints, expected) => {
    expect(formatters.de.formatCommission(commissionBasisPoints)).toBe(expected);
  });
});

describe('getMoneyFormat', () => {
  it('formats in the locale', () => {
    expect(formatters.de.getMoneyFormat('EUR').format(1538)).toBe('15,38\u00a0€');
  });

  it('reuses the format of a currency', () => {
    expect(formatters.en.getMoneyFormat('USD')).toBe(formatters.en.getMoneyFormat('USD'));
  });

  it('keeps a separate format for each currency', () => {
    formatters.en.getMoneyFormat('USD');

    expect(formatters.en.getMoneyFormat('JPY').format(500)).toBe('¥500');
  });
});

describe('currency names', () => {
  it.each([
    ['en', 'Swiss Franc'],
    ['es', 'franco suizo'],
    ['fr', 'franc suisse'],
    ['de', 'Schweizer Franken'],
  ] as const)('names CHF in %s', (language, expected) => {
    expect(formatters[language].getCurrencyName('CHF')).toBe(expected);
  });

  it.each(LANGUAGES)('has an entry for every currency in %s', language => {
    expect(Object.keys(currencyNames[language])).toEqual(CURRENCY_CODES);
  });

  it('falls back to the code of an unknown currency', () => {
    expect(formatters.en.getCurrencyName('XTS')).toBe('XTS');
  });
});
