import { readFile } from 'node:fs/promises';
import type { Locator } from '@playwright/test';
import Papa from 'papaparse';

type CsvRecord = Record<string, string>;

interface DownloadedCsv {
  fileName: string;
  /** Every row, starting with the header. */
  rows: string[][];
  /** The rows after the header, keyed by column name. */
  records: CsvRecord[];
}

/** Presses `button` and parses the file that it shares, which the preview downloads. */
export async function downloadCsv(button: Locator): Promise<DownloadedCsv> {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  const content = await readFile(await download.path(), 'utf8');
  return {
    fileName: download.suggestedFilename(),
    rows: Papa.parse<string[]>(content, { delimiter: ',' }).data,
    records: Papa.parse<CsvRecord>(content, { delimiter: ',', header: true }).data,
  };
}

/** Returns the sum of a column of two-decimal amounts, in minor units. */
export function sumColumnMinor(records: CsvRecord[], columnName: string): number {
  return records.reduce((sum, record) => sum + Math.round(Number(record[columnName]) * 100), 0);
}

export function getDistinctValues(records: CsvRecord[], columnName: string): string[] {
  return [...new Set(records.map(record => record[columnName] ?? ''))];
}
