import { calculateCommission } from './commission';
import { filterByDay, getDayBounds } from './dates';
import { sumBy } from './money';
import { calculateSellerBalances, type Ledger, type SellerBalance } from './settlement';
import { sumEarningsBySeller } from './summary';
import type { LocalDate, Sale } from './types';

export interface SellerDaySettlement {
  /** The balance for the whole event. */
  balance: SellerBalance;
  earningsMinor: number;
  commissionMinor: number;
  /** The day's earnings less the day's commission. */
  netEarningsMinor: number;
  /** The net earnings of all other days. */
  otherDaysMinor: number;
}

export interface EndOfDay {
  date: LocalDate;
  revenueMinor: number;
  saleCount: number;
  commissionMinor: number;
  /** Payouts recorded on the day, less money returned. */
  paidMinor: number;
  /** The same for all later days. It belongs to their cash counts, not to this day's. */
  paidLaterMinor: number;
  /** The sellers with sales on the day or a balance. */
  settlements: SellerDaySettlement[];
}

/**
 * A day's commission is the commission on earnings through that day less that through the day
 * before, so the days sum to the commission of the event, which is rounded once.
 */
export function calculateEndOfDay(ledger: Ledger, sales: Sale[], date: LocalDate): EndOfDay {
  const { start, end } = getDayBounds(date);
  const daySales = filterByDay(sales, date);
  const dayEarnings = sumEarningsBySeller(daySales);
  const priorEarnings = sumEarningsBySeller(sales.filter(sale => sale.createdAt < start));

  const settlements = calculateSellerBalances(ledger)
    .filter(({ seller, balanceDueMinor }) => seller.id in dayEarnings || balanceDueMinor !== 0)
    .map(balance => {
      const earningsMinor = dayEarnings[balance.seller.id] ?? 0;
      const priorMinor = priorEarnings[balance.seller.id] ?? 0;
      const commissionMinor =
        calculateCommission(priorMinor + earningsMinor, balance.commissionBasisPoints) -
        calculateCommission(priorMinor, balance.commissionBasisPoints);
      const netEarningsMinor = earningsMinor - commissionMinor;
      const otherDaysMinor = balance.earningsMinor - balance.commissionMinor - netEarningsMinor;
      return { balance, earningsMinor, commissionMinor, netEarningsMinor, otherDaysMinor };
    });

  return {
    date,
    revenueMinor: sumBy(daySales, sale => sale.totalMinor),
    saleCount: daySales.length,
    commissionMinor: sumBy(settlements, settlement => settlement.commissionMinor),
    paidMinor: sumBy(filterByDay(ledger.payouts, date), payout => payout.amountMinor),
    paidLaterMinor: sumBy(ledger.payouts, payout =>
      payout.createdAt >= end ? payout.amountMinor : 0,
    ),
    settlements,
  };
}

/** Returns the cash that should be in the till: opening float plus sales less payouts. */
export function calculateClosingCash(endOfDay: EndOfDay, openingFloatMinor: number): number {
  return openingFloatMinor + endOfDay.revenueMinor - endOfDay.paidMinor;
}

/** Returns a negative amount when the till is short and a positive amount when it is over. */
export function calculateCashVariance(
  endOfDay: EndOfDay,
  openingFloatMinor: number,
  countedCashMinor: number,
): number {
  return countedCashMinor - calculateClosingCash(endOfDay, openingFloatMinor);
}
