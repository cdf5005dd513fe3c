import {
  MAX_CART_LINES,
  MAX_CASH_MINOR,
  MAX_DESCRIPTION_LENGTH,
  MAX_EVENT_NAME_LENGTH,
  MAX_LABEL_LENGTH,
  MAX_PRICE_MINOR,
  MAX_QUANTITY,
  MAX_SELLER_NAME_LENGTH,
} from '../../src/domain/limits';
import { EventBuilder } from './EventBuilder';
import type { Random } from './Random';
import { generateLines } from './randomLines';
import { getSalesDay } from './salesDay';

const DAY_COUNT = 40;

const SELLER_NAMES = [
  'Maximiliane Wolkenstein-Rodenegg',
  'María de los Ángeles Fernández',
  'Bartholomew Featherstonehaugh',
  'Jean-Baptiste de La Rochefoucauld',
  'Oluwadamilola Adebayo-Okonkwo',
  'Venkatanarasimha Rajuvaripeta',
  'Saint Wenceslas Parish Youth Choir',
  'Kindergartenfördervereinsvorsitzende',
];

const LABELS = [
  'Hand-knotted Persian rug',
  'Weihnachtsbaumschmuckset',
  'Grandfather clock, oak',
  'Signed first edition',
  'Mid-century sideboard',
];

/** Repeats `text` to exactly `length` characters, the last of which is not a space. */
function padToLength(text: string, length: number): string {
  return text.padEnd(length, ` ${text}`).replace(/ $/, '.');
}

/** Returns an event whose texts, prices and last sale are all at their limits. */
export function createExtremeEvent(random: Random, now: Date): EventBuilder {
  const firstDayOffset = 1 - DAY_COUNT;
  const today = getSalesDay(now, 0);
  const name = 'Greater Willowbrook Neighborhood Association Antiques Market';
  const builder = new EventBuilder(
    random,
    { name: padToLength(name, MAX_EVENT_NAME_LENGTH), commissionBasisPoints: 1275 },
    getSalesDay(now, firstDayOffset),
    today,
  );
  const addSeller = (text: string) => builder.addSeller(padToLength(text, MAX_SELLER_NAME_LENGTH));
  const overpaidSellerId = addSeller('Wilhelmina Montgomery-Worthington');
  const otherSellerIds = SELLER_NAMES.map(addSeller);
  const sellerIds = [overpaidSellerId, ...otherSellerIds];

  LABELS.forEach((label, index) =>
    builder.addQuickItem({
      label: padToLength(label, MAX_LABEL_LENGTH),
      priceMinor: MAX_PRICE_MINOR,
      defaultSellerId: sellerIds[index] ?? null,
    }),
  );

  const generateLongLines = (lineCount: number) =>
    generateLines(random, sellerIds, lineCount).map(line => ({
      ...line,
      description: padToLength(line.description, MAX_DESCRIPTION_LENGTH),
      unitPriceMinor: MAX_PRICE_MINOR,
    }));
  // Large quantities keep the earlier days visible in a chart beside the largest sale.
  for (let dayOffset = firstDayOffset; dayOffset < 0; dayOffset++) {
    builder.addSales(
      getSalesDay(now, dayOffset),
      Array.from({ length: random.getInteger(1, 5) }, () => ({
        lines: generateLongLines(random.getInteger(1, 12)).map(line => ({
          ...line,
          quantity: random.getInteger(1, MAX_QUANTITY),
        })),
      })),
    );
  }

  builder.addOpeningFloat(today, MAX_CASH_MINOR);
  builder.addSales(today, [
    { lines: generateLongLines(1), cashReceivedMinor: MAX_CASH_MINOR },
    { lines: generateLongLines(3), isEdited: true },
    {
      lines: generateLongLines(MAX_CART_LINES).map(line => ({ ...line, quantity: MAX_QUANTITY })),
      cashReceivedMinor: MAX_CASH_MINOR,
    },
  ]);
  builder.payBalances(today, [overpaidSellerId, random.pickItem(otherSellerIds)]);
  builder.payBalances(today, [overpaidSellerId], MAX_PRICE_MINOR);
  return builder;
}
