import { toDecimalString } from './money';
import { getSeller } from './sellers';
import { cacheByText, toSearchKey } from './text';
import type { Sale, SellersById } from './types';

export interface SaleSearchEntry {
  sale: Sale;
  /** Descriptions and seller names, one on each line, so that no match spans two of them. */
  text: string;
  number: string;
  total: string;
}

export function createSearchIndex(
  sales: Sale[],
  sellersById: SellersById,
  decimals: number,
): SaleSearchEntry[] {
  const getKey = cacheByText(toSearchKey);
  return sales.map(sale => ({
    sale,
    text: sale.lines
      .map(
        line =>
          `${getKey(line.description)}\n${getKey(getSeller(sellersById, line.sellerId).name)}`,
      )
      .join('\n'),
    number: String(sale.number),
    total: toDecimalString(sale.totalMinor, decimals),
  }));
}

/** Digits and separators, with an optional currency symbol such as `$`, `R$` or `€`. */
const AMOUNT_PATTERN = /^(?:[a-z]{0,2}\p{Sc})? ?([\d.,' ]*\d[.,]?) ?\p{Sc}?$/u;

/**
 * Returns the dot-decimal readings of a numeric query. `1,250` has two, because its separator can
 * be decimal or grouping. `currency` is the ISO code, which some locales display as the symbol.
 */
function getAmountReadings(queryKey: string, currency: string): string[] {
  const amount = AMOUNT_PATTERN.exec(queryKey.replace(currency.toLowerCase(), '').trim())?.[1];
  if (amount === undefined) {
    return [];
  }
  const groups = amount.replace(/[' ]/g, '').split(/[.,]/);
  const lastGroup = groups.pop() ?? '';
  if (groups.length === 0) {
    return [lastGroup];
  }
  const decimalReading = `${groups.join('')}.${lastGroup}`;
  return lastGroup.length === 3 ? [decimalReading, groups.join('') + lastGroup] : [decimalReading];
}

/** Returns the matching sales in index order. `#12` matches sale number 12 and no other number. */
export function searchSales(index: SaleSearchEntry[], query: string, currency: string): Sale[] {
  const queryKey = toSearchKey(query);
  const exactNumber = /^# ?0*(\d+)$/.exec(queryKey)?.[1];
  const amountReadings = getAmountReadings(queryKey, currency);
  const matches: Sale[] = [];
  for (const { sale, text, number, total } of index) {
    const isMatch =
      text.includes(queryKey) ||
      number === exactNumber ||
      (amountReadings.length > 0 &&
        (number.includes(queryKey) || amountReadings.some(reading => total.includes(reading))));
    if (isMatch) {
      matches.push(sale);
    }
  }
  return matches;
}
