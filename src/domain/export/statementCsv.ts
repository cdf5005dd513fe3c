import { getCurrencyDecimals } from '../currency';
import { toLocalDateTime } from '../dates';
import { toDecimalString } from '../money';
import type { Statement } from '../statement';
import type { LocalDate, SalesEvent } from '../types';
import { createFileName, toTextCell, serializeCsv, type CsvFile, type CsvRow } from './csv';

const HEADER = [
  'Type',
  'Sale number',
  'Date and time',
  'Description',
  'Unit price',
  'Quantity',
  'Amount',
];

/**
 * Returns a file whose amounts sum to the seller's balance due. It has no sale total, cash or
 * change, which would reveal the earnings of other sellers in the same sale.
 */
export function createStatementCsv(
  event: SalesEvent,
  statement: Statement,
  fileDate: LocalDate,
): CsvFile {
  const { balance, soldLines, payouts, itemRevenueMinor } = statement;
  const decimals = getCurrencyDecimals(event.currency);
  const formatAmount = (amountMinor: number) => toDecimalString(amountMinor, decimals);
  const createAdjustmentRows = (type: string, amountMinor: number, dateTime = ''): CsvRow[] =>
    amountMinor === 0 ? [] : [[type, '', dateTime, '', '', '', formatAmount(amountMinor)]];

  const rows: CsvRow[] = [
    ...soldLines.map(({ saleNumber, createdAt, line }) => [
      'Sale',
      saleNumber,
      toLocalDateTime(createdAt),
      toTextCell(line.description),
      formatAmount(line.unitPriceMinor),
      line.quantity,
      formatAmount(line.lineTotalMinor),
    ]),
    ...createAdjustmentRows('Other days', balance.earningsMinor - itemRevenueMinor),
    ...createAdjustmentRows('Commission', -balance.commissionMinor),
    ...payouts.flatMap(({ amountMinor, createdAt }) =>
      createAdjustmentRows(
        amountMinor > 0 ? 'Payout' : 'Returned',
        -amountMinor,
        toLocalDateTime(createdAt),
      ),
    ),
  ];
  return {
    fileName: createFileName([balance.seller.name, event.name], fileDate),
    content: serializeCsv(HEADER, rows),
  };
}
