import { MAX_DESCRIPTION_LENGTH, MAX_QUANTITY } from './limits';
import { sumBy, validatePrice } from './money';
import { validateTextLength } from './text';
import type { LineValues } from './types';
import { isIntegerInRange, type ValidationIssue } from './validation';

export function calculateLineTotal(line: LineValues): number {
  return line.unitPriceMinor * line.quantity;
}

export function calculateSubtotal(lines: LineValues[]): number {
  return sumBy(lines, calculateLineTotal);
}

export function areLinesEqual(lines: LineValues[], otherLines: LineValues[]): boolean {
  return JSON.stringify(lines) === JSON.stringify(otherLines);
}

export function countItems(lines: LineValues[]): number {
  return sumBy(lines, line => line.quantity);
}

/** Returns the distinct sellers of `lines`, in order of their first line. */
export function getLineSellerIds(lines: LineValues[]): string[] {
  return [...new Set(lines.map(line => line.sellerId))];
}

export interface SellerAmount {
  sellerId: string;
  amountMinor: number;
}

/** Returns each seller's total of `lines`, in order of their first line. */
export function sumLinesBySeller(lines: LineValues[]): SellerAmount[] {
  return getLineSellerIds(lines).map(sellerId => ({
    sellerId,
    amountMinor: calculateSubtotal(lines.filter(line => line.sellerId === sellerId)),
  }));
}

export function validateQuantity(quantity: number): ValidationIssue | null {
  return isIntegerInRange(quantity, 1, MAX_QUANTITY)
    ? null
    : { code: 'quantityOutOfRange', limit: MAX_QUANTITY };
}

export function validateDescription(description: string): ValidationIssue | null {
  return validateTextLength(description, MAX_DESCRIPTION_LENGTH);
}

export function validateLine(line: LineValues): ValidationIssue | null {
  return (
    validateDescription(line.description) ??
    validatePrice(line.unitPriceMinor) ??
    validateQuantity(line.quantity)
  );
}
