import { applyChangeToSummary, EMPTY_SUMMARY } from '../../src/domain/summary';
import { buildSale } from './builders';

/** Writes `saleCount` sales of 100 minor units for the open event of `app` directly to storage. */
export function storeSales(app, saleCount) {
  const { eventId, storage } = app;
  const lines = [{ unitPriceMinor: 100, sellerId: app.getSellerId('Me') }];
  let summary = EMPTY_SUMMARY;
  for (let number = 1; number <= saleCount; number += 1) {
    const sale = { ...buildSale(lines, { number }), eventId };
    storage.values.set(`sale:${eventId}:${number}`, JSON.stringify(sale));
    summary = applyChangeToSummary(summary, { removed: null, added: sale });
  }
  storage.values.set(`summary:${eventId}`, JSON.stringify(summary));
}
