import { getCurrencyDecimals } from '../currency';
import { toLocalDateTime } from '../dates';
import { toDecimalString } from '../money';
import { getSeller } from '../sellers';
import type { LocalDate, Sale, SalesEvent, SellersById } from '../types';
import { createFileName, toTextCell, serializeCsv, type CsvFile } from './csv';

const HEADER = [
  'Sale number',
  'Date and time',
  'Seller',
  'Description',
  'Unit price',
  'Quantity',
  'Line total',
  'Sale total',
  'Cash',
  'Change',
];

/** Returns a file with one row for each line of `sales`. */
export function createSalesCsv(
  event: SalesEvent,
  sales: Sale[],
  sellersById: SellersById,
  fileDate: LocalDate,
): CsvFile {
  const decimals = getCurrencyDecimals(event.currency);
  const formatAmount = (amountMinor: number) => toDecimalString(amountMinor, decimals);
  const rows = sales.flatMap(sale => {
    const dateTime = toLocalDateTime(sale.createdAt);
    const paymentCells = [sale.totalMinor, sale.cashReceivedMinor, sale.changeMinor].map(
      formatAmount,
    );
    return sale.lines.map(line => [
      sale.number,
      dateTime,
      toTextCell(getSeller(sellersById, line.sellerId).name),
      toTextCell(line.description),
      formatAmount(line.unitPriceMinor),
      line.quantity,
      formatAmount(line.lineTotalMinor),
      ...paymentCells,
    ]);
  });
  return { fileName: createFileName([event.name], fileDate), content: serializeCsv(HEADER, rows) };
}
