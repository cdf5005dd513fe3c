import { buildSale, toTimestamp } from '../../test/support/builders';
import { applyChangeToDayTotals, calculateDayTotals } from './dayTotals';

const firstSale = buildSale([{ unitPriceMinor: 400 }]);
const secondSale = buildSale([{}], { number: 2, createdAt: toTimestamp('2027-05-16T10:00') });

it('totals each day', () => {
  expect(calculateDayTotals([firstSale, firstSale, secondSale])).toEqual({
    '2027-05-15': { saleCount: 2, revenueMinor: 800 },
    '2027-05-16': { saleCount: 1, revenueMinor: 200 },
  });
});

it.each([
  [
    'adds a sale',
    { removed: null, added: firstSale },
    { '2027-05-15': { saleCount: 2, revenueMinor: 800 } },
  ],
  [
    'applies an edit',
    { removed: firstSale, added: buildSale([{}]) },
    { '2027-05-15': { saleCount: 1, revenueMinor: 200 } },
  ],
  ['drops a day with its last sale', { removed: firstSale, added: null }, {}],
])('%s', (_title, change, expected) => {
  expect(applyChangeToDayTotals(calculateDayTotals([firstSale]), change)).toEqual(expected);
});
