import { MAX_CART_LINES } from './limits';
import { areLinesEqual, calculateSubtotal, validateLine } from './lines';
import { cleanText } from './text';
import type { Cart, CartLine, LineValues } from './types';
import { throwIfInvalid, ValidationError } from './validation';

export function createCart(id: string, currency: string, activeSellerId: string | null): Cart {
  return { id, currency, activeSellerId, discountedTotalMinor: null, lines: [] };
}

export function calculateCartTotal(cart: Cart): number {
  return cart.discountedTotalMinor ?? calculateSubtotal(cart.lines);
}

/** A discount is agreed for specific lines, so every change to the lines removes it. */
function replaceLines(cart: Cart, lines: CartLine[]): Cart {
  if (lines.length > MAX_CART_LINES) {
    throw new ValidationError({ code: 'cartFull', limit: MAX_CART_LINES });
  }
  return { ...cart, lines, discountedTotalMinor: null };
}

function normalizeLine(line: CartLine): CartLine {
  throwIfInvalid(validateLine(line));
  return { ...line, description: cleanText(line.description) };
}

/** Appends `line`, or adds its quantity to the line with the same quick item, seller and price. */
export function addLine(cart: Cart, line: CartLine): Cart {
  const matchingLine = cart.lines.find(
    ({ quickItemId, sellerId, unitPriceMinor }) =>
      quickItemId !== null &&
      quickItemId === line.quickItemId &&
      sellerId === line.sellerId &&
      unitPriceMinor === line.unitPriceMinor,
  );
  return matchingLine
    ? updateLine(cart, matchingLine.id, { quantity: matchingLine.quantity + line.quantity })
    : replaceLines(cart, [...cart.lines, normalizeLine(line)]);
}

/** Returns `cart` itself, with its discount, when `changes` alter nothing. */
export function updateLine(cart: Cart, lineId: string, changes: Partial<LineValues>): Cart {
  const line = cart.lines.find(({ id }) => id === lineId);
  if (!line) {
    return cart;
  }
  const updatedLine = normalizeLine({ ...line, ...changes });
  if (areLinesEqual([updatedLine], [line])) {
    return cart;
  }
  return replaceLines(
    cart,
    cart.lines.map(other => (other === line ? updatedLine : other)),
  );
}

export function removeLines(cart: Cart, lineIds: string[]): Cart {
  const remainingLines = cart.lines.filter(line => !lineIds.includes(line.id));
  return remainingLines.length === cart.lines.length ? cart : replaceLines(cart, remainingLines);
}

/** Gives `cart` the discount of `previousCart` if it has the same lines again. */
export function restoreDiscount(cart: Cart, previousCart: Cart): Cart {
  return areLinesEqual(cart.lines, previousCart.lines)
    ? { ...cart, discountedTotalMinor: previousCart.discountedTotalMinor }
    : cart;
}

/**
 * Undoes the removal of `lineIds` from `previousCart`, keeping later changes to `cart`. The discount
 * returns when the result has the previous lines. A cart with another ID is returned unchanged.
 */
export function restoreLines(cart: Cart, previousCart: Cart, lineIds: string[]): Cart {
  if (cart.id !== previousCart.id) {
    return cart;
  }
  const lines = [...cart.lines];
  previousCart.lines.forEach((line, index) => {
    if (lineIds.includes(line.id) && !lines.some(({ id }) => id === line.id)) {
      lines.splice(index, 0, line);
    }
  });
  return restoreDiscount(replaceLines(cart, lines), previousCart);
}
