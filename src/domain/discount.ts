import { MAX_CART_LINES } from './limits';
import { calculateLineTotal, calculateSubtotal, sumLinesBySeller } from './lines';
import { allocateProportionally } from './money';
import type { Cart, LineValues } from './types';
import { isIntegerInRange, throwIfInvalid, type ValidationIssue } from './validation';

export interface SellerShare {
  sellerId: string;
  subtotalMinor: number;
  shareMinor: number;
}

/** Allocates `discountedTotalMinor` to the sellers of `lines` in proportion to their subtotals. */
export function allocateToSellers(
  lines: LineValues[],
  discountedTotalMinor: number,
): SellerShare[] {
  const subtotals = sumLinesBySeller(lines);
  const shares = allocateProportionally(
    discountedTotalMinor,
    subtotals.map(({ amountMinor }) => amountMinor),
  );
  return subtotals.map(({ sellerId, amountMinor }, index) => ({
    sellerId,
    subtotalMinor: amountMinor,
    shareMinor: shares[index] ?? 0,
  }));
}

/** Returns one line with total `shareMinor`, or two when the share does not divide by quantity. */
function repriceLine(line: LineValues, shareMinor: number): LineValues[] {
  const remainder = shareMinor % line.quantity;
  const unitPriceMinor = (shareMinor - remainder) / line.quantity;
  return [
    { ...line, unitPriceMinor: unitPriceMinor + 1, quantity: remainder },
    { ...line, unitPriceMinor, quantity: line.quantity - remainder },
  ].filter(({ quantity }) => quantity > 0);
}

function repriceLines(lines: LineValues[], discountedTotalMinor: number): LineValues[] {
  const sharesByLine = new Map<LineValues, number>();
  for (const { sellerId, shareMinor } of allocateToSellers(lines, discountedTotalMinor)) {
    const sellerLines = lines.filter(line => line.sellerId === sellerId);
    const shares = allocateProportionally(shareMinor, sellerLines.map(calculateLineTotal));
    sellerLines.forEach((line, index) => sharesByLine.set(line, shares[index] ?? 0));
  }
  return lines.flatMap(line => repriceLine(line, sharesByLine.get(line) ?? 0));
}

/** Returns the lines as they are sold: with discounted unit prices when `cart` has a discount. */
export function getPricedLines(cart: Cart): LineValues[] {
  return cart.discountedTotalMinor === null
    ? cart.lines
    : repriceLines(cart.lines, cart.discountedTotalMinor);
}

export function validateDiscount(
  lines: LineValues[],
  discountedTotalMinor: number,
): ValidationIssue | null {
  const subtotalMinor = calculateSubtotal(lines);
  if (!isIntegerInRange(discountedTotalMinor, 0, subtotalMinor)) {
    return { code: 'discountAboveSubtotal', limitMinor: subtotalMinor };
  }
  return repriceLines(lines, discountedTotalMinor).length > MAX_CART_LINES
    ? { code: 'discountTooManyLines', limit: MAX_CART_LINES }
    : null;
}

export function removeCartDiscount(cart: Cart): Cart {
  return { ...cart, discountedTotalMinor: null };
}

/** Sets one price for the whole cart. A price equal to the subtotal is no discount. */
export function applyCartDiscount(cart: Cart, discountedTotalMinor: number): Cart {
  throwIfInvalid(validateDiscount(cart.lines, discountedTotalMinor));
  return discountedTotalMinor === calculateSubtotal(cart.lines)
    ? removeCartDiscount(cart)
    : { ...cart, discountedTotalMinor };
}
