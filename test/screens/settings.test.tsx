import { screen } from '@testing-library/react-native';
import { getAmount, getButton, getHeading, getSharedCsv } from '../support/queries';
import { relaunchApp, renderApp, renderCheckout, renderTab } from '../support/renderApp';
import {
  enterText,
  press,
  pressKeys,
  pressTab,
  selectOption,
  setAppState,
} from '../support/userActions';

function createLocaleService(languageCode, regionCode) {
  return { getLocales: () => [{ languageCode, regionCode }], getCurrencies: () => ['EUR'] };
}

async function selectLanguage(name) {
  await press(/^Language,/);
  await selectOption(name);
}

describe('language', () => {
  it.each([
    ['de', 'DE', 'Noch keine Märkte'],
    ['es', 'MX', 'Aún no hay eventos de venta'],
    ['fr', 'CA', 'Aucun événement pour l’instant'],
  ])('follows a device set to %s-%s', async (languageCode, regionCode, expectedTitle) => {
    await renderApp({ locale: createLocaleService(languageCode, regionCode) });

    expect(getHeading(expectedTitle)).toBeOnTheScreen();
  });

  it('is English on a device set to an unsupported language', async () => {
    await renderApp({ locale: createLocaleService('ja', 'JP') });

    expect(getHeading('No sales events yet')).toBeOnTheScreen();
  });

  it('switches at once, also on the screens that are already mounted', async () => {
    await renderTab('Settings', { cart: [{ unitPriceMinor: 1350 }] });

    await selectLanguage('Deutsch');
    await pressTab('Kasse');

    expect(getAmount('Summe, 13,50\u00A0$')).toBeOnTheScreen();
  });

  it('can be set before any event exists, and is kept after a relaunch', async () => {
    const services = await renderApp();
    await press('Settings');
    await selectLanguage('Español');

    await relaunchApp(services);

    expect(getHeading('Aún no hay eventos de venta')).toBeOnTheScreen();
  });

  it("follows a change of the device's language on the return to the app", async () => {
    const { locale } = await renderApp();

    Object.assign(locale, createLocaleService('de', 'DE'));
    await setAppState('active');

    expect(getHeading('Noch keine Märkte')).toBeOnTheScreen();
  });

  it("names a new event's first seller", async () => {
    await renderApp({ locale: createLocaleService('de', 'DE') });

    await press('Markt anlegen');
    await enterText('Name', 'Flohmarkt');
    await press('Speichern');

    expect(getButton(/^Ich,/)).toBeOnTheScreen();
  });

  it('takes and shows a decimal comma in German, and exports a dot', async () => {
    const services = await renderCheckout({
      event: { currency: 'EUR' },
      settings: { language: 'de' },
    });

    await press('Sonstiges');
    await pressKeys('15,38');
    expect(getAmount('Preis, 15,38\u00A0€')).toBeOnTheScreen();
    await press('15,38\u00A0€ zahlen');
    await press('Passend');
    await press('Verkauf abschließen');
    await pressTab('Berichte');
    await press('Export');

    expect(getSharedCsv(services).rows[1]).toBe(
      '1,2027-05-15 10:00:00,Ana,Artikel,15.38,1,15.38,15.38,15.38,0.00',
    );
  });
});

it('switches to the dark appearance at once', async () => {
  await renderApp();
  await press('Settings');

  await press('Appearance, Same as phone');
  await selectOption('Dark');

  expect(screen.getByText('Language')).toHaveStyle({ color: '#FFFFFF' });
});
