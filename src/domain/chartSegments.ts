import { sumBy } from './money';
import type { AmountsBySellerId, Seller } from './types';

export const MAX_CHARTED_SELLERS = 10;

export interface ChartSegment {
  /** `null` for the segment that stands for all other sellers. */
  seller: Seller | null;
  amountMinor: number;
}

/** Returns the ten `sellers` with the highest earnings, highest first. */
export function getLargestSellers(sellers: Seller[], earnings: AmountsBySellerId): Seller[] {
  return [...sellers]
    .sort((a, b) => (earnings[b.id] ?? 0) - (earnings[a.id] ?? 0))
    .slice(0, MAX_CHARTED_SELLERS);
}

/** Returns a segment for each of `chartedSellers` and one for the rest, without empty segments. */
export function createChartSegments(
  chartedSellers: Seller[],
  earnings: AmountsBySellerId,
): ChartSegment[] {
  const segments = chartedSellers.map(seller => ({
    seller,
    amountMinor: earnings[seller.id] ?? 0,
  }));
  const othersMinor =
    sumBy(Object.values(earnings), amountMinor => amountMinor) -
    sumBy(segments, segment => segment.amountMinor);
  return [...segments, { seller: null, amountMinor: othersMinor }].filter(
    segment => segment.amountMinor > 0,
  );
}
