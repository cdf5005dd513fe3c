import { FORMAT_VERSION, keys } from '../../src/services/storage/keys';
import type { EventBuilder } from './EventBuilder';

/** Returns the keys and values that the app stores for the events of `builders`. */
export function serializeEvents(builders: EventBuilder[]): Map<string, string> {
  const values = new Map([[keys.formatVersion, String(FORMAT_VERSION)]]);
  const setRecord = (key: string, record: unknown) => values.set(key, JSON.stringify(record));
  builders.forEach((builder, eventIndex) => {
    const { id } = builder.event;
    setRecord(keys.event(eventIndex + 1), builder.event);
    setRecord(keys.summary(id), builder.calculateSummary());
    setRecord(keys.sellers(id), builder.sellers);
    setRecord(keys.quickItems(id), builder.quickItems);
    setRecord(keys.cashCounts(id), builder.cashCounts);
    builder.sales.forEach(sale => setRecord(keys.sale(id, sale.number), sale));
    builder.payouts.forEach((payout, index) => setRecord(keys.payout(id, index + 1), payout));
  });
  return values;
}
