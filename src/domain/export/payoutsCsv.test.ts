import { buildLedger, buildPayout, buildSale } from '../../../test/support/builders';
import { createPayoutsCsv } from './payoutsCsv';

it('writes a row for each seller, with an overpaid balance as a negative number', () => {
  const ledger = buildLedger({
    sales: [buildSale([{ unitPriceMinor: 650 }])],
    payouts: [buildPayout(600)],
    commissionBasisPoints: 1500,
  });

  expect(createPayoutsCsv(ledger, '2027-05-16').content.split('\r\n')).toEqual([
    '\uFEFFSeller,Earnings,Commission,Paid,Balance',
    'Ana,6.50,0.98,6.00,-0.48',
    'Ben,0.00,0.00,0.00,0.00',
  ]);
});
