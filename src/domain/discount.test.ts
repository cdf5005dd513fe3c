import fc from 'fast-check';
import { buildCart } from '../../test/support/builders';
import { getThrownIssue } from '../../test/support/getThrownIssue';
import { allocateToSellers, applyCartDiscount, getPricedLines } from './discount';
import { calculateSubtotal, countItems, sumLinesBySeller } from './lines';

const mixedCart = buildCart([
  { sellerId: 'Ana', unitPriceMinor: 200, quantity: 3 },
  { sellerId: 'Ben', unitPriceMinor: 750 },
]);

function getUnitPrices(cart, discountedTotalMinor) {
  return getPricedLines(applyCartDiscount(cart, discountedTotalMinor)).map(
    line => line.unitPriceMinor,
  );
}

it("allocates the price in proportion to the sellers' subtotals", () => {
  expect(allocateToSellers(mixedCart.lines, 1200)).toEqual([
    { sellerId: 'Ana', subtotalMinor: 600, shareMinor: 533 },
    { sellerId: 'Ben', subtotalMinor: 750, shareMinor: 667 },
  ]);
});

it('splits a line whose share does not divide by its quantity', () => {
  expect(getPricedLines(applyCartDiscount(mixedCart, 1200))).toMatchObject([
    { sellerId: 'Ana', unitPriceMinor: 178, quantity: 2 },
    { sellerId: 'Ana', unitPriceMinor: 177, quantity: 1 },
    { sellerId: 'Ben', unitPriceMinor: 667, quantity: 1 },
  ]);
});

it('gives a tie to the earlier line', () => {
  const cart = buildCart(['Ana', 'Ben', 'Cy'].map(sellerId => ({ sellerId, unitPriceMinor: 100 })));

  expect(getUnitPrices(cart, 200)).toEqual([67, 67, 66]);
});

it('keeps a free line at 0', () => {
  expect(getUnitPrices(buildCart([{ unitPriceMinor: 0 }, {}, {}]), 301)).toEqual([0, 151, 150]);
});

it('makes every line free at a price of 0', () => {
  expect(getUnitPrices(mixedCart, 0)).toEqual([0, 0]);
});

it('treats a price equal to the subtotal as no discount', () => {
  expect(applyCartDiscount(mixedCart, 1350).discountedTotalMinor).toBeNull();
});

it('refuses a price above the subtotal', () => {
  expect(getThrownIssue(() => applyCartDiscount(mixedCart, 1351))).toEqual({
    code: 'discountAboveSubtotal',
    limitMinor: 1350,
  });
});

it('refuses a price that would split the cart into more than 100 lines', () => {
  const cart = buildCart(Array(100).fill({ quantity: 2 }));

  expect(getThrownIssue(() => applyCartDiscount(cart, 39_999))).toEqual({
    code: 'discountTooManyLines',
    limit: 100,
  });
});

describe('for any cart and price', () => {
  const lineArbitrary = fc.record({
    sellerId: fc.constantFrom('Ana', 'Ben', 'Cy', 'Di'),
    unitPriceMinor: fc.oneof(fc.nat(500), fc.nat(99_999_999)),
    quantity: fc.integer({ min: 1, max: 999 }),
  });
  const cartArbitrary = fc
    .array(lineArbitrary, { minLength: 1, maxLength: 12 })
    .filter(lines => calculateSubtotal(lines) > 0)
    .chain(lines =>
      fc
        .bigInt(0n, BigInt(calculateSubtotal(lines)))
        .map(price => buildCart(lines, { discountedTotalMinor: Number(price) })),
    );
  const assertForCarts = check =>
    fc.assert(fc.property(cartArbitrary, check), { seed: 1, numRuns: 300 });

  it('has lines that sum to the price', () => {
    assertForCarts(cart => {
      expect(calculateSubtotal(getPricedLines(cart))).toBe(cart.discountedTotalMinor);
    });
  });

  it('gives each seller a share within one minor unit of exact', () => {
    assertForCarts(({ lines, discountedTotalMinor }) => {
      const subtotal = BigInt(calculateSubtotal(lines));
      for (const share of allocateToSellers(lines, discountedTotalMinor)) {
        const scaledError =
          BigInt(share.shareMinor) * subtotal -
          BigInt(discountedTotalMinor) * BigInt(share.subtotalMinor);
        expect(Math.abs(Number(scaledError))).toBeLessThan(Number(subtotal));
      }
    });
  });

  it('stores the shares that were shown', () => {
    assertForCarts(cart => {
      const shares = allocateToSellers(cart.lines, cart.discountedTotalMinor);

      expect(sumLinesBySeller(getPricedLines(cart)).map(({ amountMinor }) => amountMinor)).toEqual(
        shares.map(({ shareMinor }) => shareMinor),
      );
    });
  });

  it('keeps the number of units', () => {
    assertForCarts(cart => {
      expect(countItems(getPricedLines(cart))).toBe(countItems(cart.lines));
    });
  });
});
