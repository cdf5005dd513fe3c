import { getCurrencyDecimals } from './currency';
import { MAX_LABEL_LENGTH, MAX_PRICE_MINOR, MAX_QUICK_ITEMS } from './limits';
import { scaleHalfUp } from './money';
import { validateName } from './text';
import type { QuickItem, Seller, SellersById } from './types';
import type { ValidationIssue } from './validation';

export type QuickItemValues = Pick<QuickItem, 'label' | 'priceMinor' | 'defaultSellerId'>;

export function validateQuickItemLabel(label: string): ValidationIssue | null {
  return validateName(label, MAX_LABEL_LENGTH);
}

export function validateQuickItemCount(quickItemCount: number): ValidationIssue | null {
  return quickItemCount > MAX_QUICK_ITEMS
    ? { code: 'tooManyQuickItems', limit: MAX_QUICK_ITEMS }
    : null;
}

/** Returns the item's default seller, or `null` when it has none or they are hidden or deleted. */
export function getDefaultSeller(item: QuickItem, sellersById: SellersById): Seller | null {
  const seller = item.defaultSellerId === null ? undefined : sellersById.get(item.defaultSellerId);
  return seller && !seller.hidden ? seller : null;
}

/** Keeps the face value of `priceMinor` ($2.00 becomes ¥2), rounded and capped at the limit. */
export function convertFaceValue(
  priceMinor: number,
  fromCurrency: string,
  toCurrency: string,
): number {
  const convertedMinor = scaleHalfUp(
    priceMinor,
    10 ** getCurrencyDecimals(toCurrency),
    10 ** getCurrencyDecimals(fromCurrency),
  );
  return Math.min(convertedMinor, MAX_PRICE_MINOR);
}
