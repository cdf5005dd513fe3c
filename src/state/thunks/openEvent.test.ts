import { drainMicrotasks, TestApp } from '../../../test/support/TestApp';
import { openEvent } from './openEvent';
import { saveCashCount } from './settlement';

const cashCount = { date: '2027-05-15', openingFloatMinor: 5000, countedCashMinor: null };

/** The first event has one sale and a cart with one line; the second is empty and open. */
let app;
let firstEventId;
let secondEventId;

beforeEach(async () => {
  app = await TestApp.launchWithEvent();
  firstEventId = app.eventId;
  await app.sell(500);
  app.addLine(750);
  secondEventId = await app.createEvent();
  await app.openEvent(secondEventId);
});

it("holds only the open event's sales", () => {
  expect(app.saleNumbers).toEqual([]);
});

it('keeps one cart for each event', async () => {
  app.addLine(100);

  await app.openEvent(firstEventId);

  expect(app.cart.lines).toMatchObject([{ unitPriceMinor: 750 }]);
});

it('drops a load that ends after another event was opened', async () => {
  app.storage.beforeCall = (_method, keys) =>
    keys[0].includes(secondEventId) ? new Promise(() => {}) : undefined;

  void app.dispatch(openEvent(firstEventId));
  void app.dispatch(openEvent(secondEventId));
  await drainMicrotasks();

  expect(app.state).toMatchObject({
    openEvent: { eventId: secondEventId, status: 'loading' },
    sales: { list: [] },
  });
});

it('refuses a queued mutation once its event is closed', async () => {
  const mutation = app.dispatch(saveCashCount(cashCount));
  void app.dispatch(openEvent(firstEventId));

  await expect(mutation).rejects.toThrow('is not loaded');
});

describe('after a failed read', () => {
  beforeEach(async () => {
    app.storage.failReads();
    await app.openEvent(firstEventId);
    app.storage.clearFaults();
  });

  it('has the status failed', () => {
    expect(app.state.openEvent.status).toBe('failed');
  });

  it("refuses to write the event's records", async () => {
    await expect(app.dispatch(saveCashCount(cashCount))).rejects.toThrow('is not loaded');
  });

  it('shows the sales after a retry', async () => {
    await app.openEvent(firstEventId);

    expect(app.saleNumbers).toEqual([1]);
  });
});
