import fc from 'fast-check';
import {
  buildLedger,
  buildPayout,
  buildSale,
  buildSeller,
  toTimestamp,
} from '../../test/support/builders';
import { EVENT_DATES, eventArbitrary } from '../../test/support/eventArbitrary';
import { calculateCashVariance, calculateClosingCash, calculateEndOfDay } from './endOfDay';
import { sumBy } from './money';
import { calculateSellerBalances } from './settlement';

const FIRST_DAY = '2027-05-15';
const SECOND_DAY = '2027-05-16';

const buildDaySale = (date, unitPriceMinor) =>
  buildSale([{ unitPriceMinor }], { createdAt: toTimestamp(date + 'T10:00') });

function closeDay(date, values) {
  return calculateEndOfDay(buildLedger(values), values.sales, date);
}

it("counts only the day's sales", () => {
  const sales = [buildDaySale(FIRST_DAY, 400), buildDaySale(SECOND_DAY, 600)];

  expect(closeDay(SECOND_DAY, { sales })).toMatchObject({ revenueMinor: 600, saleCount: 1 });
});

it.each([
  [FIRST_DAY, 3],
  [SECOND_DAY, 2],
])('rounds the commission on cumulative earnings, giving %s %i', (date, expectedMinor) => {
  const sales = [buildDaySale(FIRST_DAY, 25), buildDaySale(SECOND_DAY, 25)];

  expect(closeDay(date, { sales, commissionBasisPoints: 1000 }).commissionMinor).toBe(
    expectedMinor,
  );
});

it('lists a seller without sales that day while they have a balance', () => {
  expect(closeDay(SECOND_DAY, { sales: [buildDaySale(FIRST_DAY, 400)] }).settlements).toMatchObject(
    [{ balance: { seller: { name: 'Ana' } }, netEarningsMinor: 0, otherDaysMinor: 400 }],
  );
});

it('omits a paid seller without sales that day', () => {
  const values = { sales: [buildDaySale(FIRST_DAY, 400)], payouts: [buildPayout(400)] };

  expect(closeDay(SECOND_DAY, values).settlements).toEqual([]);
});

it('keeps the earnings of a hidden seller', () => {
  const values = {
    sales: [buildDaySale(FIRST_DAY, 400)],
    sellers: [buildSeller('Ana', { hidden: true })],
  };

  expect(closeDay(FIRST_DAY, values).settlements).toMatchObject([{ netEarningsMinor: 400 }]);
});

describe('with an opening float of 5000, sales of 10000 and payouts of 3000 that day', () => {
  const endOfDay = closeDay(FIRST_DAY, {
    sales: [buildDaySale(FIRST_DAY, 10_000)],
    payouts: [buildPayout(3000), buildPayout(700, { createdAt: toTimestamp('2027-05-16T09:00') })],
  });

  it('reports the sales alone as revenue', () => {
    expect(endOfDay.revenueMinor).toBe(10_000);
  });

  it('has closing cash of 12000', () => {
    expect(calculateClosingCash(endOfDay, 5000)).toBe(12_000);
  });

  it('is 200 short when 11800 is counted', () => {
    expect(calculateCashVariance(endOfDay, 5000, 11_800)).toBe(-200);
  });
});

it.each(['earningsMinor', 'commissionMinor'])(
  "has days whose %s sum to the event's for each seller",
  field => {
    fc.assert(
      fc.property(eventArbitrary, ({ ledger, sales }) => {
        const settlements = EVENT_DATES.flatMap(
          date => calculateEndOfDay(ledger, sales, date).settlements,
        );
        for (const balance of calculateSellerBalances(ledger)) {
          const sellerDays = settlements.filter(day => day.balance.seller === balance.seller);
          expect(sumBy(sellerDays, day => day[field])).toBe(balance[field]);
        }
      }),
      { seed: 1 },
    );
  },
);
