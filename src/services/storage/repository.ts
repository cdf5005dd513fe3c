import type { ZodType } from 'zod';
import type {
  CashCount,
  EventSummary,
  Payout,
  QuickItem,
  Sale,
  SalesEvent,
  Seller,
} from '../../domain/types';
import { splitIntoBatches, type Database } from './database';
import { keys } from './keys';
import { readSales, rebuildSummary, type LoadedSales } from './saleRecords';
import {
  cashCountsSchema,
  createTombstone,
  eventSchema,
  isTombstone,
  parseJson,
  payoutSchema,
  quickItemsSchema,
  sellersSchema,
  summarySchema,
} from './schemas';
import { getSequenceKeys, readSequence } from './sequences';

/** The part of an event that is read at launch. */
export interface EventOverview {
  event: SalesEvent;
  sellers: Seller[];
  summary: EventSummary;
}

export interface Catalog {
  overviews: EventOverview[];
  unreadableEventCount: number;
  /** Deleted events whose keys have not been removed yet. */
  unpurgedEventIds: string[];
}

/** The part of an event, sales aside, that is read when it opens. */
export interface EventDetails {
  quickItems: QuickItem[];
  cashCounts: CashCount[];
  payouts: Payout[];
  unreadablePayoutCount: number;
  hasUnreadableList: boolean;
}

/** Maps records to storage keys. Each save or delete method is one atomic write. */
export class Repository {
  /** The IDs in each key sequence, in number order, with `null` for an unreadable record. */
  private eventIds: (string | null)[] = [];
  private readonly payoutIdsByEventId = new Map<string, (string | null)[]>();

  constructor(private readonly database: Database) {}

  async loadCatalog(): Promise<Catalog> {
    const catalog: Catalog = { overviews: [], unreadableEventCount: 0, unpurgedEventIds: [] };
    const eventIds: (string | null)[] = [];
    for (const record of (await readSequence(this.database, keys.event)).map(parseJson)) {
      if (isTombstone(record)) {
        eventIds.push(record.id);
        if (!record.purged) {
          catalog.unpurgedEventIds.push(record.id);
        }
        continue;
      }
      const overview = await this.loadOverview(record);
      eventIds.push(overview?.event.id ?? null);
      if (overview) {
        catalog.overviews.push(overview);
      } else {
        catalog.unreadableEventCount += 1;
      }
    }
    this.eventIds = eventIds;
    return catalog;
  }

  async loadDetails({ event, sellers }: EventOverview): Promise<EventDetails> {
    const quickItems = await this.loadList(keys.quickItems(event.id), quickItemsSchema);
    const cashCounts = await this.loadList(keys.cashCounts(event.id), cashCountsSchema);
    const records = (
      await readSequence(this.database, payoutNumber => keys.payout(event.id, payoutNumber))
    ).map(parseJson);
    const sellerIds = new Set(sellers.map(seller => seller.id));
    const payoutsByIndex = records.map(record => {
      const payout = payoutSchema.safeParse(record).data;
      return payout && sellerIds.has(payout.sellerId) ? payout : null;
    });
    this.payoutIdsByEventId.set(
      event.id,
      payoutsByIndex.map(payout => payout?.id ?? null),
    );
    const payouts = payoutsByIndex.filter(payout => payout !== null);
    return {
      quickItems: quickItems ?? [],
      cashCounts: cashCounts ?? [],
      payouts,
      unreadablePayoutCount: records.length - payouts.length - records.filter(isTombstone).length,
      hasUnreadableList: quickItems === null || cashCounts === null,
    };
  }

  loadSales({ event, sellers, summary }: EventOverview): Promise<LoadedSales> {
    return readSales(this.database, event.id, sellers, summary.lastSaleNumber);
  }

  async createEvent({ event, sellers, summary }: EventOverview): Promise<void> {
    await this.database.write({
      [keys.event(this.eventIds.length + 1)]: event,
      [keys.sellers(event.id)]: sellers,
      [keys.summary(event.id)]: summary,
    });
    this.eventIds.push(event.id);
  }

  saveEvent(event: SalesEvent): Promise<void> {
    return this.database.write({ [this.getEventKey(event.id)]: event });
  }

  /** Saves `event` with its repriced `quickItems`, and clears its cash counts and payouts. */
  saveCurrencyChange(event: SalesEvent, quickItems: QuickItem[], payouts: Payout[]): Promise<void> {
    return this.database.write({
      [this.getEventKey(event.id)]: event,
      [keys.quickItems(event.id)]: quickItems,
      [keys.cashCounts(event.id)]: [],
      ...Object.fromEntries(
        payouts.map(payout => [this.getPayoutKey(payout), createTombstone(payout.id)]),
      ),
    });
  }

  deleteEvent(eventId: string): Promise<void> {
    return this.database.write({ [this.getEventKey(eventId)]: createTombstone(eventId) });
  }

  /**
   * Removes a deleted event's keys, highest number first, so an interruption leaves no gap. Call it
   * outside the queue: each storage call is its own task, so a large event delays no sale.
   */
  async purgeEvent(eventId: string): Promise<void> {
    const { database } = this;
    const read = (batch: string[]) => database.enqueue(() => database.read(batch));
    const remove = (batch: string[]) => database.enqueue(() => database.remove(batch));

    for (const getRecordKey of [keys.sale, keys.payout]) {
      const getKey = (recordNumber: number) => getRecordKey(eventId, recordNumber);
      const { length } = await readSequence({ read }, getKey);
      for (const batch of splitIntoBatches(getSequenceKeys(getKey, length).reverse())) {
        await remove(batch);
      }
    }
    await remove(
      [keys.summary, keys.sellers, keys.quickItems, keys.cashCounts].map(getKey => getKey(eventId)),
    );
    const tombstone = { ...createTombstone(eventId), purged: true };
    await database.enqueue(() => database.write({ [this.getEventKey(eventId)]: tombstone }));
  }

  saveSellers(eventId: string, sellers: Seller[]): Promise<void> {
    return this.database.write({ [keys.sellers(eventId)]: sellers });
  }

  saveQuickItems(eventId: string, quickItems: QuickItem[]): Promise<void> {
    return this.database.write({ [keys.quickItems(eventId)]: quickItems });
  }

  saveCashCounts(eventId: string, cashCounts: CashCount[]): Promise<void> {
    return this.database.write({ [keys.cashCounts(eventId)]: cashCounts });
  }

  saveSale(sale: Sale, summary: EventSummary): Promise<void> {
    return this.database.write({
      [keys.sale(sale.eventId, sale.number)]: sale,
      [keys.summary(sale.eventId)]: summary,
    });
  }

  deleteSale(sale: Sale, summary: EventSummary): Promise<void> {
    return this.database.write({
      [keys.sale(sale.eventId, sale.number)]: createTombstone(sale.id),
      [keys.summary(sale.eventId)]: summary,
    });
  }

  async createPayout(payout: Payout): Promise<void> {
    const payoutIds = this.getPayoutIds(payout.eventId);
    await this.database.write({ [keys.payout(payout.eventId, payoutIds.length + 1)]: payout });
    payoutIds.push(payout.id);
  }

  deletePayout(payout: Payout): Promise<void> {
    return this.database.write({ [this.getPayoutKey(payout)]: createTombstone(payout.id) });
  }

  /** Returns `null` when the event or its sellers cannot be parsed. */
  private async loadOverview(record: unknown): Promise<EventOverview | null> {
    const event = eventSchema.safeParse(record).data;
    if (!event) {
      return null;
    }
    const [sellersRecord, summaryRecord] = (
      await this.database.read([keys.sellers(event.id), keys.summary(event.id)])
    ).map(parseJson);
    const sellers = sellersSchema.safeParse(sellersRecord).data;
    if (!sellers) {
      return null;
    }
    const summary =
      summarySchema.safeParse(summaryRecord).data ??
      (await rebuildSummary(this.database, event.id, sellers));
    return { event, sellers, summary };
  }

  /** Returns `null`, and protects the key, when its value cannot be parsed. */
  private async loadList<T>(key: string, schema: ZodType<T[]>): Promise<T[] | null> {
    const [value = null] = await this.database.read([key]);
    const list = value === null ? [] : schema.safeParse(parseJson(value)).data;
    if (!list) {
      this.database.protect(key);
    }
    return list ?? null;
  }

  private getEventKey(eventId: string): string {
    return keys.event(getRecordNumber(this.eventIds, eventId));
  }

  private getPayoutKey({ id, eventId }: Payout): string {
    return keys.payout(eventId, getRecordNumber(this.getPayoutIds(eventId), id));
  }

  private getPayoutIds(eventId: string): (string | null)[] {
    const payoutIds = this.payoutIdsByEventId.get(eventId);
    if (!payoutIds) {
      throw new Error(`The payouts of eventId ${eventId} have not been loaded`);
    }
    return payoutIds;
  }
}

/** Searches from the end, because a deleted payout's ID can be recorded again under a later key. */
function getRecordNumber(ids: (string | null)[], id: string): number {
  const index = ids.lastIndexOf(id);
  if (index === -1) {
    throw new RangeError(`No stored record has id ${id}`);
  }
  return index + 1;
}
