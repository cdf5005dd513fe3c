/** A calendar date in the device's time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

/** A UTC instant in `Date.prototype.toISOString` format, so string order is time order. */
export type Timestamp = string;

/** A report period: one day, or `null` for all days. */
export type DayFilter = LocalDate | null;

export interface SalesEvent {
  id: string;
  name: string;
  startDate: LocalDate;
  endDate: LocalDate | null;
  /** ISO 4217 code. */
  currency: string;
  commissionBasisPoints: number;
  archived: boolean;
  createdAt: Timestamp;
}

export interface Seller {
  id: string;
  eventId: string;
  name: string;
  color: string;
  hidden: boolean;
  sortOrder: number;
  /** `null` uses the event's rate. */
  commissionBasisPoints: number | null;
}

export type SellersById = ReadonlyMap<string, Seller>;

export interface QuickItem {
  id: string;
  eventId: string;
  label: string;
  priceMinor: number;
  defaultSellerId: string | null;
  sortOrder: number;
}

/** The fields that cart lines and sale lines have in common. */
export interface LineValues {
  description: string;
  unitPriceMinor: number;
  quantity: number;
  sellerId: string;
}

export interface CartLine extends LineValues {
  id: string;
  quickItemId: string | null;
}

export interface Cart {
  /** Becomes the ID of the sale, so a cart is sold at most once. */
  id: string;
  currency: string;
  activeSellerId: string | null;
  discountedTotalMinor: number | null;
  lines: CartLine[];
}

export interface SaleLine extends LineValues {
  id: string;
  saleId: string;
  lineTotalMinor: number;
}

export interface Sale {
  id: string;
  eventId: string;
  number: number;
  createdAt: Timestamp;
  editedAt: Timestamp | null;
  totalMinor: number;
  cashReceivedMinor: number;
  changeMinor: number;
  lines: SaleLine[];
}

export interface Payout {
  id: string;
  eventId: string;
  sellerId: string;
  /** Negative for money that the seller returned. */
  amountMinor: number;
  createdAt: Timestamp;
}

export interface CashCount {
  eventId: string;
  date: LocalDate;
  openingFloatMinor: number;
  countedCashMinor: number | null;
}

/** Amounts in minor units by seller ID. A seller without an entry has 0. */
export type AmountsBySellerId = Record<string, number>;

/** The totals of an event's sales, stored so that launch reads no sale. */
export interface EventSummary {
  /** Never decreases, so the number of a deleted sale is not reused. */
  lastSaleNumber: number;
  lastCartId: string | null;
  saleCount: number;
  revenueMinor: number;
  earningsBySellerId: AmountsBySellerId;
}

export const LANGUAGES = ['en', 'es', 'fr', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export interface Settings {
  language: Language | 'system';
  appearance: (typeof APPEARANCES)[number];
  haptics: boolean;
  lastEventId: string | null;
}
