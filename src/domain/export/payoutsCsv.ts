import { getCurrencyDecimals } from '../currency';
import { toDecimalString } from '../money';
import { calculateSellerBalances, type Ledger } from '../settlement';
import type { LocalDate } from '../types';
import { createFileName, toTextCell, serializeCsv, type CsvFile } from './csv';

const HEADER = ['Seller', 'Earnings', 'Commission', 'Paid', 'Balance'];

/** Returns a file with one row for each seller, covering the whole event. */
export function createPayoutsCsv(ledger: Ledger, fileDate: LocalDate): CsvFile {
  const decimals = getCurrencyDecimals(ledger.event.currency);
  const rows = calculateSellerBalances(ledger).map(balance => [
    toTextCell(balance.seller.name),
    ...[
      balance.earningsMinor,
      balance.commissionMinor,
      balance.paidMinor,
      balance.balanceDueMinor,
    ].map(amountMinor => toDecimalString(amountMinor, decimals)),
  ]);
  return {
    fileName: createFileName(['payouts', ledger.event.name], fileDate),
    content: serializeCsv(HEADER, rows),
  };
}
