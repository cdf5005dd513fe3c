import { TestApp } from '../../test/support/TestApp';
import { StorageFullError } from '../services/storage/errors';
import { settingsChanged } from './slices/settings';

let app;

beforeEach(async () => {
  app = await TestApp.launchWithEvent();
});

afterEach(() => jest.useRealTimers());

it('stores a cart change without an explicit flush', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  app.addLine(750);

  await jest.runAllTimersAsync();

  expect((await app.relaunch()).cart.lines).toMatchObject([{ unitPriceMinor: 750 }]);
});

it('writes only the carts key for a cart change', async () => {
  app.storage.calls.length = 0;

  app.addLine(750);
  await app.flush();

  expect(app.storage.calls).toEqual([{ method: 'setItems', keys: ['carts'] }]);
});

it('restores the settings', async () => {
  const settings = { language: 'fr', appearance: 'dark', haptics: false };
  app.dispatch(settingsChanged(settings));
  await app.flush();

  expect((await app.relaunch()).state.settings).toMatchObject(settings);
});

describe('after a refused cart write', () => {
  beforeEach(async () => {
    app.storage.failWrites();
    app.addLine(750);
    await app.flush();
  });

  it('reports consecutive failures once', async () => {
    app.addLine(100);
    await app.flush();

    expect(app.onPersistError.mock.calls).toEqual([[expect.any(StorageFullError)]]);
  });

  it('reports a failure that follows a successful write', async () => {
    app.storage.clearFaults();
    await app.flush();
    app.storage.failWrites();

    app.addLine(100);
    await app.flush();

    expect(app.onPersistError).toHaveBeenCalledTimes(2);
  });

  it('stores the cart with the next record', async () => {
    app.storage.clearFaults();

    await app.createEvent();

    expect((await app.relaunch()).cart.lines).toHaveLength(1);
  });

  it('stores the unchanged cart on the next flush', async () => {
    app.storage.clearFaults();

    await app.flush();

    expect((await app.relaunch()).cart.lines).toHaveLength(1);
  });
});
