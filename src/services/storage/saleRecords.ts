import { sumSales } from '../../domain/dayTotals';
import { sumEarningsBySeller } from '../../domain/summary';
import type { EventSummary, Sale, Seller } from '../../domain/types';
import type { Database } from './database';
import { keys } from './keys';
import { isSale, isTombstone, parseJson } from './schemas';
import { getSequenceKeys, readSequence } from './sequences';

export interface LoadedSales {
  /** In number order. */
  sales: Sale[];
  unreadableSaleCount: number;
}

function parseSales(values: (string | null)[], sellers: Seller[]): LoadedSales {
  const sellerIds = new Set(sellers.map(seller => seller.id));
  const sales: Sale[] = [];
  let unreadableSaleCount = 0;
  values.forEach((value, index) => {
    const record = parseJson(value);
    if (isSale(record, index + 1, sellerIds)) {
      sales.push(record);
    } else if (!isTombstone(record)) {
      unreadableSaleCount += 1;
    }
  });
  return { sales, unreadableSaleCount };
}

export async function readSales(
  database: Database,
  eventId: string,
  sellers: Seller[],
  lastSaleNumber: number,
): Promise<LoadedSales> {
  const saleKeys = getSequenceKeys(saleNumber => keys.sale(eventId, saleNumber), lastSaleNumber);
  return parseSales(await database.read(saleKeys), sellers);
}

/** An unreadable sale counts as a sale without an amount, which keeps the currency locked. */
export async function rebuildSummary(
  database: Database,
  eventId: string,
  sellers: Seller[],
): Promise<EventSummary> {
  const values = await readSequence(database, saleNumber => keys.sale(eventId, saleNumber));
  const { sales, unreadableSaleCount } = parseSales(values, sellers);
  const lastRecord = parseJson(values.at(-1));
  return {
    lastSaleNumber: values.length,
    lastCartId: isTombstone(lastRecord) ? lastRecord.id : (sales.at(-1)?.id ?? null),
    saleCount: sales.length + unreadableSaleCount,
    revenueMinor: sumSales(sales).revenueMinor,
    earningsBySellerId: sumEarningsBySeller(sales),
  };
}
