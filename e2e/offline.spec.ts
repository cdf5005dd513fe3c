import { downloadCsv } from './support/csv';
import { expect, test } from './support/fixtures';

/** The preview's page, its bundle, and the bundled fonts and logo. */
const APP_FILE_PATH = /^\/(preview$|dev\/index\.bundle$|assets\/.+\.(ttf|svg)$)/;

test("a whole sale day requests nothing but the app's own files", async ({
  app,
  page,
  baseURL,
}) => {
  const urls: URL[] = [];
  page.context().on('request', request => urls.push(new URL(request.url())));
  page.on('websocket', socket => urls.push(new URL(socket.url())));

  await app.launch();
  await app.createEvent('Spring Sale', ['Rosa']);
  await app.createQuickItem('Book', '2');
  await app.pressButton('Book, $2.00, Me');
  await app.addCustomLines(['Lamp', '7.5', 'Rosa']);
  await app.completeSale('10');
  await app.openTab('History');
  await app.getSearchField('Search sales').fill('lamp');
  await expect(app.getButton(/^Book, Lamp, #1/)).toBeVisible();
  await app.openTab('Settings');
  await app.openTab('Reports');
  await downloadCsv(app.getButton('Export'));
  await app.pressButton('End of day');
  await app.pressButton('Pay out $7.50, Rosa');
  await app.submitSheet('Mark as paid');
  await expect(app.getButton('Rosa, This day $7.50, Paid')).toBeVisible();

  const isAppFile = (url: URL) => url.origin === baseURL && APP_FILE_PATH.test(url.pathname);
  expect(urls.map(url => url.pathname)).toContain('/dev/index.bundle');
  expect(urls.filter(url => !isAppFile(url)).map(String)).toEqual([]);
});
