import { TestApp } from '../../../test/support/TestApp';
import { exportPayouts, exportSales } from './sharing';

let app;

beforeEach(async () => {
  app = await TestApp.launchWithEvent();
  await app.sell(750);
});

it.each([
  ['all sales', exportSales(null), '/cache/Spring-Sale_2027-05-15.csv'],
  ["one day's sales", exportSales('2027-05-14'), '/cache/Spring-Sale_2027-05-14.csv'],
  ['the payout list', exportPayouts(), '/cache/payouts_Spring-Sale_2027-05-15.csv'],
])('shares %s as a dated file', async (_title, thunk, expectedPath) => {
  await app.dispatch(thunk);

  expect(app.services.sharing.shareCsvFile.mock.calls).toEqual([[expectedPath]]);
});

it.each([
  ['2027-05-15', 2],
  ['2027-05-14', 1],
])('exports for %s %i rows, the header included', async (day, expectedRowCount) => {
  await app.dispatch(exportSales(day));

  const [content] = app.services.files.contentsByPath.values();
  expect(content.trim().split('\r\n')).toHaveLength(expectedRowCount);
});

it('rejects and shares nothing when the file cannot be written', async () => {
  app.services.files.writeCacheFile.mockRejectedValue(new Error('ENOENT'));

  await expect(app.dispatch(exportSales(null))).rejects.toThrow('ENOENT');

  expect(app.services.sharing.shareCsvFile).not.toHaveBeenCalled();
});
