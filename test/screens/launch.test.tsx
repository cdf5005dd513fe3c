import { screen } from '@testing-library/react-native';
import { getButton, getCartLines, getHeading, getSaleNumbers } from '../support/queries';
import { relaunchApp, renderApp, renderCheckout, renderSeededApp } from '../support/renderApp';
import { corruptValue, seedStorage } from '../support/seedStorage';
import { advanceTime, payExactly, press, pressTab } from '../support/userActions';

const SALES = [{ lines: [{ unitPriceMinor: 400 }] }, { lines: [{ unitPriceMinor: 600 }] }];
const BOOK = { label: 'Book', priceMinor: 200 };
const EVENT_CARD = 'Spring Sale, May 15, 2027 · USD, Today, $10.00, 2 sales · 2 sellers';

const getWrites = storage => storage.calls.filter(call => call.method !== 'getItems');

describe('relaunch', () => {
  it('opens Checkout with the cart in progress', async () => {
    const services = await renderCheckout({ quickItems: [BOOK] });
    await press('Book, $2.00, Ana');

    await relaunchApp(services);

    expect(getCartLines()).toEqual(['Book, Ana, 1 × $2.00, $2.00']);
  });

  it('keeps Events beneath the restored Checkout', async () => {
    await renderCheckout({ sales: SALES, cart: [{ unitPriceMinor: 100 }] });

    await press('Back');

    expect(getButton(EVENT_CARD)).toBeOnTheScreen();
  });

  it('shows Events after the cart was sold', async () => {
    const services = await renderCheckout({ sales: [SALES[0]], cart: SALES[1].lines });
    await payExactly();

    await relaunchApp(services);

    expect(getButton(EVENT_CARD)).toBeOnTheScreen();
  });

  it('warns that a cart that could not be stored will be lost', async () => {
    const { storage } = await renderCheckout({ quickItems: [BOOK] });
    storage.failWrites();

    await press('Book, $2.00, Ana');

    expect(
      screen.getByText('The cart and settings will be lost if the app closes.'),
    ).toBeOnTheScreen();
  });
});

describe('first read', () => {
  async function launchWithFailingReads() {
    const storage = await seedStorage({ sales: SALES });
    storage.failReads();
    return renderApp({ storage });
  }

  it('shows the failure and writes nothing', async () => {
    const { storage } = await launchWithFailingReads();

    expect(getHeading('Could not load your events')).toBeOnTheScreen();
    expect(getWrites(storage)).toEqual([]);
  });

  it('shows all data after "Try again"', async () => {
    const { storage } = await launchWithFailingReads();

    storage.clearFaults();
    await press('Try again');

    expect(getButton(EVENT_CARD)).toBeOnTheScreen();
  });

  it('can take 10 seconds without a write or a loss', async () => {
    const storage = await seedStorage({ sales: SALES });
    const releaseRead = storage.holdCalls('getItems');
    await renderApp({ storage });

    await advanceTime(10_000);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(getWrites(storage)).toEqual([]);
    releaseRead();
    await advanceTime();

    expect(getButton(EVENT_CARD)).toBeOnTheScreen();
  });

  it('asks for an update, and writes nothing, when the format is newer', async () => {
    const storage = await seedStorage();
    storage.values.set('formatVersion', '2');

    await renderApp({ storage });

    expect(getHeading('Update Yardtill to continue')).toBeOnTheScreen();
    expect(getWrites(storage)).toEqual([]);
  });
});

describe('opening an event', () => {
  it('shows a loading state during a slow read', async () => {
    const { storage } = await renderSeededApp({ sales: SALES });
    storage.holdCalls('getItems');

    await press(EVENT_CARD);

    expect(screen.getByText('Loading sales…')).toBeOnTheScreen();
  });

  it('opens Checkout with "Try again" after a failed read', async () => {
    const { storage } = await renderSeededApp({ sales: SALES });
    storage.failReads();
    await press(EVENT_CARD);
    expect(getHeading('Could not open this event')).toBeOnTheScreen();

    storage.clearFaults();
    await press('Try again');

    expect(screen.getByText('Today $10.00 · 2 sales')).toBeOnTheScreen();
  });
});

describe('unreadable values', () => {
  async function launchWithCorruptValue(keyPrefix) {
    const storage = await seedStorage({ sales: SALES, quickItems: [BOOK] });
    corruptValue(storage, keyPrefix);
    await renderApp({ storage });
  }

  it('reports an event on Events', async () => {
    await launchWithCorruptValue('event:');

    expect(
      screen.getByText('1 event could not be read and is not shown. Its data was left untouched.'),
    ).toBeOnTheScreen();
  });

  it('reports a sale in History and lists the others', async () => {
    await launchWithCorruptValue('sale:');

    await press(EVENT_CARD);
    await pressTab('History');

    expect(
      screen.getByText('Totals are incomplete: 1 sale or payout could not be read.'),
    ).toBeOnTheScreen();
    expect(getSaleNumbers()).toEqual([2]);
  });

  it('refuses a payout while a sale is unreadable', async () => {
    await launchWithCorruptValue('sale:');
    await press(EVENT_CARD);
    await pressTab('Reports');
    await press('End of day');

    await press(/^Pay out /);
    await press('Mark as paid');

    expect(
      screen.getByText('This is not possible while the event’s totals are incomplete.'),
    ).toBeOnTheScreen();
  });

  it('reports the quick items in their editor', async () => {
    await launchWithCorruptValue('quickItems:');

    await press(EVENT_CARD);
    await pressTab('Settings');
    await press('Quick items, 0');

    expect(screen.getByText(/quick items or till counts could not be read/)).toBeOnTheScreen();
  });

  it('reports a lost cart until the notice is closed', async () => {
    const notice = 'The cart you were working on could not be restored. Completed sales are safe.';
    await launchWithCorruptValue('carts');
    expect(screen.getByText(notice)).toBeOnTheScreen();

    await press('Close');

    expect(screen.queryByText(notice)).toBeNull();
  });
});

describe('render error', () => {
  /** Reports reads the clock during its first render, so a failing clock is a render error. */
  async function causeRenderError() {
    const services = await renderCheckout({ cart: [{ unitPriceMinor: 500 }] });
    const error = new Error('getCurrentTime failed');
    const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const getCurrentTime = jest.spyOn(services, 'getCurrentTime').mockImplementation(() => {
      throw error;
    });

    await pressTab('Reports');

    // React logs each error that a boundary catches.
    expect(logError.mock.calls).toEqual([expect.arrayContaining([error])]);
    logError.mockRestore();
    getCurrentTime.mockRestore();
  }

  it('shows the recovery screen', async () => {
    await causeRenderError();

    expect(getHeading('Something went wrong')).toBeOnTheScreen();
  });

  it('returns to Checkout with the cart after "Try again"', async () => {
    await causeRenderError();

    await press('Try again');

    expect(getCartLines()).toEqual(['Lamp, Ana, 1 × $5.00, $5.00']);
  });
});
