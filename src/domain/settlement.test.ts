import fc from 'fast-check';
import { buildLedger, buildPayout, buildSale, buildSeller } from '../../test/support/builders';
import { eventArbitrary } from '../../test/support/eventArbitrary';
import { sumBy } from './money';
import {
  calculateSellerBalance,
  calculateSellerBalances,
  findChangedPaidBalances,
  getBalanceStatus,
  validatePayout,
  validateReturn,
} from './settlement';

const ana = buildSeller('Ana');

it('subtracts the commission, rounded half up, from the earnings', () => {
  const ledger = buildLedger({
    sales: [buildSale([{ unitPriceMinor: 650 }])],
    commissionBasisPoints: 1500,
  });

  expect(calculateSellerBalance(ledger, ana)).toMatchObject({
    commissionMinor: 98,
    balanceDueMinor: 552,
  });
});

it("lets a seller's rate of 0 override the event's", () => {
  const ledger = buildLedger({ sales: [buildSale([{}])], commissionBasisPoints: 1500 });

  expect(calculateSellerBalance(ledger, { ...ana, commissionBasisPoints: 0 }).commissionMinor).toBe(
    0,
  );
});

it("ignores another seller's payouts", () => {
  const ledger = buildLedger({ payouts: [buildPayout(500, { sellerId: 'Ben' })] });

  expect(calculateSellerBalance(ledger, ana).paidMinor).toBe(0);
});

it.each([
  ['owed', 2000, [500], 1500],
  ['paid', 2000, [500, 1500], 0],
  ['overpaid', 1500, [2000], -500],
  ['paid', 1500, [2000, -500], 0],
  ['nothingOwed', 0, [], 0],
])(
  'is %s with earnings of %i and payouts of %j',
  (status, unitPriceMinor, amounts, balanceDueMinor) => {
    const payouts = amounts.map(amountMinor => buildPayout(amountMinor));
    const balance = calculateSellerBalance(
      buildLedger({ sales: [buildSale([{ unitPriceMinor }])], payouts }),
      ana,
    );

    expect([getBalanceStatus(balance), balance.balanceDueMinor]).toEqual([status, balanceDueMinor]);
  },
);

describe('findChangedPaidBalances', () => {
  const ledger = buildLedger({
    sales: [buildSale([{ unitPriceMinor: 2000 }, { unitPriceMinor: 900, sellerId: 'Ben' }])],
    payouts: [buildPayout(2000)],
  });

  it('returns the new balance of a paid seller', () => {
    expect(
      findChangedPaidBalances(ledger, { earningsBySellerId: { Ana: 1500, Ben: 900 } }),
    ).toMatchObject([{ seller: { name: 'Ana' }, balanceDueMinor: -500 }]);
  });

  it('omits a seller who has not been paid', () => {
    expect(findChangedPaidBalances(ledger, { earningsBySellerId: { Ana: 2000, Ben: 0 } })).toEqual(
      [],
    );
  });
});

describe('validatePayout', () => {
  it.each([
    [99_999_999, 100],
    [200_000_000, 200_000_000],
    [-500, -500],
  ])('accepts %i at a balance of %i', (amountMinor, balanceDueMinor) => {
    expect(validatePayout(amountMinor, balanceDueMinor)).toBeNull();
  });

  it('refuses 0', () => {
    expect(validatePayout(0, 100)).toEqual({ code: 'payoutZero' });
  });

  it('refuses an amount above both the balance and the price limit', () => {
    expect(validatePayout(100_000_000, 100)).toEqual({
      code: 'amountOutOfRange',
      limitMinor: 99_999_999,
    });
  });
});

describe('validateReturn', () => {
  it('accepts the return of everything that was paid', () => {
    expect(validateReturn(-5000, 5000)).toBeNull();
  });

  it('refuses a return above what was paid', () => {
    expect(validateReturn(-5001, 5000)).toEqual({ code: 'returnAbovePaid', limitMinor: 5000 });
  });
});

it("divides any event's revenue into commission, payouts and balances", () => {
  fc.assert(
    fc.property(eventArbitrary, ({ ledger, sales }) => {
      const balances = calculateSellerBalances(ledger);

      expect(
        sumBy(balances, balance => balance.commissionMinor) +
          sumBy(ledger.payouts, payout => payout.amountMinor) +
          sumBy(balances, balance => balance.balanceDueMinor),
      ).toBe(sumBy(sales, sale => sale.totalMinor));
    }),
    { seed: 1 },
  );
});
