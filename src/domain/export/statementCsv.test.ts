import {
  buildLedger,
  buildPayout,
  buildSale,
  buildSeller,
  toTimestamp,
} from '../../../test/support/builders';
import { createStatement } from '../statement';
import { createStatementCsv } from './statementCsv';

const sales = [
  buildSale([{ quantity: 2 }, { description: 'Lamp', sellerId: 'Ben' }]),
  buildSale([{ unitPriceMinor: 600 }], { number: 2, createdAt: toTimestamp('2027-05-16T10:00') }),
];
const ledger = buildLedger({
  sales,
  payouts: [buildPayout(1000), buildPayout(-100)],
  commissionBasisPoints: 1000,
});

function exportRows(day) {
  const statement = createStatement(ledger, sales, buildSeller('Ana'), day);
  return createStatementCsv(ledger.event, statement, '2027-05-16').content.split('\r\n');
}

it("writes only the seller's lines, commission and payouts", () => {
  expect(exportRows(null)).toEqual([
    '\uFEFFType,Sale number,Date and time,Description,Unit price,Quantity,Amount',
    'Sale,1,2027-05-15 10:00:00,Book,2.00,2,4.00',
    'Sale,2,2027-05-16 10:00:00,Book,6.00,1,6.00',
    'Commission,,,,,,-1.00',
    'Payout,,2027-05-15 17:00:00,,,,-10.00',
    'Returned,,2027-05-15 17:00:00,,,,1.00',
  ]);
});

it('sums the days outside the filter in one row', () => {
  expect(exportRows('2027-05-15')[2]).toBe('Other days,,,,,,6.00');
});
