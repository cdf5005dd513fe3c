import type { LocalDate, Timestamp } from './types';

const padTwoDigits = (value: number) => String(value).padStart(2, '0');

export function toLocalDate(instant: Date | Timestamp): LocalDate {
  const date = new Date(instant);
  return `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
}

/** Returns the local time of `timestamp` as `YYYY-MM-DD HH:MM:SS`. */
export function toLocalDateTime(timestamp: Timestamp): string {
  const date = new Date(timestamp);
  const time = [date.getHours(), date.getMinutes(), date.getSeconds()].map(padTwoDigits).join(':');
  return `${toLocalDate(date)} ${time}`;
}

/** Returns the first instant of the local day that is `dayOffset` days after `date`. */
export function getStartOfDay(date: LocalDate, dayOffset = 0): Date {
  const [year = NaN, month = NaN, day = NaN] = date.split('-').map(Number);
  return new Date(year, month - 1, day + dayOffset);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(getStartOfDay(date, dayCount));
}

/** The half-open interval of instants in one local day, which is not always 24 hours long. */
export interface DayBounds {
  start: Timestamp;
  end: Timestamp;
}

export function getDayBounds(date: LocalDate): DayBounds {
  return { start: getStartOfDay(date).toISOString(), end: getStartOfDay(date, 1).toISOString() };
}

export function isWithinDay(timestamp: Timestamp, bounds: DayBounds): boolean {
  return timestamp >= bounds.start && timestamp < bounds.end;
}

interface Timestamped {
  createdAt: Timestamp;
}

export function filterByDay<T extends Timestamped>(records: T[], date: LocalDate | null): T[] {
  if (date === null) {
    return records;
  }
  const bounds = getDayBounds(date);
  return records.filter(record => isWithinDay(record.createdAt, bounds));
}

export interface DayGroup<T> {
  date: LocalDate;
  records: T[];
}

/** Groups `records` by local day, earliest day first, keeping their order within a day. */
export function groupByDay<T extends Timestamped>(records: T[]): DayGroup<T>[] {
  const recordsByDate = new Map<LocalDate, T[]>();
  // Consecutive records usually share a day, and comparing strings is cheaper than parsing dates.
  let bounds: DayBounds = { start: '', end: '' };
  let dayRecords: T[] = [];
  for (const record of records) {
    if (!isWithinDay(record.createdAt, bounds)) {
      const date = toLocalDate(record.createdAt);
      bounds = getDayBounds(date);
      dayRecords = recordsByDate.get(date) ?? [];
      recordsByDate.set(date, dayRecords);
    }
    dayRecords.push(record);
  }
  return Array.from(recordsByDate, ([date, group]) => ({ date, records: group })).sort((a, b) =>
    a.date < b.date ? -1 : 1,
  );
}
