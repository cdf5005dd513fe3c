import { calculateCartTotal, createCart } from './cart';
import { getPricedLines } from './discount';
import { calculateLineTotal } from './lines';
import { validateAmount } from './money';
import type { Cart, Sale, Timestamp } from './types';
import { throwIfInvalid, type ValidationIssue } from './validation';

export function validatePayment(cart: Cart, cashReceivedMinor: number): ValidationIssue | null {
  if (cart.lines.length === 0) {
    return { code: 'cartEmpty' };
  }
  return cashReceivedMinor < calculateCartTotal(cart)
    ? { code: 'notEnoughCash' }
    : validateAmount(cashReceivedMinor);
}

type SaleMetadata = Pick<Sale, 'eventId' | 'number' | 'createdAt' | 'editedAt'>;

export function createSale(cart: Cart, cashReceivedMinor: number, metadata: SaleMetadata): Sale {
  throwIfInvalid(validatePayment(cart, cashReceivedMinor));
  const totalMinor = calculateCartTotal(cart);
  return {
    id: cart.id,
    eventId: metadata.eventId,
    number: metadata.number,
    createdAt: metadata.createdAt,
    editedAt: metadata.editedAt,
    totalMinor,
    cashReceivedMinor,
    changeMinor: cashReceivedMinor - totalMinor,
    lines: getPricedLines(cart).map((line, index) => ({
      id: `${cart.id}.${index + 1}`,
      saleId: cart.id,
      description: line.description,
      unitPriceMinor: line.unitPriceMinor,
      quantity: line.quantity,
      lineTotalMinor: calculateLineTotal(line),
      sellerId: line.sellerId,
    })),
  };
}

/** Returns a cart with the ID and lines of `sale`, so that editing follows the checkout rules. */
export function createSaleDraft(sale: Sale, currency: string): Cart {
  return {
    ...createCart(sale.id, currency, sale.lines[0]?.sellerId ?? null),
    lines: sale.lines.map(({ id, description, unitPriceMinor, quantity, sellerId }) => ({
      id,
      description,
      unitPriceMinor,
      quantity,
      sellerId,
      quickItemId: null,
    })),
  };
}

export function applySaleDraft(
  sale: Sale,
  draft: Cart,
  cashReceivedMinor: number,
  editedAt: Timestamp,
): Sale {
  return createSale(draft, cashReceivedMinor, { ...sale, editedAt });
}
