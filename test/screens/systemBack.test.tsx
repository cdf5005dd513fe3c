import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getButton, getCartLines, getHeading } from '../support/queries';
import { renderApp, renderCheckout, renderSeededApp } from '../support/renderApp';
import {
  advanceTime,
  enterText,
  payExactly,
  press,
  pressAndroidBack,
} from '../support/userActions';

const CART = [{ unitPriceMinor: 500 }];

async function openDeleteDialog() {
  await renderSeededApp();
  await press('Options for Spring Sale');
  await press('Delete');
}

describe("screen reader's escape gesture", () => {
  async function performEscape(title) {
    fireEvent(getHeading(title), 'accessibilityEscape');
    await advanceTime();
  }

  it('closes a sheet', async () => {
    await renderCheckout();
    await press('Custom');

    await performEscape('Custom item');

    expect(getButton('Custom')).toBeOnTheScreen();
  });

  it('cancels a dialog', async () => {
    await openDeleteDialog();

    await performEscape('Delete Spring Sale?');

    expect(getButton(/^Spring Sale,/)).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  describe("Android's back button", () => {
    it('closes a sheet and stays on its screen', async () => {
      await renderCheckout();
      await press('Custom');

      await pressAndroidBack();

      expect(getButton('Custom')).toBeOnTheScreen();
    });

    it('closes only the top one of two sheets', async () => {
      await renderCheckout({ cart: CART });
      await press('Lamp, Ana, 1 × $5.00, $5.00');
      await press('Seller, Ana');

      await pressAndroidBack();

      expect(getHeading('Edit item')).toBeOnTheScreen();
    });

    it('cancels a dialog', async () => {
      await openDeleteDialog();

      await pressAndroidBack();

      expect(getButton(/^Spring Sale,/)).toBeOnTheScreen();
    });

    it('asks before closing a sheet with unsaved changes', async () => {
      await renderCheckout();
      await press('New');
      await enterText('Name', 'Rosa');

      await pressAndroidBack();

      expect(getHeading('Discard your changes?')).toBeOnTheScreen();
    });

    it('asks before leaving a form with unsaved changes, and cancels that question', async () => {
      await renderApp();
      await press('Create event');
      await enterText('Name', 'Spring');

      await pressAndroidBack();
      expect(getHeading('Discard your changes?')).toBeOnTheScreen();
      await pressAndroidBack();

      expect(screen.getByLabelText('Name')).toHaveDisplayValue('Spring');
    });

    it('returns from Payment to the cart', async () => {
      await renderCheckout({ cart: CART });
      await press('Pay');

      await pressAndroidBack();

      expect(getCartLines()).toEqual(['Lamp, Ana, 1 × $5.00, $5.00']);
    });

    it('is ignored while a sale is being written', async () => {
      const { storage } = await renderCheckout({ cart: CART });
      storage.holdCalls('setItems');
      await payExactly();

      await pressAndroidBack();

      expect(getButton('Complete sale')).toBeBusy();
    });

    it('returns from Checkout to Events', async () => {
      await renderCheckout();

      await pressAndroidBack();

      expect(getButton('Create event')).toBeOnTheScreen();
    });
  });
}
