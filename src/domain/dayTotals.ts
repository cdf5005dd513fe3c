import { groupByDay, toLocalDate } from './dates';
import { sumBy } from './money';
import { calculateTotalDifference, type SaleChange } from './summary';
import type { LocalDate, Sale } from './types';

export interface DayTotal {
  saleCount: number;
  revenueMinor: number;
}

/** Has an entry for each day with at least one sale. */
export type DayTotals = Record<LocalDate, DayTotal>;

export const EMPTY_DAY_TOTAL: DayTotal = { saleCount: 0, revenueMinor: 0 };

export function sumSales(sales: Sale[]): DayTotal {
  return { saleCount: sales.length, revenueMinor: sumBy(sales, sale => sale.totalMinor) };
}

export function calculateDayTotals(sales: Sale[]): DayTotals {
  return Object.fromEntries(
    groupByDay(sales).map(({ date, records }) => [date, sumSales(records)]),
  );
}

/** Updates the day of the changed sale without reading the other sales. */
export function applyChangeToDayTotals(dayTotals: DayTotals, change: SaleChange): DayTotals {
  const sale = change.added ?? change.removed;
  if (!sale) {
    return dayTotals;
  }
  const date = toLocalDate(sale.createdAt);
  const { [date]: dayTotal = EMPTY_DAY_TOTAL, ...otherDays } = dayTotals;
  const saleCount = dayTotal.saleCount + (change.added ? 1 : 0) - (change.removed ? 1 : 0);
  const revenueMinor = dayTotal.revenueMinor + calculateTotalDifference(change);
  return saleCount === 0 ? otherDays : { ...otherDays, [date]: { saleCount, revenueMinor } };
}
