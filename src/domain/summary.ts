import type { AmountsBySellerId, EventSummary, Sale } from './types';
import { ValidationError } from './validation';

export const EMPTY_SUMMARY: EventSummary = {
  lastSaleNumber: 0,
  lastCartId: null,
  saleCount: 0,
  revenueMinor: 0,
  earningsBySellerId: {},
};

function accumulateEarnings(earnings: AmountsBySellerId, sales: Sale[], sign: 1 | -1): void {
  for (const sale of sales) {
    for (const { sellerId, lineTotalMinor } of sale.lines) {
      earnings[sellerId] = (earnings[sellerId] ?? 0) + sign * lineTotalMinor;
    }
  }
}

export function sumEarningsBySeller(sales: Sale[]): AmountsBySellerId {
  const earnings: AmountsBySellerId = {};
  accumulateEarnings(earnings, sales, 1);
  return earnings;
}

/** A new sale has only `added`, a deletion only `removed`, and an edit has both. */
export interface SaleChange {
  removed: Sale | null;
  added: Sale | null;
}

export function applyChangeToEarnings(
  earnings: AmountsBySellerId,
  { removed, added }: SaleChange,
): AmountsBySellerId {
  const updatedEarnings = { ...earnings };
  accumulateEarnings(updatedEarnings, removed ? [removed] : [], -1);
  accumulateEarnings(updatedEarnings, added ? [added] : [], 1);
  return updatedEarnings;
}

/** Returns the change in revenue: positive is cash to collect, negative is cash to give back. */
export function calculateTotalDifference({ removed, added }: SaleChange): number {
  return (added?.totalMinor ?? 0) - (removed?.totalMinor ?? 0);
}

export function applyChangeToSummary(summary: EventSummary, change: SaleChange): EventSummary {
  const { removed, added } = change;
  const revenueMinor = summary.revenueMinor + calculateTotalDifference(change);
  if (!Number.isSafeInteger(revenueMinor)) {
    throw new ValidationError({ code: 'revenueTooLarge' });
  }
  const newSale = removed ? null : added;
  return {
    lastSaleNumber: newSale?.number ?? summary.lastSaleNumber,
    lastCartId: newSale?.id ?? summary.lastCartId,
    saleCount: summary.saleCount + (added ? 1 : 0) - (removed ? 1 : 0),
    revenueMinor,
    earningsBySellerId: applyChangeToEarnings(summary.earningsBySellerId, change),
  };
}
