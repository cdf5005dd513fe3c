import { calculateCartTotal, createCart } from './cart';
import { getPricedLines } from './discount';
import { calculateLineTotal } from './lines';
import { validateAmount } from './money';
import type { Cart, QuickItem, Sale, Timestamp } from './types';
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
export function createSaleDraft(sale: Sale, currency: string, quickItems: QuickItem[] = []): Cart {
  return {
    ...createCart(sale.id, currency, sale.lines[0]?.sellerId ?? null),
    lines: sale.lines.map(({ id, description, unitPriceMinor, quantity, sellerId }) => ({
      id,
      description,
      unitPriceMinor,
      quantity,
      sellerId,
      // A sale does not store its quick items; the label links a line to its tile again.
      quickItemId: quickItems.find(item => item.label === description)?.id ?? null,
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
