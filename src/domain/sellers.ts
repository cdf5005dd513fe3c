import { MAX_SELLER_NAME_LENGTH, MAX_SELLERS } from './limits';
import { cleanText, isNumericName, stripLeadingZeros, toComparisonKey, validateName } from './text';
import type { Cart, Payout, Sale, Seller, SellersById } from './types';
import type { ValidationIssue } from './validation';

export type SellerValues = Pick<Seller, 'name' | 'color' | 'hidden' | 'commissionBasisPoints'>;

const MAX_BADGE_DIGITS = 4;

/** Returns the key under which seller names are unique: `Zoë` equals ` zoë `, `007` equals `7`. */
export function toSellerNameKey(name: string): string {
  return stripLeadingZeros(toComparisonKey(name));
}

/** Returns the text of a seller's dot: the number, or the initials of the first two words. */
export function getSellerBadgeText(name: string): string {
  if (isNumericName(name)) {
    return stripLeadingZeros(name).slice(-MAX_BADGE_DIGITS);
  }
  const words = name.match(/[\p{L}\p{N}][^\s]*/gu) ?? [name];
  return words
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function getSeller(sellersById: SellersById, sellerId: string): Seller {
  const seller = sellersById.get(sellerId);
  if (!seller) {
    throw new RangeError(`sellerId ${sellerId} does not belong to the event`);
  }
  return seller;
}

/** Returns named sellers by `sortOrder`, followed by numbered sellers in numeric order. */
export function sortSellers(sellers: Seller[]): Seller[] {
  const named = sellers.filter(({ name }) => !isNumericName(name));
  const numbered = sellers.filter(({ name }) => isNumericName(name));
  return [
    ...named.sort((a, b) => a.sortOrder - b.sortOrder),
    ...numbered.sort((a, b) => Number(a.name) - Number(b.name)),
  ];
}

export function hasMostlyNumericNames(sellers: Seller[]): boolean {
  return sellers.filter(({ name }) => isNumericName(name)).length * 2 > sellers.length;
}

export function findSellerByName(sellers: Seller[], name: string): Seller | undefined {
  const nameKey = toSellerNameKey(name);
  return sellers.find(seller => toSellerNameKey(seller.name) === nameKey);
}

export function validateSellerName(name: string, otherSellers: Seller[]): ValidationIssue | null {
  const duplicate = findSellerByName(otherSellers, name);
  return duplicate
    ? { code: 'sellerNameTaken', name: duplicate.name }
    : validateName(name, MAX_SELLER_NAME_LENGTH);
}

export function validateSellerCount(sellerCount: number): ValidationIssue | null {
  return sellerCount > MAX_SELLERS ? { code: 'tooManySellers', limit: MAX_SELLERS } : null;
}

/** Checks that Checkout keeps a seller when `seller` is hidden or deleted. */
export function validateSellerHiding(seller: Seller, sellers: Seller[]): ValidationIssue | null {
  return sellers.some(other => other.id !== seller.id && !other.hidden)
    ? null
    : { code: 'lastVisibleSeller', name: seller.name };
}

interface SellerReferences {
  sellers: Seller[];
  sales: Sale[];
  payouts: Payout[];
  cart: Cart;
}

export function validateSellerDeletion(
  seller: Seller,
  { sellers, sales, payouts, cart }: SellerReferences,
): ValidationIssue | null {
  const { name } = seller;
  const belongsToSeller = ({ sellerId }: { sellerId: string }) => sellerId === seller.id;
  if (sales.some(sale => sale.lines.some(belongsToSeller))) {
    return { code: 'sellerHasSales', name };
  }
  if (payouts.some(belongsToSeller)) {
    return { code: 'sellerHasPayouts', name };
  }
  if (cart.lines.some(belongsToSeller)) {
    return { code: 'sellerInCart', name };
  }
  return validateSellerHiding(seller, sellers);
}

/** Returns `sellers` with one more seller at the end of the sort order. */
export function appendSeller(
  sellers: Seller[],
  seller: Pick<Seller, 'id' | 'eventId' | 'name' | 'color'> & Partial<SellerValues>,
): Seller[] {
  const sortOrder = (sellers.at(-1)?.sortOrder ?? -1) + 1;
  return [
    ...sellers,
    {
      hidden: false,
      commissionBasisPoints: null,
      ...seller,
      name: cleanText(seller.name),
      sortOrder,
    },
  ];
}
