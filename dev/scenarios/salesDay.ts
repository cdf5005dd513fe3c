import { addDays, getStartOfDay, toLocalDate } from '../../src/domain/dates';
import type { LocalDate, Timestamp } from '../../src/domain/types';

const HOUR_MS = 3_600_000;
const CLOSING_HOUR = 15;
const OPEN_DURATION_MS = 6 * HOUR_MS;

/** The opening hours of one local day, as milliseconds since the epoch. */
export interface SalesDay {
  date: LocalDate;
  openingMs: number;
  closingMs: number;
}

/** Returns the day `dayOffset` days after `now`. It closes at `now` at the latest. */
export function getSalesDay(now: Date, dayOffset: number): SalesDay {
  const date = addDays(toLocalDate(now), dayOffset);
  const midnightMs = getStartOfDay(date).getTime();
  const closingMs = Math.min(midnightMs + CLOSING_HOUR * HOUR_MS, now.getTime());
  return { date, openingMs: Math.max(midnightMs, closingMs - OPEN_DURATION_MS), closingMs };
}

/** Returns the instant at `fraction` of the opening hours: 0 is opening and 1 is closing. */
export function getTimestamp({ openingMs, closingMs }: SalesDay, fraction: number): Timestamp {
  return new Date(openingMs + fraction * (closingMs - openingMs)).toISOString();
}
