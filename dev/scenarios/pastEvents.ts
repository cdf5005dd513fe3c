import { EventBuilder } from './EventBuilder';
import type { Random } from './Random';
import { generateLines } from './randomLines';
import { getSalesDay } from './salesDay';

const PAST_EVENTS = [
  {
    name: 'Church Spring Fair',
    dayOffset: -36,
    saleCount: 312,
    sellerNames: ['Me', 'Choir', 'Youth Group', 'Mona', 'Ramon', 'Simon', 'Grace', 'Walter', 'Zoë'],
  },
  { name: 'Moving Sale', dayOffset: -85, saleCount: 58, sellerNames: ['Me'] },
  {
    name: 'School Fundraiser',
    dayOffset: -190,
    saleCount: 96,
    sellerNames: ['Me', 'Band', 'Drama Club'],
    archived: true,
  },
  {
    name: 'Garage Clear-Out',
    dayOffset: -260,
    saleCount: 34,
    sellerNames: ['Me', 'Rosa'],
    archived: true,
  },
];

/** Returns four settled one-day events, two of them archived. */
export function createPastEvents(random: Random, now: Date): EventBuilder[] {
  return PAST_EVENTS.map(({ dayOffset, saleCount, sellerNames, ...options }) => {
    const day = getSalesDay(now, dayOffset);
    const builder = new EventBuilder(random, options, day);
    const sellerIds = sellerNames.map(name => builder.addSeller(name));
    builder.addSales(
      day,
      Array.from({ length: saleCount }, () => ({
        lines: generateLines(random, sellerIds, random.pickItem([1, 1, 1, 2, 3])),
      })),
    );
    builder.payBalances(day, sellerIds);
    return builder;
  });
}
