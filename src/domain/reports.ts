import { filterByDay, groupByDay } from './dates';
import { sumSales, type DayTotal } from './dayTotals';
import { scaleHalfUp } from './money';
import { sumEarningsBySeller } from './summary';
import { toComparisonKey } from './text';
import type { AmountsBySellerId, DayFilter, LocalDate, Sale, SaleLine, Seller } from './types';

const TOP_ITEM_COUNT = 10;

export interface SellerTotal {
  seller: Seller;
  /** The number of sales with at least one line of the seller. */
  saleCount: number;
  earningsMinor: number;
}

/** Returns one total for each of `sellers`, in the same order. */
export function calculateSellerTotals(sales: Sale[], sellers: Seller[]): SellerTotal[] {
  const totalsById = new Map(
    sellers.map(seller => [
      seller.id,
      { seller, saleCount: 0, earningsMinor: 0, lastSaleIndex: -1 },
    ]),
  );
  sales.forEach((sale, saleIndex) => {
    for (const line of sale.lines) {
      const total = totalsById.get(line.sellerId);
      if (total) {
        total.earningsMinor += line.lineTotalMinor;
        total.saleCount += total.lastSaleIndex === saleIndex ? 0 : 1;
        total.lastSaleIndex = saleIndex;
      }
    }
  });
  return Array.from(totalsById.values(), ({ seller, saleCount, earningsMinor }) => ({
    seller,
    saleCount,
    earningsMinor,
  }));
}

export interface ItemTotal {
  /** The spelling of the first line in the group. */
  description: string;
  quantity: number;
  revenueMinor: number;
}

/** Groups `lines` by case-insensitive description, in order of first occurrence. */
export function calculateItemTotals(lines: SaleLine[]): ItemTotal[] {
  const totalsByKey = new Map<string, ItemTotal>();
  // Each distinct spelling is normalized once.
  const totalsByDescription = new Map<string, ItemTotal>();
  for (const { description, quantity, lineTotalMinor } of lines) {
    let total = totalsByDescription.get(description);
    if (!total) {
      const key = toComparisonKey(description);
      total = totalsByKey.get(key) ?? { description, quantity: 0, revenueMinor: 0 };
      totalsByKey.set(key, total);
      totalsByDescription.set(description, total);
    }
    total.quantity += quantity;
    total.revenueMinor += lineTotalMinor;
  }
  return [...totalsByKey.values()];
}

/** Equals `sales.flatMap(sale => sale.lines)`, which is several times slower without a JIT. */
function collectLines(sales: Sale[]): SaleLine[] {
  const lines: SaleLine[] = [];
  for (const sale of sales) {
    lines.push(...sale.lines);
  }
  return lines;
}

export interface DayRevenue extends DayTotal {
  date: LocalDate;
  earningsBySellerId: AmountsBySellerId;
}

export interface Report extends DayTotal {
  averageSaleMinor: number;
  /** Highest earnings first. A hidden seller is listed only with sales in the period. */
  sellerTotals: SellerTotal[];
  topItems: ItemTotal[];
  days: DayRevenue[];
}

export function calculateReport(allSales: Sale[], sellers: Seller[], day: DayFilter): Report {
  const sales = filterByDay(allSales, day);
  const { saleCount, revenueMinor } = sumSales(sales);
  return {
    saleCount,
    revenueMinor,
    averageSaleMinor: saleCount === 0 ? 0 : scaleHalfUp(revenueMinor, 1, saleCount),
    sellerTotals: calculateSellerTotals(sales, sellers)
      .filter(total => total.saleCount > 0 || !total.seller.hidden)
      .sort((a, b) => b.earningsMinor - a.earningsMinor),
    topItems: calculateItemTotals(collectLines(sales))
      .sort((a, b) => b.quantity - a.quantity || b.revenueMinor - a.revenueMinor)
      .slice(0, TOP_ITEM_COUNT),
    days: groupByDay(sales).map(({ date, records }) => ({
      date,
      ...sumSales(records),
      earningsBySellerId: sumEarningsBySeller(records),
    })),
  };
}
