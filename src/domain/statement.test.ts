import {
  buildLedger,
  buildPayout,
  buildSale,
  buildSeller,
  toTimestamp,
} from '../../test/support/builders';
import { createStatement, findItemSales } from './statement';

const sales = [
  buildSale([{ quantity: 2 }, { description: 'Lamp', sellerId: 'Ben' }]),
  buildSale([{ description: 'Lamp', unitPriceMinor: 750 }], {
    number: 2,
    createdAt: toTimestamp('2027-05-16T10:00'),
  }),
];
const ledger = buildLedger({
  sales,
  payouts: [buildPayout(100), buildPayout(200, { sellerId: 'Ben' })],
});
const ana = buildSeller('Ana');

it("lists the seller's items, highest revenue first", () => {
  expect(createStatement(ledger, sales, ana, null).items).toEqual([
    { description: 'Lamp', quantity: 1, revenueMinor: 750 },
    { description: 'Book', quantity: 2, revenueMinor: 400 },
  ]);
});

it('applies the day filter to the items but not to the balance', () => {
  expect(createStatement(ledger, sales, ana, '2027-05-15')).toMatchObject({
    itemCount: 2,
    itemRevenueMinor: 400,
    balance: { earningsMinor: 1150, balanceDueMinor: 1050 },
  });
});

it('contains nothing about another seller', () => {
  expect(JSON.stringify(createStatement(ledger, sales, ana, null))).not.toContain('Ben');
});

it("finds the sales of a seller's item in any letter case", () => {
  expect(findItemSales(sales, 'Ana', 'LAMP').map(sale => sale.number)).toEqual([2]);
});
