import { buildCart, buildLine } from '../../test/support/builders';
import { getThrownIssue } from '../../test/support/getThrownIssue';
import { addLine, calculateCartTotal, removeLines, restoreLines, updateLine } from './cart';

const book = { quickItemId: 'book' };
const getQuantities = cart => cart.lines.map(line => line.quantity);
const getLineIds = cart => cart.lines.map(line => line.id);
const discountedCart = buildCart([{}, {}], { discountedTotalMinor: 300 });

describe('calculateCartTotal', () => {
  it('sums the line totals', () => {
    expect(calculateCartTotal(buildCart([{ quantity: 3 }, { unitPriceMinor: 750 }]))).toBe(1350);
  });

  it('returns a discounted total of 0', () => {
    expect(calculateCartTotal(buildCart([{}], { discountedTotalMinor: 0 }))).toBe(0);
  });
});

describe('addLine', () => {
  it('adds to the line with the same quick item, seller and price', () => {
    expect(getQuantities(addLine(buildCart([book]), buildLine(book)))).toEqual([2]);
  });

  it.each([{ quickItemId: 'toy' }, { sellerId: 'Ben' }, { unitPriceMinor: 100 }])(
    'starts a line for %j',
    difference => {
      const cart = addLine(buildCart([book]), buildLine({ ...book, ...difference }));

      expect(getQuantities(cart)).toEqual([1, 1]);
    },
  );

  it('keeps equal custom lines apart', () => {
    expect(getQuantities(addLine(buildCart([{}]), buildLine()))).toEqual([1, 1]);
  });

  it('refuses the 1,000th unit of a line', () => {
    const cart = buildCart([{ ...book, quantity: 999 }]);

    expect(getThrownIssue(() => addLine(cart, buildLine(book)))).toEqual({
      code: 'quantityOutOfRange',
      limit: 999,
    });
  });

  it('refuses the 101st line', () => {
    const cart = buildCart(Array(100).fill({}));

    expect(getThrownIssue(() => addLine(cart, buildLine()))).toEqual({
      code: 'cartFull',
      limit: 100,
    });
  });

  it('adds to an existing line of a full cart', () => {
    const cart = buildCart([book, ...Array(99).fill({})]);

    expect(addLine(cart, buildLine(book)).lines[0].quantity).toBe(2);
  });
});

describe('updateLine', () => {
  it('changes only the given line', () => {
    expect(getQuantities(updateLine(buildCart([{}, {}]), 'line2', { quantity: 5 }))).toEqual([
      1, 5,
    ]);
  });

  it('keeps the discount when no value changes', () => {
    expect(updateLine(discountedCart, 'line1', { quantity: 1 }).discountedTotalMinor).toBe(300);
  });
});

it.each([
  ['adding', cart => addLine(cart, buildLine())],
  ['changing', cart => updateLine(cart, 'line1', { sellerId: 'Ben' })],
  ['removing', cart => removeLines(cart, ['line1'])],
])('removes the discount on %s a line', (_title, transform) => {
  expect(transform(discountedCart).discountedTotalMinor).toBeNull();
});

describe('restoreLines', () => {
  const reducedCart = removeLines(discountedCart, ['line1']);

  it('restores the previous lines with their discount', () => {
    expect(restoreLines(reducedCart, discountedCart, ['line1'])).toEqual(discountedCart);
  });

  it('keeps a line that was added since the removal', () => {
    const cart = addLine(reducedCart, buildLine({ id: 'line3' }));

    expect(getLineIds(restoreLines(cart, discountedCart, ['line1']))).toEqual([
      'line1',
      'line2',
      'line3',
    ]);
  });

  it('drops the discount when the lines have changed since the removal', () => {
    const cart = updateLine(reducedCart, 'line2', { quantity: 2 });

    expect(restoreLines(cart, discountedCart, ['line1']).discountedTotalMinor).toBeNull();
  });

  it('restores a line only once', () => {
    expect(getLineIds(restoreLines(discountedCart, discountedCart, ['line1']))).toEqual([
      'line1',
      'line2',
    ]);
  });

  it("adds nothing to the next customer's cart", () => {
    expect(restoreLines(buildCart([], { id: 'next' }), discountedCart, ['line1']).lines).toEqual(
      [],
    );
  });
});
