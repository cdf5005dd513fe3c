import { filterByDay, toLocalDate } from '../../domain/dates';
import type { CsvFile } from '../../domain/export/csv';
import { createPayoutsCsv } from '../../domain/export/payoutsCsv';
import { createSalesCsv } from '../../domain/export/salesCsv';
import { createStatementCsv } from '../../domain/export/statementCsv';
import type { Statement } from '../../domain/statement';
import type { DayFilter, LocalDate } from '../../domain/types';
import type { RootState } from '../rootReducer';
import { selectEvent, selectLedger, selectSales, selectSellersById } from '../selectors/openEvent';
import type { AppThunk } from '../store';

/** The file stays in the cache: on Android, sharing resolves before the receiver has read it. */
const shareCsv =
  (createFile: (state: RootState, today: LocalDate) => CsvFile): AppThunk<Promise<void>> =>
  async (_dispatch, getState, { services }) => {
    const { fileName, content } = createFile(getState(), toLocalDate(services.getCurrentTime()));
    await services.sharing.shareCsvFile(await services.files.writeCacheFile(fileName, content));
  };

export const exportSales = (day: DayFilter) =>
  shareCsv((state, today) =>
    createSalesCsv(
      selectEvent(state),
      filterByDay(selectSales(state), day),
      selectSellersById(state),
      day ?? today,
    ),
  );

export const exportPayouts = () =>
  shareCsv((state, today) => createPayoutsCsv(selectLedger(state), today));

export const exportStatement = (statement: Statement) =>
  shareCsv((state, today) =>
    createStatementCsv(selectEvent(state), statement, statement.day ?? today),
  );
