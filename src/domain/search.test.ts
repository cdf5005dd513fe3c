import { buildSale, buildSeller, indexSellers } from '../../test/support/builders';
import { createSearchIndex, searchSales } from './search';

const sales = [
  buildSale([{ description: 'Café', unitPriceMinor: 1350 }], { number: 1 }),
  buildSale([{ description: 'Lamp (red)', unitPriceMinor: 700, sellerId: 'Zoë' }], { number: 12 }),
  buildSale([{ description: 'Creme pot', unitPriceMinor: 246_800 }], { number: 112 }),
];
const index = createSearchIndex(sales, indexSellers([buildSeller('Ana'), buildSeller('Zoë')]), 2);

it.each([
  ['cafe', [1]],
  ['café', [1]],
  ['CAFÉ', [1]],
  ['crème', [112]],
  [' lamp ', [12]],
  ['zoe', [12]],
  ['(', [12]],
  ['.*', []],
  ['#12', [12]],
  ['12', [12, 112]],
  ['13.50', [1]],
  ['13,50', [1]],
  ['$13.50', [1]],
  ['2,468.00', [112]],
  ['2.468,00', [112]],
  ['café ana', []],
  ['', [1, 12, 112]],
])('finds for the query %j the sales %j', (query, expectedNumbers) => {
  expect(searchSales(index, query, 'USD').map(sale => sale.number)).toEqual(expectedNumbers);
});
