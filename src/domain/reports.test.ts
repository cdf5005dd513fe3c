import { buildSale, buildSeller, toTimestamp } from '../../test/support/builders';
import { calculateReport } from './reports';

const sellers = [buildSeller('Ana'), buildSeller('Ben')];
const sales = [
  buildSale([
    { unitPriceMinor: 100 },
    { unitPriceMinor: 300 },
    { unitPriceMinor: 600, sellerId: 'Ben' },
  ]),
  buildSale([{ unitPriceMinor: 1 }], { number: 2, createdAt: toTimestamp('2027-05-16T10:00') }),
];

it('rounds the average sale half up', () => {
  expect(calculateReport(sales, sellers, null)).toMatchObject({
    revenueMinor: 1001,
    saleCount: 2,
    averageSaleMinor: 501,
  });
});

it('reports zeros for a day without sales', () => {
  expect(calculateReport(sales, sellers, '2027-05-17')).toMatchObject({
    revenueMinor: 0,
    saleCount: 0,
    averageSaleMinor: 0,
  });
});

it('ranks sellers by earnings and counts each of their sales once', () => {
  expect(calculateReport(sales, sellers, null).sellerTotals).toMatchObject([
    { seller: { name: 'Ben' }, saleCount: 1, earningsMinor: 600 },
    { seller: { name: 'Ana' }, saleCount: 2, earningsMinor: 401 },
  ]);
});

it('lists a hidden seller only when they have sales', () => {
  const hiddenSellers = sellers.map(seller => ({ ...seller, hidden: true }));

  expect(
    calculateReport([buildSale([{ unitPriceMinor: 400 }])], hiddenSellers, null).sellerTotals,
  ).toMatchObject([{ seller: { name: 'Ana' }, earningsMinor: 400 }]);
});

it('breaks the revenue down by day and seller', () => {
  expect(calculateReport(sales, sellers, null).days).toEqual([
    {
      date: '2027-05-15',
      saleCount: 1,
      revenueMinor: 1000,
      earningsBySellerId: { Ana: 400, Ben: 600 },
    },
    { date: '2027-05-16', saleCount: 1, revenueMinor: 1, earningsBySellerId: { Ana: 1 } },
  ]);
});

it('groups top items regardless of case and spacing', () => {
  const sale = buildSale(['Lamp', 'lamp ', 'LAMP'].map(description => ({ description })));

  expect(calculateReport([sale], sellers, null).topItems).toEqual([
    { description: 'Lamp', quantity: 3, revenueMinor: 600 },
  ]);
});

it('lists the ten items with the highest quantity', () => {
  const sale = buildSale(
    [...'ABCDEFGHIJKL'].map((description, index) => ({ description, quantity: index + 1 })),
  );
  const { topItems } = calculateReport([sale], sellers, null);

  expect(topItems.map(item => item.description).join('')).toBe('LKJIHGFEDC');
});
