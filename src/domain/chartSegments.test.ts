import { buildSeller } from '../../test/support/builders';
import { createChartSegments, getLargestSellers } from './chartSegments';

function getSegments(earnings) {
  const sellers = Object.keys(earnings).map(name => buildSeller(name));
  return createChartSegments(getLargestSellers(sellers, earnings), earnings).map(
    ({ seller, amountMinor }) => [seller?.name ?? null, amountMinor],
  );
}

it('orders the segments by earnings and omits empty ones', () => {
  expect(getSegments({ Ana: 400, Ben: 600, Cy: 0 })).toEqual([
    ['Ben', 600],
    ['Ana', 400],
  ]);
});

it('combines the sellers after the tenth into one segment', () => {
  const earnings = Object.fromEntries([...'ABCDEFGHIJKL'].map((name, index) => [name, index + 1]));

  expect(getSegments(earnings).slice(9)).toEqual([
    ['C', 3],
    [null, 3],
  ]);
});
