import { fireEvent, screen } from '@testing-library/react-native';
import { getAmount, getButton, queryHeading, TAB_ROLE } from '../support/queries';
import { renderCheckout, renderTab } from '../support/renderApp';
import { advanceTime, press, pressKeys, pressTwice } from '../support/userActions';

/** Taps `element` at a position on the screen, `timeStamp` milliseconds into the test. */
async function tapAt(element, timeStamp, pageY = 500) {
  fireEvent.press(element, { timeStamp, nativeEvent: { pageX: 200, pageY } });
  await advanceTime();
}

describe('after the tap that opens the payout sheet', () => {
  beforeEach(async () => {
    await renderTab('Reports', { sales: [{ lines: [{ unitPriceMinor: 7000 }] }] });
    await press('End of day');
    await tapAt(getButton('Pay out $70.00, Ana'), 0);
  });

  it.each([150, 300])('ignores a tap on the same spot %i ms later', async timeStamp => {
    await tapAt(getButton('6'), timeStamp);

    expect(getAmount('Amount handed over, $70.00')).toBeOnTheScreen();
  });

  it('accepts a tap on the same spot 400 ms later', async () => {
    await tapAt(getButton('6'), 400);

    expect(getAmount('Amount handed over, $6.00')).toBeOnTheScreen();
  });

  it('accepts a tap on another spot at once', async () => {
    await tapAt(getButton('6'), 100, 560);

    expect(getAmount('Amount handed over, $6.00')).toBeOnTheScreen();
  });
});

it('counts both of two fast taps on one key', async () => {
  await renderCheckout();
  await press('Custom');

  await tapAt(getButton('1'), 0);
  await tapAt(getButton('1'), 100);

  expect(getAmount('Price, $11.00')).toBeOnTheScreen();
});

it('does not remove the line that moves under a double tap on minus', async () => {
  await renderCheckout();
  await press('Custom');
  for (const price of ['2', '5']) {
    await pressKeys(price);
    await press('Ana');
  }
  await press('Done');

  await tapAt(screen.getAllByRole('button', { name: 'One less, Item' })[0], 0);
  await tapAt(getButton('One less, Item'), 150);

  expect(getAmount('Total, $5.00')).toBeOnTheScreen();
});

it('stays on Checkout when the second tap on "Complete sale" lands on the tab bar', async () => {
  await renderCheckout();
  await press('Custom');
  await pressKeys('2');
  await press('Pay $2.00');
  await press('Exact');

  await tapAt(getButton('Complete sale'), 0);
  await tapAt(screen.getByRole(TAB_ROLE, { name: 'Reports' }), 200);

  expect(queryHeading('Reports')).toBeNull();
});

it.each([
  ['Back', 'Sellers'],
  ['Close', 'Pay'],
])('returns to Checkout for a double tap on %s after %s', async (closingButton, openingButton) => {
  await renderCheckout({ cart: [{ unitPriceMinor: 200 }] });
  await press(openingButton);

  await pressTwice(closingButton);

  expect(getAmount('Total, $2.00')).toBeOnTheScreen();
});
