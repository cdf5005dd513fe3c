import { EventBuilder } from './EventBuilder';
import type { Random } from './Random';
import { COMMON_ITEMS, generateLines } from './randomLines';
import { getSalesDay } from './salesDay';

const SELLER_COUNT = 200;
const LINES_PER_SALE = 3;
const DAY_COUNT = 4;
const PAYOUTS_PER_DAY = 30;

/** Returns a four-day event with 200 numbered sellers and `saleCount` three-line sales. */
export function createLargeEvent(random: Random, now: Date, saleCount: number): EventBuilder {
  const firstDayOffset = 1 - DAY_COUNT;
  const builder = new EventBuilder(
    random,
    { name: 'Riverside Community Bazaar', commissionBasisPoints: 1500 },
    getSalesDay(now, firstDayOffset),
    getSalesDay(now, 0),
  );
  const sellerIds = Array.from({ length: SELLER_COUNT }, (_, index) =>
    builder.addSeller(String(index + 1)),
  );
  for (const [label, priceMinor] of COMMON_ITEMS) {
    builder.addQuickItem({ label, priceMinor, defaultSellerId: null });
  }
  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex++) {
    const day = getSalesDay(now, firstDayOffset + dayIndex);
    const length = Math.floor((saleCount - builder.sales.length) / (DAY_COUNT - dayIndex));
    builder.addSales(
      day,
      Array.from({ length }, () => ({ lines: generateLines(random, sellerIds, LINES_PER_SALE) })),
    );
    builder.payBalances(day, random.shuffleItems(sellerIds).slice(0, PAYOUTS_PER_DAY));
  }
  return builder;
}
