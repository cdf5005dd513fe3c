import { addLine, calculateCartTotal, createCart } from '../../src/domain/cart';
import { sumSales } from '../../src/domain/dayTotals';
import { validateEvent, type EventValues } from '../../src/domain/events';
import { validatePrice } from '../../src/domain/money';
import { validateQuickItemLabel, type QuickItemValues } from '../../src/domain/quickItems';
import { applySaleDraft, createSale, createSaleDraft } from '../../src/domain/sale';
import { getLeastUsedColor } from '../../src/domain/sellerColors';
import { appendSeller, validateSellerName, type SellerValues } from '../../src/domain/sellers';
import { calculateSellerBalance, validatePayout } from '../../src/domain/settlement';
import { getCashSuggestions } from '../../src/domain/suggestions';
import { sumEarningsBySeller } from '../../src/domain/summary';
import type {
  CashCount,
  EventSummary,
  LineValues,
  Payout,
  QuickItem,
  Sale,
  SalesEvent,
  Seller,
} from '../../src/domain/types';
import { throwIfInvalid } from '../../src/domain/validation';
import type { Random } from './Random';
import { getTimestamp, type SalesDay } from './salesDay';

export interface SaleValues {
  lines: LineValues[];
  /** Defaults to the exact total or one of the cash suggestions. */
  cashReceivedMinor?: number;
  isEdited?: boolean;
}

type EventOptions = Pick<SalesEvent, 'name'> &
  Partial<Pick<SalesEvent, 'commissionBasisPoints' | 'archived'>>;

/** Builds the records of one event in US dollars, validated by the app's own rules. */
export class EventBuilder {
  readonly event: SalesEvent;
  sellers: Seller[] = [];
  readonly quickItems: QuickItem[] = [];
  readonly sales: Sale[] = [];
  readonly payouts: Payout[] = [];
  readonly cashCounts: CashCount[] = [];

  constructor(
    private readonly random: Random,
    { name, commissionBasisPoints = 0, archived = false }: EventOptions,
    firstDay: SalesDay,
    lastDay = firstDay,
  ) {
    const values: EventValues = {
      name,
      startDate: firstDay.date,
      endDate: lastDay.date === firstDay.date ? null : lastDay.date,
      currency: 'USD',
      commissionBasisPoints,
    };
    throwIfInvalid(validateEvent(values));
    const createdAt = getTimestamp(firstDay, 0);
    this.event = { id: random.generateId(), ...values, archived, createdAt };
  }

  /** Returns the ID of the new seller. */
  addSeller(name: string, values: Partial<SellerValues> = {}): string {
    throwIfInvalid(validateSellerName(name, this.sellers));
    const id = this.random.generateId();
    const color = getLeastUsedColor(this.sellers);
    this.sellers = appendSeller(this.sellers, {
      id,
      eventId: this.event.id,
      name,
      color,
      ...values,
    });
    return id;
  }

  addQuickItem(values: QuickItemValues): void {
    throwIfInvalid(validateQuickItemLabel(values.label) ?? validatePrice(values.priceMinor));
    this.quickItems.push({
      id: this.random.generateId(),
      eventId: this.event.id,
      ...values,
      sortOrder: this.quickItems.length,
    });
  }

  /** Adds `sales` in order, at irregular intervals across the opening hours of `day`. */
  addSales(day: SalesDay, sales: SaleValues[]): void {
    const { id: eventId, currency } = this.event;
    sales.forEach(({ lines, cashReceivedMinor, isEdited }, index) => {
      const cart = this.createFilledCart(lines);
      const totalMinor = calculateCartTotal(cart);
      const cashMinor =
        cashReceivedMinor ??
        this.random.pickItem([totalMinor, ...getCashSuggestions(totalMinor, currency).slice(0, 3)]);
      const sale = createSale(cart, cashMinor, {
        eventId,
        number: this.sales.length + 1,
        createdAt: getTimestamp(day, (index + this.random.getFraction()) / sales.length),
        editedAt: null,
      });
      this.sales.push(
        isEdited
          ? applySaleDraft(sale, createSaleDraft(sale, currency), cashMinor, getTimestamp(day, 1))
          : sale,
      );
    });
  }

  /** Pays each of `sellerIds` their balance plus `excessMinor`, at the closing time of `day`. */
  payBalances(day: SalesDay, sellerIds: string[], excessMinor = 0): void {
    const { event, sellers, payouts } = this;
    const ledger = { event, sellers, payouts, earningsBySellerId: sumEarningsBySeller(this.sales) };
    for (const seller of sellers.filter(({ id }) => sellerIds.includes(id))) {
      const { balanceDueMinor } = calculateSellerBalance(ledger, seller);
      const amountMinor = balanceDueMinor + excessMinor;
      if (amountMinor > 0) {
        throwIfInvalid(validatePayout(amountMinor, balanceDueMinor));
        payouts.push({
          id: this.random.generateId(),
          eventId: event.id,
          sellerId: seller.id,
          amountMinor,
          createdAt: getTimestamp(day, 1),
        });
      }
    }
  }

  addOpeningFloat({ date }: SalesDay, openingFloatMinor: number): void {
    const eventId = this.event.id;
    this.cashCounts.push({ eventId, date, openingFloatMinor, countedCashMinor: null });
  }

  calculateSummary(): EventSummary {
    return {
      lastSaleNumber: this.sales.length,
      lastCartId: this.sales.at(-1)?.id ?? null,
      ...sumSales(this.sales),
      earningsBySellerId: sumEarningsBySeller(this.sales),
    };
  }

  /** Lines of the same quick item, seller and price merge, as they do in Checkout. */
  private createFilledCart(lines: LineValues[]) {
    return lines.reduce(
      (cart, line, index) => {
        const quickItem = this.quickItems.find(({ label }) => label === line.description);
        return addLine(cart, { id: String(index), ...line, quickItemId: quickItem?.id ?? null });
      },
      createCart(this.random.generateId(), this.event.currency, null),
    );
  }
}
