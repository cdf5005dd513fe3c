import { createI18n } from './createI18n';

it.each([
  ['en-GB', 'Checkout'],
  ['es-MX', 'Caja'],
  ['fr-CA', 'Caisse'],
  ['de-CH', 'Kasse'],
])('translates the regional tag %s with its language', (localeTag, expected) => {
  expect(createI18n(localeTag).t('tabs.Checkout')).toBe(expected);
});

it('falls back to English for an unsupported language', () => {
  expect(createI18n('ja').t('tabs.Checkout')).toBe('Checkout');
});

it('uses the singular for 0 in French', () => {
  expect(createI18n('fr').t('counts.sales', { count: 0 })).toBe('0 vente');
});

it.each([
  ['en', '0 sales'],
  ['es', '0 ventas'],
  ['de', '0 Verkäufe'],
])('uses the plural for 0 in %s', (localeTag, expected) => {
  expect(createI18n(localeTag).t('counts.sales', { count: 0 })).toBe(expected);
});

it.each([
  ['es', '1.000.000 de artículos'],
  ['fr', '1\u202f000\u202f000 d’articles'],
])('uses the "many" form for a million in %s', (localeTag, expected) => {
  expect(createI18n(localeTag).t('counts.items', { count: 1_000_000 })).toBe(expected);
});

it('groups the digits of a count as the region does', () => {
  expect(createI18n('es-MX').t('counts.sales', { count: 12_345 })).toBe('12,345 ventas');
});

it('does not HTML-escape an interpolated name', () => {
  expect(createI18n('en').t('payout.title', { name: "Tom & O'Neil" })).toBe("Pay Tom & O'Neil");
});
