import { buildEventValues } from '../../../test/support/builders';
import { storeSales } from '../../../test/support/storeSales';
import { TestApp } from '../../../test/support/TestApp';
import { selectCurrency, selectEvent, selectSellers } from '../selectors/openEvent';
import { deleteEvent, previewEventUpdate, setEventArchived, updateEvent } from './events';
import { openEvent } from './openEvent';
import { createQuickItem } from './quickItems';
import { deleteSale } from './sales';
import { recordPayout, saveCashCount } from './settlement';

const yenValues = buildEventValues({ currency: 'JPY' });

let app;
let eventId;

const payMe = () =>
  app.dispatch(recordPayout({ id: 'payout', sellerId: app.getSellerId('Me'), amountMinor: 500 }));
const addBook = () =>
  app.dispatch(createQuickItem({ label: 'Book', priceMinor: 200, defaultSellerId: null }));
const countCash = () =>
  app.dispatch(
    saveCashCount({ date: '2027-05-15', openingFloatMinor: 5000, countedCashMinor: null }),
  );
const getEventKeys = ({ storage }) =>
  [...storage.values.keys()].filter(key => key.includes(eventId));

beforeEach(async () => {
  app = await TestApp.launchWithEvent();
  eventId = app.eventId;
});

it('creates an event with its first seller', async () => {
  expect(selectSellers((await app.relaunch()).state)).toMatchObject([{ name: 'Me' }]);
});

it('refuses an event that ends before it starts', async () => {
  await expect(app.createEvent({ endDate: '2027-05-14' })).rejects.toMatchObject({
    issue: { code: 'endBeforeStart' },
  });
});

it('archives an event', async () => {
  await app.dispatch(setEventArchived(eventId, true));

  expect(selectEvent((await app.relaunch()).state).archived).toBe(true);
});

describe('previewEventUpdate', () => {
  it('finds no effect of a currency change on an empty event', async () => {
    expect(await app.dispatch(previewEventUpdate(eventId, yenValues))).toEqual({
      hasCurrencyEffects: false,
      changedPaidBalances: [],
    });
  });

  it.each([
    ['a quick item', addBook],
    ['a payout', payMe],
    ['a cash count', countCash],
    ['a cart line', () => app.addLine(100)],
  ])('reports a currency change that affects %s', async (_title, arrange) => {
    await arrange();

    expect(await app.dispatch(previewEventUpdate(eventId, yenValues))).toMatchObject({
      hasCurrencyEffects: true,
    });
  });

  it("reports a rate that changes a paid seller's balance", async () => {
    await app.sell(500);
    await payMe();

    const values = buildEventValues({ commissionBasisPoints: 1000 });

    expect(await app.dispatch(previewEventUpdate(eventId, values))).toMatchObject({
      changedPaidBalances: [{ balanceDueMinor: -50 }],
    });
  });
});

describe('a currency change', () => {
  it('is refused after a sale', async () => {
    await app.sell(0);

    await expect(app.dispatch(updateEvent(eventId, yenValues))).rejects.toMatchObject({
      issue: { code: 'currencyLocked' },
    });
  });

  it('is accepted after the last sale is deleted', async () => {
    await app.dispatch(deleteSale((await app.sell(100)).id));

    await app.dispatch(updateEvent(eventId, yenValues));

    expect(selectCurrency(app.state)).toBe('JPY');
  });

  it('keeps the face value of quick items', async () => {
    await addBook();

    await app.dispatch(updateEvent(eventId, yenValues));

    expect((await app.relaunch()).state.openEvent.quickItems).toMatchObject([{ priceMinor: 2 }]);
  });

  it('clears the payouts and cash counts of an event that is not open', async () => {
    await payMe();
    await countCash();
    const otherApp = await TestApp.launch(app.storage.clone());

    await otherApp.dispatch(updateEvent(eventId, yenValues));
    await otherApp.openEvent(eventId);

    expect(otherApp.state.openEvent).toMatchObject({
      status: 'ready',
      payouts: [],
      cashCounts: [],
    });
  });

  it('clears the cart', async () => {
    app.addLine(100);

    await app.dispatch(updateEvent(eventId, yenValues));

    expect(app.cart).toMatchObject({ currency: 'JPY', lines: [] });
  });
});

describe('deleteEvent', () => {
  beforeEach(async () => {
    await addBook();
    await payMe();
    await countCash();
    storeSales(app, 1200);
    app = await app.relaunch();
  });

  /** Deletes the event while every removal after the first batch fails. */
  async function interruptPurge() {
    let removalCount = 0;
    app.storage.beforeCall = method => {
      if (method === 'removeItems' && ++removalCount > 1) {
        throw new Error('disk I/O error');
      }
    };
    await app.dispatch(deleteEvent(eventId));
    await app.flush();
  }

  it("removes all of the event's keys", async () => {
    await app.dispatch(deleteEvent(eventId));
    await app.flush();

    expect(getEventKeys(app)).toEqual([]);
  });

  it("removes the event's cart and clears lastEventId", async () => {
    await app.dispatch(deleteEvent(eventId));

    expect(app.state.carts.byEventId).toEqual({});
    expect(app.state.settings.lastEventId).toBeNull();
  });

  it('lets another event open and sell before the removal ends', async () => {
    const otherEventId = await app.createEvent();
    await app.dispatch(deleteEvent(eventId));

    await app.dispatch(openEvent(otherEventId));
    await app.sell(100);

    expect(getEventKeys(app)).not.toEqual([]);
  });

  it('launches without the event before an interrupted removal ends', async () => {
    await interruptPurge();
    const storage = app.storage.clone();
    storage.holdCalls('removeItems');

    const { state } = await TestApp.launch(storage);

    expect(state.launch.status).toBe('ready');
    expect(state.events).toEqual({});
  });

  it('finishes an interrupted removal at the next launch', async () => {
    await interruptPurge();
    expect(getEventKeys(app)).toHaveLength(705);

    expect(getEventKeys(await app.relaunch())).toEqual([]);
  });

  it('does not repeat a finished removal', async () => {
    await app.dispatch(deleteEvent(eventId));
    await app.flush();

    const { storage } = await app.relaunch();

    expect(storage.calls.filter(call => call.method !== 'getItems')).toEqual([]);
  });
});
