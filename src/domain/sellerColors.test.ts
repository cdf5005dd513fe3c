import { getLeastUsedColor, SELLER_COLORS } from './sellerColors';

const palette = Object.values(SELLER_COLORS);
const toSellers = colors => colors.map(color => ({ color }));

it('has 12 distinct colors', () => {
  expect(new Set(palette).size).toBe(12);
});

it('picks the first unused color', () => {
  expect(getLeastUsedColor(toSellers(['#2563EB', '#FACC15']))).toBe('#DC2626');
});

it('picks the least-used color once all are in use', () => {
  expect(getLeastUsedColor(toSellers([...palette, '#2563EB', '#DC2626']))).toBe('#FACC15');
});
