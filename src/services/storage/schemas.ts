import * as z from 'zod';
import { MAX_BASIS_POINTS } from '../../domain/commission';
import { isCurrencyCode } from '../../domain/currency';
import { MAX_PRICE_MINOR, MAX_QUANTITY } from '../../domain/limits';
import { APPEARANCES, LANGUAGES, type Sale, type SaleLine } from '../../domain/types';

const amount = z.int().nonnegative();
const price = amount.max(MAX_PRICE_MINOR);
const basisPoints = z.int().min(0).max(MAX_BASIS_POINTS);
const currency = z.string().refine(isCurrencyCode);

export const eventSchema = z.object({
  id: z.string(),
  name: z.string(),
  startDate: z.iso.date(),
  endDate: z.iso.date().nullable(),
  currency,
  commissionBasisPoints: basisPoints,
  archived: z.boolean(),
  createdAt: z.iso.datetime(),
});

export const summarySchema = z.object({
  lastSaleNumber: z.int().nonnegative(),
  lastCartId: z.string().nullable(),
  saleCount: z.int().nonnegative(),
  revenueMinor: amount,
  earningsBySellerId: z.record(z.string(), amount),
});

export const sellersSchema = z
  .array(
    z.object({
      id: z.string(),
      eventId: z.string(),
      name: z.string(),
      color: z.string(),
      hidden: z.boolean(),
      sortOrder: z.int(),
      commissionBasisPoints: basisPoints.nullable(),
    }),
  )
  .refine(sellers => sellers.some(seller => !seller.hidden));

export const quickItemsSchema = z.array(
  z.object({
    id: z.string(),
    eventId: z.string(),
    label: z.string(),
    priceMinor: price,
    defaultSellerId: z.string().nullable(),
    sortOrder: z.int(),
  }),
);

export const cashCountsSchema = z.array(
  z.object({
    eventId: z.string(),
    date: z.iso.date(),
    openingFloatMinor: amount,
    countedCashMinor: amount.nullable(),
  }),
);

export const payoutSchema = z.object({
  id: z.string(),
  eventId: z.string(),
  sellerId: z.string(),
  amountMinor: z.int(),
  createdAt: z.iso.datetime(),
});

export const cartsSchema = z.object({
  byEventId: z.record(
    z.string(),
    z.object({
      id: z.string(),
      currency,
      activeSellerId: z.string().nullable(),
      discountedTotalMinor: amount.nullable(),
      lines: z.array(
        z.object({
          id: z.string(),
          description: z.string(),
          unitPriceMinor: price,
          quantity: z.int().min(1).max(MAX_QUANTITY),
          sellerId: z.string(),
          quickItemId: z.string().nullable(),
        }),
      ),
    }),
  ),
});

export const settingsSchema = z.object({
  language: z.enum(['system', ...LANGUAGES]),
  appearance: z.enum(APPEARANCES),
  haptics: z.boolean(),
  lastEventId: z.string().nullable(),
});

/** Replaces a deleted event, sale or payout. `purged` marks an event whose other keys are gone. */
export interface Tombstone {
  id: string;
  deleted: true;
  purged?: true;
}

export function createTombstone(id: string): Tombstone {
  return { id, deleted: true };
}

/** Returns the parsed `value`, or `undefined` when it is missing or not JSON. */
export function parseJson(value: string | null | undefined): unknown {
  try {
    return JSON.parse(value ?? '');
  } catch {
    return undefined;
  }
}

type Unchecked<T> = Partial<Record<keyof T, unknown>> | null | undefined;

export function isTombstone(value: unknown): value is Tombstone {
  const tombstone = value as Unchecked<Tombstone>;
  return tombstone?.deleted === true && typeof tombstone.id === 'string';
}

const TIMESTAMP_PATTERN =
  /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

function isTimestamp(value: unknown): boolean {
  return typeof value === 'string' && TIMESTAMP_PATTERN.test(value);
}

function isAmount(value: unknown): boolean {
  return Number.isSafeInteger(value) && (value as number) >= 0;
}

function isSaleLine(line: Unchecked<SaleLine>, sellerIds: ReadonlySet<unknown>): boolean {
  return (
    typeof line?.id === 'string' &&
    typeof line.description === 'string' &&
    isAmount(line.unitPriceMinor) &&
    isAmount(line.quantity) &&
    isAmount(line.lineTotalMinor) &&
    sellerIds.has(line.sellerId)
  );
}

/** A plain type guard, because a zod schema takes over ten times as long as `JSON.parse`. */
export function isSale(
  value: unknown,
  saleNumber: number,
  sellerIds: ReadonlySet<string>,
): value is Sale {
  const sale = value as Unchecked<Sale>;
  return (
    typeof sale?.id === 'string' &&
    typeof sale.eventId === 'string' &&
    sale.number === saleNumber &&
    isTimestamp(sale.createdAt) &&
    (sale.editedAt === null || isTimestamp(sale.editedAt)) &&
    isAmount(sale.totalMinor) &&
    isAmount(sale.cashReceivedMinor) &&
    isAmount(sale.changeMinor) &&
    Array.isArray(sale.lines) &&
    sale.lines.every(line => isSaleLine(line, sellerIds))
  );
}
