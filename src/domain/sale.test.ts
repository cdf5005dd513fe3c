import { buildCart, buildSale } from '../../test/support/builders';
import { getThrownIssue } from '../../test/support/getThrownIssue';
import { updateLine } from './cart';
import { applySaleDraft, createSale, createSaleDraft } from './sale';

const metadata = {
  eventId: 'event',
  number: 7,
  createdAt: '2027-05-15T17:00:00.000Z',
  editedAt: null,
};

describe('createSale', () => {
  it.each([
    ['USD', 1350, 1, 2000, 1350, 650],
    ['JPY', 500, 3, 2000, 1500, 500],
    ['JOD', 1255, 2, 5000, 2510, 2490],
    ['USD', 0, 1, 0, 0, 0],
  ])(
    'sells %s %i × %i for cash %i with total %i and change %i',
    (currency, unitPriceMinor, quantity, cashMinor, totalMinor, changeMinor) => {
      const cart = buildCart([{ unitPriceMinor, quantity }], { currency });

      expect(createSale(cart, cashMinor, metadata)).toMatchObject({ totalMinor, changeMinor });
    },
  );

  it('sells the largest possible cart', () => {
    const cart = buildCart(Array(100).fill({ unitPriceMinor: 99_999_999, quantity: 999 }));

    expect(createSale(cart, 9_989_999_900_100, metadata).totalMinor).toBe(9_989_999_900_100);
  });

  it('stores discounted unit prices', () => {
    const cart = buildCart([{ quantity: 3 }], { discountedTotalMinor: 500 });

    expect(createSale(cart, 500, metadata).lines).toMatchObject([
      { id: 'cart.1', unitPriceMinor: 167, quantity: 2, lineTotalMinor: 334 },
      { id: 'cart.2', unitPriceMinor: 166, quantity: 1, lineTotalMinor: 166 },
    ]);
  });

  it.each([
    ['cartEmpty', [], 0],
    ['notEnoughCash', [{ unitPriceMinor: 1000 }], 999],
    ['amountOutOfRange', [{}], 10_000_000_000_000],
  ])('refuses with %s', (code, lines, cashMinor) => {
    expect(getThrownIssue(() => createSale(buildCart(lines), cashMinor, metadata))).toMatchObject({
      code,
    });
  });
});

describe('applySaleDraft', () => {
  const sale = buildSale([{ quantity: 2 }], metadata);
  const draft = updateLine(createSaleDraft(sale, 'USD'), 'sale7.1', { quantity: 1 });
  const editedAt = '2027-05-16T09:00:00.000Z';

  it('recomputes the total and change', () => {
    expect(applySaleDraft(sale, draft, 500, editedAt)).toMatchObject({
      totalMinor: 200,
      changeMinor: 300,
    });
  });

  it('keeps the ID, number and creation time, and sets the edit time', () => {
    expect(applySaleDraft(sale, draft, 500, editedAt)).toMatchObject({
      id: 'sale7',
      number: 7,
      createdAt: '2027-05-15T17:00:00.000Z',
      editedAt: '2027-05-16T09:00:00.000Z',
    });
  });

  it('refuses too little cash', () => {
    expect(getThrownIssue(() => applySaleDraft(sale, draft, 199, editedAt))).toEqual({
      code: 'notEnoughCash',
    });
  });
});
