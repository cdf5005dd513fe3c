import { buildEventValues } from '../../../test/support/builders';
import { storeSales } from '../../../test/support/storeSales';
import { drainMicrotasks, TestApp } from '../../../test/support/TestApp';
import { updateEvent } from './events';
import { launchApp } from './launch';

const getWrites = storage => storage.calls.filter(call => call.method !== 'getItems');

/** Has one stored sale and an empty cart. */
let previousApp;

beforeEach(async () => {
  previousApp = await TestApp.launchWithEvent();
  await previousApp.sell(500);
  await previousApp.flush();
});

afterEach(() => jest.useRealTimers());

it('shows the revenue without reading a sale', async () => {
  const app = await TestApp.launch(previousApp.storage.clone());

  expect(app.state.events[previousApp.eventId].summary.revenueMinor).toBe(500);
  expect(
    app.storage.calls.flatMap(call => call.keys).filter(key => key.startsWith('sale:')),
  ).toEqual([]);
});

it('writes nothing when nothing has changed', async () => {
  const app = await TestApp.launch(previousApp.storage.clone());

  expect(getWrites(app.storage)).toEqual([]);
});

it('restores all of 5,000 sales', async () => {
  storeSales(previousApp, 5000);

  expect((await previousApp.relaunch()).saleNumbers).toHaveLength(5000);
});

it('opens no event when the last one has an empty cart', async () => {
  const app = await TestApp.launch(previousApp.storage.clone());

  expect(app.state.openEvent.status).toBe('closed');
});

it('opens the last event when it has a cart in progress', async () => {
  previousApp.addLine(750);
  await previousApp.flush();

  const app = await TestApp.launch(previousApp.storage.clone());

  expect(app.state.openEvent).toMatchObject({ eventId: previousApp.eventId, status: 'ready' });
});

it('loads once when it is dispatched twice', async () => {
  const app = new TestApp(previousApp.storage.clone());

  void app.dispatch(launchApp());
  void app.dispatch(launchApp());
  await drainMicrotasks();

  expect(app.storage.calls.filter(call => call.keys.includes('formatVersion'))).toHaveLength(1);
});

it('stays ready when it is dispatched again', async () => {
  void previousApp.dispatch(launchApp());
  await drainMicrotasks();

  expect(previousApp.state.launch.status).toBe('ready');
});

describe.each(['formatVersion', 'carts', 'event:1', 'summary:'])(
  'when the read of %s fails',
  keyPrefix => {
    let app;

    beforeEach(async () => {
      const storage = previousApp.storage.clone();
      storage.beforeCall = (_method, keys) => {
        if (keys.some(key => key.startsWith(keyPrefix))) {
          throw new Error('disk I/O error');
        }
      };
      app = await TestApp.launch(storage);
    });

    it('has the status failed', () => {
      expect(app.state.launch.status).toBe('failed');
    });

    it('writes nothing, even for a mutation', async () => {
      await expect(app.createEvent()).rejects.toThrow('Writes are blocked');

      expect(getWrites(app.storage)).toEqual([]);
    });

    it('shows all data after a retry', async () => {
      app.storage.clearFaults();

      await app.dispatch(launchApp());

      expect(app.state).toMatchObject({
        launch: { status: 'ready' },
        events: previousApp.state.events,
        carts: previousApp.state.carts,
      });
    });
  },
);

it('keeps the stored cart when the first read takes 10 seconds', async () => {
  previousApp.addLine(750);
  await previousApp.flush();
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  const app = new TestApp(previousApp.storage.clone());
  const release = app.storage.holdCalls('getItems');

  const launch = app.dispatch(launchApp());
  await jest.advanceTimersByTimeAsync(10_000);
  release();
  await launch;
  await app.flush();

  expect(app.storage.values).toEqual(previousApp.storage.values);
  expect(app.cart.lines).toHaveLength(1);
});

describe('with data of a newer format version', () => {
  it('has the status newerFormat', async () => {
    const app = await previousApp.relaunch({ formatVersion: '2' });

    expect(app.state.launch.status).toBe('newerFormat');
  });

  it('writes nothing, even for a mutation', async () => {
    const app = await previousApp.relaunch({ formatVersion: '2' });

    await expect(app.createEvent()).rejects.toThrow('Writes are blocked');

    expect(getWrites(app.storage)).toEqual([]);
  });
});

describe("after a kill between a record's write and the cart's", () => {
  async function relaunchWithEarlierCart(app, mutate) {
    app.addLine(750);
    await app.flush();
    const carts = app.storage.values.get('carts');
    await mutate();
    return app.relaunch({ carts });
  }

  it('has the sale once and an empty cart', async () => {
    const app = await relaunchWithEarlierCart(previousApp, () => previousApp.sell(100));

    expect(app.saleNumbers).toEqual([1, 2]);
    expect(app.cart.lines).toEqual([]);
  });

  it('discards a cart in the previous currency', async () => {
    const unsoldApp = await TestApp.launchWithEvent();

    const app = await relaunchWithEarlierCart(unsoldApp, () =>
      unsoldApp.dispatch(updateEvent(unsoldApp.eventId, buildEventValues({ currency: 'EUR' }))),
    );

    expect(app.cart).toMatchObject({ currency: 'EUR', lines: [] });
  });
});
