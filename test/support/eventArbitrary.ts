import fc from 'fast-check';
import { buildLedger, buildPayout, buildSale, buildSeller, toTimestamp } from './builders';

export const EVENT_DATES = ['2027-05-15', '2027-05-16', '2027-05-17'];

const SELLER_NAMES = ['Ana', 'Ben', 'Cy'];
const sellerId = fc.constantFrom(...SELLER_NAMES);
const basisPoints = fc.nat(10_000);
const line = fc.record({
  sellerId,
  unitPriceMinor: fc.nat(5000),
  quantity: fc.integer({ min: 1, max: 5 }),
});
const createdAt = fc.constantFrom(...EVENT_DATES.map(date => toTimestamp(`${date}T12:00`)));

/** Generates the ledger and sales of a three-day event with commission and payouts. */
export const eventArbitrary = fc
  .record({
    sales: fc.array(
      fc.record({ lines: fc.array(line, { minLength: 1, maxLength: 4 }), createdAt }),
    ),
    payouts: fc.array(fc.record({ sellerId, amountMinor: fc.integer({ min: -2000, max: 9000 }) })),
    commissionBasisPoints: basisPoints,
    sellerRates: fc.tuple(...SELLER_NAMES.map(() => fc.option(basisPoints))),
  })
  .map(values => {
    const sales = values.sales.map(({ lines, createdAt }, index) =>
      buildSale(lines, { number: index + 1, createdAt }),
    );
    const ledger = buildLedger({
      sales,
      sellers: SELLER_NAMES.map((name, index) =>
        buildSeller(name, { commissionBasisPoints: values.sellerRates[index] }),
      ),
      payouts: values.payouts.map(({ amountMinor, sellerId }) =>
        buildPayout(amountMinor, { sellerId }),
      ),
      commissionBasisPoints: values.commissionBasisPoints,
    });
    return { ledger, sales };
  });
