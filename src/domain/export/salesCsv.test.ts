import {
  buildEvent,
  buildSale,
  buildSeller,
  indexSellers,
  toTimestamp,
} from '../../../test/support/builders';
import { createSalesCsv } from './salesCsv';

const sellersById = indexSellers([
  buildSeller('Ana'),
  buildSeller('Ben', { hidden: true }),
  buildSeller('@home'),
]);

function exportRows(lines, { currency = 'USD', cashReceivedMinor = null } = {}) {
  const sale = buildSale(lines, {
    createdAt: toTimestamp('2027-05-16T14:41:05'),
    cashReceivedMinor,
  });
  return createSalesCsv(buildEvent({ currency }), [sale], sellersById, '2027-05-16').content.split(
    '\r\n',
  );
}

it('writes the header and one row for each line', () => {
  expect(
    exportRows([{ quantity: 3 }, { description: 'Lamp', unitPriceMinor: 750 }], {
      cashReceivedMinor: 2000,
    }),
  ).toEqual([
    '\uFEFFSale number,Date and time,Seller,Description,Unit price,Quantity,Line total,Sale total,Cash,Change',
    '1,2027-05-16 14:41:05,Ana,Book,2.00,3,6.00,13.50,20.00,6.50',
    '1,2027-05-16 14:41:05,Ana,Lamp,7.50,1,7.50,13.50,20.00,6.50',
  ]);
});

it.each([
  ['EUR', 1538, 1, '15.38'],
  ['JPY', 500, 3, '1500'],
  ['JOD', 1255, 2, '2.510'],
  ['HUF', 150_050, 1, '1500.50'],
])('writes the total of %s %i × %i as %s', (currency, unitPriceMinor, quantity, expected) => {
  expect(exportRows([{ unitPriceMinor, quantity }], { currency })[1].split(',')[7]).toBe(expected);
});

it('keeps the lines of a hidden seller', () => {
  expect(exportRows([{ sellerId: 'Ben', unitPriceMinor: 400 }])[1]).toContain(',Ben,Book,4.00,');
});

it('escapes formulas in seller names and descriptions', () => {
  expect(exportRows([{ sellerId: '@home', description: '=1+1' }])[1]).toContain(",'@home,'=1+1,");
});
