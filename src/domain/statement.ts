import { filterByDay } from './dates';
import { sumBy } from './money';
import { calculateItemTotals, type ItemTotal } from './reports';
import { calculateSellerBalance, type Ledger, type SellerBalance } from './settlement';
import { cacheByText, toComparisonKey } from './text';
import type { DayFilter, Payout, Sale, SaleLine, Seller } from './types';

interface SoldLine {
  saleNumber: number;
  createdAt: Sale['createdAt'];
  line: SaleLine;
}

/** Holds data of one seller only. `balance` and `payouts` ignore the day filter. */
export interface Statement {
  balance: SellerBalance;
  payouts: Payout[];
  day: DayFilter;
  soldLines: SoldLine[];
  /** Highest revenue first. */
  items: ItemTotal[];
  itemCount: number;
  itemRevenueMinor: number;
}

export function createStatement(
  ledger: Ledger,
  sales: Sale[],
  seller: Seller,
  day: DayFilter,
): Statement {
  const soldLines: SoldLine[] = [];
  for (const sale of filterByDay(sales, day)) {
    for (const line of sale.lines) {
      if (line.sellerId === seller.id) {
        soldLines.push({ saleNumber: sale.number, createdAt: sale.createdAt, line });
      }
    }
  }
  const items = calculateItemTotals(soldLines.map(({ line }) => line));
  return {
    balance: calculateSellerBalance(ledger, seller),
    payouts: ledger.payouts.filter(payout => payout.sellerId === seller.id),
    day,
    soldLines,
    items: items.sort((a, b) => b.revenueMinor - a.revenueMinor),
    itemCount: sumBy(items, item => item.quantity),
    itemRevenueMinor: sumBy(items, item => item.revenueMinor),
  };
}

/** Returns the `sales` in which `sellerId` sold an item with `description`, in any letter case. */
export function findItemSales(sales: Sale[], sellerId: string, description: string): Sale[] {
  const getKey = cacheByText(toComparisonKey);
  return sales.filter(sale =>
    sale.lines.some(
      line => line.sellerId === sellerId && getKey(line.description) === getKey(description),
    ),
  );
}
