import type { LineValues } from '../../src/domain/types';
import { EventBuilder, type SaleValues } from './EventBuilder';
import type { Random } from './Random';
import { getSalesDay } from './salesDay';

const ITEMS = {
  Book: { priceMinor: 200, sellerName: 'Theo' },
  Clothes: { priceMinor: 300, sellerName: 'Rosa' },
  Toy: { priceMinor: 100, sellerName: 'Priya' },
  Record: { priceMinor: 500, sellerName: 'Me' },
  Lemonade: { priceMinor: 50, sellerName: 'Kids' },
  Shoes: { priceMinor: 400, sellerName: 'Rosa' },
  Plant: { priceMinor: 600, sellerName: 'Priya' },
  Mug: { priceMinor: 100, sellerName: 'Me' },
  Bike: { priceMinor: 4000, sellerName: 'Me' },
  Bookshelf: { priceMinor: 2200, sellerName: 'Me' },
  Drill: { priceMinor: 1500, sellerName: 'Me' },
  Fan: { priceMinor: 1200, sellerName: 'Me' },
  Frame: { priceMinor: 400, sellerName: 'Me' },
  Skillet: { priceMinor: 850, sellerName: 'Me' },
  Toaster: { priceMinor: 1200, sellerName: 'Me' },
  Armchair: { priceMinor: 2500, sellerName: 'Rosa' },
  Lamp: { priceMinor: 750, sellerName: 'Rosa' },
  Scarf: { priceMinor: 250, sellerName: 'Rosa' },
  Atlas: { priceMinor: 375, sellerName: 'Theo' },
  Globe: { priceMinor: 600, sellerName: 'Theo' },
  Poster: { priceMinor: 250, sellerName: 'Theo' },
  Bracelet: { priceMinor: 250, sellerName: 'Kids' },
  Cookie: { priceMinor: 75, sellerName: 'Kids' },
  Stickers: { priceMinor: 100, sellerName: 'Kids' },
} as const;

type ItemName = keyof typeof ITEMS;
type Quantities = Partial<Record<ItemName, number>>;

const QUICK_ITEM_NAMES: ItemName[] = [
  'Book',
  'Clothes',
  'Toy',
  'Record',
  'Lemonade',
  'Shoes',
  'Plant',
  'Mug',
];

const YESTERDAY_SALE_COUNT = 49;
const YESTERDAY_QUANTITIES: Quantities = {
  Book: 28,
  Clothes: 27,
  Toy: 14,
  Record: 11,
  Lemonade: 22,
  Shoes: 8,
  Plant: 6,
  Mug: 7,
  Bike: 1,
  Bookshelf: 1,
  Fan: 1,
  Frame: 2,
  Skillet: 1,
  Atlas: 1,
  Globe: 1,
  Bracelet: 2,
  Cookie: 7,
};

const MORNING_SALE_COUNT = 15;
const MORNING_QUANTITIES: Quantities = {
  Book: 8,
  Toy: 9,
  Record: 3,
  Lemonade: 14,
  Shoes: 1,
  Plant: 1,
  Mug: 3,
  Drill: 1,
  Toaster: 1,
  Scarf: 1,
  Poster: 1,
  Stickers: 2,
};

/** Distributes the quantities of `lines` over `saleCount` sales, one to three units at a time. */
function distributeLines(random: Random, lines: LineValues[], saleCount: number): SaleValues[] {
  const parts: LineValues[] = [];
  for (const line of lines) {
    let remainingQuantity = line.quantity;
    while (remainingQuantity > 0) {
      const quantity = Math.min(random.pickItem([1, 1, 2, 2, 3]), remainingQuantity);
      parts.push({ ...line, quantity });
      remainingQuantity -= quantity;
    }
  }
  const shuffledParts = random.shuffleItems(parts);
  return random.shuffleItems(
    Array.from({ length: saleCount }, (_, saleIndex) => ({
      lines: shuffledParts.filter((_part, partIndex) => partIndex % saleCount === saleIndex),
    })),
  );
}

/** Returns a five-seller event with 49 sales yesterday and 24 today, for $584.00 in total. */
export function createMapleStreetEvent(random: Random, now: Date): EventBuilder {
  const yesterday = getSalesDay(now, -1);
  const today = getSalesDay(now, 0);
  const builder = new EventBuilder(
    random,
    { name: 'Maple Street Sale', commissionBasisPoints: 1000 },
    yesterday,
    today,
  );
  const sellerIds = {
    Me: builder.addSeller('Me', { commissionBasisPoints: 0 }),
    Rosa: builder.addSeller('Rosa'),
    Theo: builder.addSeller('Theo'),
    Priya: builder.addSeller('Priya'),
    Kids: builder.addSeller('Kids'),
  };
  builder.addSeller('Omar', { hidden: true });
  for (const label of QUICK_ITEM_NAMES) {
    const { priceMinor, sellerName } = ITEMS[label];
    builder.addQuickItem({ label, priceMinor, defaultSellerId: sellerIds[sellerName] });
  }
  const createLines = (quantities: Quantities): LineValues[] =>
    Object.entries(quantities).map(([description, quantity]) => {
      const { priceMinor, sellerName } = ITEMS[description as ItemName];
      return { description, unitPriceMinor: priceMinor, quantity, sellerId: sellerIds[sellerName] };
    });

  builder.addSales(
    yesterday,
    distributeLines(random, createLines(YESTERDAY_QUANTITIES), YESTERDAY_SALE_COUNT),
  );
  builder.payBalances(yesterday, [sellerIds.Rosa, sellerIds.Kids]);

  builder.addOpeningFloat(today, 40_000);
  builder.addSales(today, [
    ...distributeLines(random, createLines(MORNING_QUANTITIES), MORNING_SALE_COUNT),
    { lines: createLines({ Book: 1 }) },
    { lines: createLines({ Record: 2 }) },
    { lines: createLines({ Clothes: 4 }) },
    { lines: createLines({ Mug: 2 }) },
    { lines: createLines({ Toy: 3, Book: 2 }) },
    { lines: createLines({ Armchair: 1 }), isEdited: true },
    { lines: createLines({ Record: 1, Plant: 1, Shoes: 1 }) },
    { lines: createLines({ Lemonade: 2 }) },
    { lines: createLines({ Book: 3, Lamp: 1 }), cashReceivedMinor: 2000 },
  ]);
  builder.payBalances(today, [sellerIds.Me, sellerIds.Priya]);
  return builder;
}
