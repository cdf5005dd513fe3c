import type { LineValues } from '../../src/domain/types';
import type { Random } from './Random';

/** Typical prices in minor units, by description. */
export const COMMON_ITEMS = Object.entries({
  Book: 200,
  Clothes: 300,
  Toy: 100,
  Record: 500,
  Coffee: 150,
  Shoes: 400,
  Plant: 600,
  Mug: 100,
});

const NOUNS =
  `lamp, jacket, sweater, jeans, dress, rain boots, scarf, backpack, stroller, crib sheet,
  board game, puzzle, doll, train set, scooter, helmet, skates, tennis racket, tent, cooler, vase,
  mirror, picture frame, rug, cushion, stool, side table, desk chair, clock, radio, camera, speaker,
  toaster, blender, skillet, teapot, crêpe pan, piñata, café chair, cookbook, atlas, comic, drill,
  hammer, ladder, watering can, necklace, watch, handbag, suitcase`.split(/,\s+/);

const ADJECTIVES =
  `Blue, Red, Green, Black, White, Striped, Floral, Vintage, Antique, Handmade, Small,
  Large, Children’s, Men's, Women's, Like-new, Folding, Swedish, Décor, Retro`.split(/,\s+/);

const DETAILS = ['size 4', 'size 8', 'size 12', 'boxed', 'as is', 'set of 2', '12"', '1970s'];

/** Returns a quick item (30%), an unnamed item (10%) or one of 9,000 typed descriptions. */
function generateItem(random: Random): [description: string, unitPriceMinor: number] {
  const percentile = random.getInteger(1, 100);
  if (percentile <= 30) {
    return random.pickItem(COMMON_ITEMS);
  }
  const unitPriceMinor = random.getInteger(1, random.pickItem([12, 24, 60])) * 25;
  if (percentile <= 40) {
    return ['Item', unitPriceMinor];
  }
  const name = `${random.pickItem(ADJECTIVES)} ${random.pickItem(NOUNS)}`;
  return [percentile <= 80 ? name : `${name}, ${random.pickItem(DETAILS)}`, unitPriceMinor];
}

/** Returns `lineCount` lines with distinct descriptions, so that a cart merges none of them. */
export function generateLines(
  random: Random,
  sellerIds: string[],
  lineCount: number,
): LineValues[] {
  const linesByDescription = new Map<string, LineValues>();
  while (linesByDescription.size < lineCount) {
    const [description, unitPriceMinor] = generateItem(random);
    linesByDescription.set(description, {
      description,
      unitPriceMinor,
      quantity: random.pickItem([1, 1, 1, 1, 1, 2, 2, 3]),
      sellerId: random.pickItem(sellerIds),
    });
  }
  return [...linesByDescription.values()];
}
