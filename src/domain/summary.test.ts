import { buildSale } from '../../test/support/builders';
import { getThrownIssue } from '../../test/support/getThrownIssue';
import { applyChangeToSummary, calculateTotalDifference, EMPTY_SUMMARY } from './summary';

const firstSale = buildSale([{ unitPriceMinor: 400 }], { number: 1 });
const secondSale = buildSale([{ unitPriceMinor: 600, sellerId: 'Ben' }], { number: 2 });
const summary = [firstSale, secondSale].reduce(
  (previous, added) => applyChangeToSummary(previous, { removed: null, added }),
  EMPTY_SUMMARY,
);

it('adds new sales', () => {
  expect(summary).toEqual({
    lastSaleNumber: 2,
    lastCartId: 'sale2',
    saleCount: 2,
    revenueMinor: 1000,
    earningsBySellerId: { Ana: 400, Ben: 600 },
  });
});

it('keeps the last number and cart ID when the last sale is deleted', () => {
  expect(applyChangeToSummary(summary, { removed: secondSale, added: null })).toEqual({
    lastSaleNumber: 2,
    lastCartId: 'sale2',
    saleCount: 1,
    revenueMinor: 400,
    earningsBySellerId: { Ana: 400, Ben: 0 },
  });
});

it('moves earnings when an edit changes the seller', () => {
  const added = buildSale([{ unitPriceMinor: 300, sellerId: 'Ben' }], { number: 1 });

  expect(applyChangeToSummary(summary, { removed: firstSale, added })).toEqual({
    lastSaleNumber: 2,
    lastCartId: 'sale2',
    saleCount: 2,
    revenueMinor: 900,
    earningsBySellerId: { Ana: 0, Ben: 900 },
  });
});

it('refuses a sale that takes the revenue past the safe integer range', () => {
  const fullSummary = { ...summary, revenueMinor: Number.MAX_SAFE_INTEGER };

  expect(
    getThrownIssue(() => applyChangeToSummary(fullSummary, { removed: null, added: firstSale })),
  ).toEqual({ code: 'revenueTooLarge' });
});

it('reports the cash to give back as a negative difference', () => {
  expect(calculateTotalDifference({ removed: secondSale, added: firstSale })).toBe(-200);
});
