import { screen } from '@testing-library/react-native';
import {
  getAmount,
  getButton,
  getCartLines,
  getNames,
  getSaleNumbers,
  queryButton,
} from '../support/queries';
import { renderCheckout, renderSeededApp, renderTab } from '../support/renderApp';
import {
  advanceTime,
  payExactly,
  press,
  pressKeys,
  pressTab,
  pressTwice,
} from '../support/userActions';

const CART = [{ unitPriceMinor: 1350 }];

async function openPayment(seed = {}) {
  const services = await renderCheckout({ cart: CART, ...seed });
  await press('Pay');
  return services;
}

describe('cash', () => {
  it('starts without an amount and without an error', async () => {
    await openPayment();

    expect(getButton('Complete sale')).toBeDisabled();
    expect(screen.queryByText('Not enough cash')).toBeNull();
  });

  it('is not needed for a total of 0', async () => {
    await openPayment({ cart: [{ unitPriceMinor: 0 }] });

    await press('Complete sale');

    expect(screen.getByText('Sale saved · change $0.00')).toBeOnTheScreen();
  });

  it('has shortcuts for the exact and the rounded-up amounts', async () => {
    await openPayment();

    expect(getNames('button', /^(Exact|\$\d+)$/)).toEqual(['Exact', '$14', '$15', '$20', '$50']);
  });

  it("replaces a shortcut's amount with the next key", async () => {
    await openPayment();

    await press('$20');
    await pressKeys('5');

    expect(getAmount('Cash received, $5.00')).toBeOnTheScreen();
  });
});

it('keeps the cart when Payment is closed', async () => {
  await openPayment();

  await press('Close');

  expect(getCartLines()).toEqual(['Lamp, Ana, 1 × $13.50, $13.50']);
});

it('offers no Undo that would change the cart behind the total due', async () => {
  await renderCheckout({ cart: [...CART, { description: 'Book', unitPriceMinor: 200 }] });
  await press('One less, Book');

  await press('Pay');

  expect(getAmount('Total due, $13.50')).toBeOnTheScreen();
  expect(queryButton('Undo')).toBeNull();
});

describe('refused write', () => {
  async function payWithFailingStorage(error?) {
    const services = await openPayment();
    await press('Exact');
    services.storage.failWrites(error);
    await press('Complete sale');
    return services;
  }

  it('shows "Storage full" and keeps the cart', async () => {
    await payWithFailingStorage();

    expect(screen.getByText('Storage full')).toBeOnTheScreen();
    await press('Close');
    expect(getCartLines()).toEqual(['Lamp, Ana, 1 × $13.50, $13.50']);
  });

  it('shows a general message for any other error', async () => {
    await payWithFailingStorage(new Error('disk I/O error'));

    expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
  });

  it('gives no haptic tick', async () => {
    const { haptics } = await payWithFailingStorage();

    expect(haptics.triggerTick).not.toHaveBeenCalled();
  });

  it('stores sale #1 when retried after space was freed', async () => {
    const { storage } = await payWithFailingStorage();

    storage.clearFaults();
    await press('Complete sale');
    await pressTab('History');

    expect(getSaleNumbers()).toEqual([1]);
  });
});

describe('slow write', () => {
  async function payWithHeldWrite() {
    const { storage } = await openPayment();
    await press('Exact');
    const releaseWrite = storage.holdCalls('setItems');
    await press('Complete sale');
    return releaseWrite;
  }

  it('shows "Sale saved" only after the write', async () => {
    const releaseWrite = await payWithHeldWrite();
    expect(screen.queryByText(/^Sale saved/)).toBeNull();

    releaseWrite();
    await advanceTime();

    expect(screen.getByText('Sale saved · change $0.00')).toBeOnTheScreen();
  });

  it('ignores Close', async () => {
    await payWithHeldWrite();

    await press('Close');

    expect(getButton('Complete sale')).toBeBusy();
  });

  it('stores one sale for two taps that arrive before a render', async () => {
    const { storage, haptics } = await openPayment();
    await press('Exact');
    const releaseWrite = storage.holdCalls('setItems');

    await pressTwice('Complete sale');
    releaseWrite();
    await advanceTime();
    await pressTab('History');

    expect(getSaleNumbers()).toEqual([1]);
    expect(haptics.triggerTick).toHaveBeenCalledTimes(1);
  });
});

describe('haptics', () => {
  it('tick once for a completed sale', async () => {
    const { haptics } = await renderCheckout({ cart: CART });

    await payExactly();

    expect(haptics.triggerTick).toHaveBeenCalledTimes(1);
  });

  it('do not tick after they are switched off in Settings', async () => {
    const { haptics } = await renderTab('Settings', { cart: CART });

    await press('Haptics', 'switch');
    await pressTab('Checkout');
    await payExactly();

    expect(screen.getByText('Sale saved · change $0.00')).toBeOnTheScreen();
    expect(haptics.triggerTick).not.toHaveBeenCalled();
  });
});

describe('keep-awake', () => {
  const getCallCounts = ({ keepAwake }) => ({
    activate: keepAwake.activate.mock.calls.length,
    deactivate: keepAwake.deactivate.mock.calls.length,
  });

  it('is not active on Events', async () => {
    const services = await renderSeededApp();

    expect(getCallCounts(services)).toEqual({ activate: 0, deactivate: 0 });
  });

  it('is activated when Checkout opens from Events', async () => {
    const services = await renderCheckout();

    expect(getCallCounts(services)).toEqual({ activate: 1, deactivate: 0 });
  });

  it('is activated when launch opens Checkout', async () => {
    const services = await renderCheckout({ cart: CART });

    expect(getCallCounts(services)).toEqual({ activate: 1, deactivate: 0 });
  });

  it('stays active through Payment', async () => {
    const services = await renderCheckout({ cart: CART });

    await payExactly();

    expect(getCallCounts(services)).toEqual({ activate: 1, deactivate: 0 });
  });

  it('is released on another tab', async () => {
    const services = await renderTab('History');

    expect(getCallCounts(services)).toEqual({ activate: 1, deactivate: 1 });
  });

  it('is released on the return to Events', async () => {
    const services = await renderCheckout();

    await press('Back');

    expect(getCallCounts(services)).toEqual({ activate: 1, deactivate: 1 });
  });
});
