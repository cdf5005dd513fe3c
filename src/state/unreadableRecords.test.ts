import { buildSellerValues } from '../../test/support/builders';
import { TestApp } from '../../test/support/TestApp';
import { UnreadableRecordError } from '../services/storage/errors';
import { selectOpenOverview, selectUnreadableRecordCount } from './selectors/openEvent';
import { settingsChanged } from './slices/settings';
import { createQuickItem } from './thunks/quickItems';
import { deleteSale } from './thunks/sales';
import { createSeller, deleteSeller } from './thunks/sellers';
import { recordPayout, saveCashCount } from './thunks/settlement';

const CORRUPT_VALUE = '{"id":';
const totalsIncomplete = { issue: { code: 'totalsIncomplete' } };

const payMe = (app, id) =>
  app.dispatch(recordPayout({ id, sellerId: app.getSellerId('Me'), amountMinor: 50 }));

/** Has sales of 100, 200 and 400, two payouts, and the seller Ben, who has no records. */
let originalApp;
let eventId;

beforeEach(async () => {
  originalApp = await TestApp.launchWithEvent();
  eventId = originalApp.eventId;
  await originalApp.dispatch(createSeller(buildSellerValues('Ben')));
  for (const priceMinor of [100, 200, 400]) {
    await originalApp.sell(priceMinor);
  }
  await payMe(originalApp, 'first');
  await payMe(originalApp, 'second');
});

const relaunchWithCorrupt = key => originalApp.relaunch({ [key]: CORRUPT_VALUE });

describe('an unreadable sale', () => {
  let app;

  beforeEach(async () => {
    app = await relaunchWithCorrupt(`sale:${eventId}:3`);
  });

  it('does not block the other sales', () => {
    expect(app.saleNumbers).toEqual([1, 2]);
  });

  it('marks the totals as incomplete', () => {
    expect(selectUnreadableRecordCount(app.state)).toBe(1);
  });

  it('is left untouched by the next sale', async () => {
    await app.sell(100);

    expect(app.storage.values.get(`sale:${eventId}:3`)).toBe(CORRUPT_VALUE);
  });

  it('blocks payouts', async () => {
    await expect(payMe(app, 'third')).rejects.toMatchObject(totalsIncomplete);
  });

  it('blocks the deletion of a seller', async () => {
    await expect(app.dispatch(deleteSeller(app.getSellerId('Ben')))).rejects.toMatchObject(
      totalsIncomplete,
    );
  });
});

describe('an unreadable payout', () => {
  let app;

  beforeEach(async () => {
    app = await relaunchWithCorrupt(`payout:${eventId}:1`);
  });

  it('does not block the other payouts', () => {
    expect(app.state.openEvent.payouts).toMatchObject([{ id: 'second' }]);
  });

  it('blocks new payouts', async () => {
    await expect(payMe(app, 'third')).rejects.toMatchObject(totalsIncomplete);
  });

  it('does not block sales', async () => {
    await expect(app.sell(100)).resolves.toMatchObject({ number: 4 });
  });
});

describe.each([
  ['event', () => 'event:1'],
  ['seller list', () => `sellers:${eventId}`],
])('an unreadable %s', (_title, getKey) => {
  it('is counted, and does not block the other events', async () => {
    const otherEventId = await originalApp.createEvent();

    const { state } = await relaunchWithCorrupt(getKey());

    expect(state.launch).toMatchObject({ status: 'ready', unreadableEventCount: 1 });
    expect(Object.keys(state.events)).toEqual([otherEventId]);
  });

  it('is left untouched by a new event', async () => {
    const app = await relaunchWithCorrupt(getKey());

    await app.createEvent();

    expect(app.storage.values.get(getKey())).toBe(CORRUPT_VALUE);
    expect(app.storage.values.has('event:2')).toBe(true);
  });
});

describe.each([
  ['quickItems', createQuickItem({ label: 'Book', priceMinor: 200, defaultSellerId: null })],
  [
    'cashCounts',
    saveCashCount({ date: '2027-05-15', openingFloatMinor: 0, countedCashMinor: null }),
  ],
])('an unreadable %s list', (listName, changeList) => {
  let app;

  beforeEach(async () => {
    app = await relaunchWithCorrupt(`${listName}:${eventId}`);
  });

  it('is reported, and the event opens', () => {
    expect(app.state.openEvent).toMatchObject({ status: 'ready', hasUnreadableList: true });
  });

  it('cannot be overwritten', async () => {
    await expect(app.dispatch(changeList)).rejects.toThrow(UnreadableRecordError);

    expect(app.storage.values.get(`${listName}:${eventId}`)).toBe(CORRUPT_VALUE);
  });
});

describe('an unreadable summary', () => {
  it('is rebuilt from the sales', async () => {
    const app = await relaunchWithCorrupt(`summary:${eventId}`);

    expect(selectOpenOverview(app.state).summary).toEqual({
      lastSaleNumber: 3,
      lastCartId: originalApp.state.sales.list[2].id,
      saleCount: 3,
      revenueMinor: 700,
      earningsBySellerId: { [app.getSellerId('Me')]: 700 },
    });
  });

  it('does not free the number of a deleted last sale', async () => {
    await originalApp.dispatch(deleteSale(originalApp.state.sales.list[2].id));
    const app = await relaunchWithCorrupt(`summary:${eventId}`);

    await expect(app.sell(100)).resolves.toMatchObject({ number: 4 });
  });
});

describe.each([CORRUPT_VALUE, '{"byEventId":"5"}'])('the unreadable value %s', value => {
  it('is reported as a lost cart', async () => {
    const app = await originalApp.relaunch({ carts: value });

    expect(app.state.launch.isCartLost).toBe(true);
  });

  it('is replaced by a cart that can be sold', async () => {
    const app = await originalApp.relaunch({ carts: value });

    await expect(app.sell(100)).resolves.toMatchObject({ number: 4, totalMinor: 100 });
  });

  it('is replaced by the default settings, without a lost cart', async () => {
    originalApp.dispatch(settingsChanged({ language: 'de' }));
    await originalApp.flush();

    const app = await originalApp.relaunch({ settings: value });

    expect(app.state).toMatchObject({
      settings: { language: 'system' },
      launch: { isCartLost: false },
    });
  });
});
