import { calculateCommission, getCommissionBasisPoints } from './commission';
import { MAX_PRICE_MINOR } from './limits';
import { validateAmount } from './money';
import type { AmountsBySellerId, Payout, SalesEvent, Seller } from './types';
import type { ValidationIssue } from './validation';

/** Everything that determines the sellers' balances. */
export interface Ledger {
  event: SalesEvent;
  sellers: Seller[];
  earningsBySellerId: AmountsBySellerId;
  payouts: Payout[];
}

export interface SellerBalance {
  seller: Seller;
  earningsMinor: number;
  commissionBasisPoints: number;
  commissionMinor: number;
  /** Payouts less money returned. */
  paidMinor: number;
  /** Negative when the seller is overpaid. */
  balanceDueMinor: number;
}

export function calculateSellerBalance(ledger: Ledger, seller: Seller): SellerBalance {
  return createBalance(ledger, seller, sumPayoutsBySeller(ledger.payouts));
}

export function calculateSellerBalances(ledger: Ledger): SellerBalance[] {
  const paidBySellerId = sumPayoutsBySeller(ledger.payouts);
  return ledger.sellers.map(seller => createBalance(ledger, seller, paidBySellerId));
}

function sumPayoutsBySeller(payouts: Payout[]): AmountsBySellerId {
  const paidBySellerId: AmountsBySellerId = {};
  for (const { sellerId, amountMinor } of payouts) {
    paidBySellerId[sellerId] = (paidBySellerId[sellerId] ?? 0) + amountMinor;
  }
  return paidBySellerId;
}

function createBalance(
  ledger: Ledger,
  seller: Seller,
  paidBySellerId: AmountsBySellerId,
): SellerBalance {
  const earningsMinor = ledger.earningsBySellerId[seller.id] ?? 0;
  const commissionBasisPoints = getCommissionBasisPoints(ledger.event, seller);
  const commissionMinor = calculateCommission(earningsMinor, commissionBasisPoints);
  const paidMinor = paidBySellerId[seller.id] ?? 0;
  return {
    seller,
    earningsMinor,
    commissionBasisPoints,
    commissionMinor,
    paidMinor,
    balanceDueMinor: earningsMinor - commissionMinor - paidMinor,
  };
}

export type BalanceStatus = 'owed' | 'overpaid' | 'paid' | 'nothingOwed';

export function getBalanceStatus({ balanceDueMinor, paidMinor }: SellerBalance): BalanceStatus {
  if (balanceDueMinor !== 0) {
    return balanceDueMinor > 0 ? 'owed' : 'overpaid';
  }
  return paidMinor > 0 ? 'paid' : 'nothingOwed';
}

/** Returns the new balances of the sellers who have been paid and whose balance `changes` alter. */
export function findChangedPaidBalances(ledger: Ledger, changes: Partial<Ledger>): SellerBalance[] {
  const previousBalances = new Map(
    calculateSellerBalances(ledger).map(balance => [balance.seller.id, balance.balanceDueMinor]),
  );
  return calculateSellerBalances({ ...ledger, ...changes }).filter(
    ({ seller, paidMinor, balanceDueMinor }) =>
      paidMinor !== 0 && balanceDueMinor !== previousBalances.get(seller.id),
  );
}

/** Returns the largest amount that can be paid out or returned at `balanceDueMinor`. */
export function getPayoutLimit(balanceDueMinor: number): number {
  return Math.max(Math.abs(balanceDueMinor), MAX_PRICE_MINOR);
}

export function validatePayout(
  amountMinor: number,
  balanceDueMinor: number,
): ValidationIssue | null {
  return amountMinor === 0
    ? { code: 'payoutZero' }
    : validateAmount(Math.abs(amountMinor), getPayoutLimit(balanceDueMinor));
}

/** Money returned, a negative `amountMinor`, cannot exceed what the seller has been paid. */
export function validateReturn(amountMinor: number, paidMinor: number): ValidationIssue | null {
  return amountMinor < 0 && -amountMinor > paidMinor
    ? { code: 'returnAbovePaid', limitMinor: paidMinor }
    : null;
}
