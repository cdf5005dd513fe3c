import { screen } from '@testing-library/react-native';
import { FakeDatePicker } from '../fakes/FakeDatePicker';
import { getButton, getHeading, getOption, queryButton } from '../support/queries';
import { renderApp, renderCheckout, renderSeededApp } from '../support/renderApp';
import { enterText, press, pressTab, selectOption } from '../support/userActions';

const SALE = { lines: [{ unitPriceMinor: 400 }] };
const BOOK = { label: 'Book', priceMinor: 200 };

async function chooseMenuAction(name) {
  await press('Options for Spring Sale');
  await press(name);
}

async function openNewEventForm(serviceOverrides = {}) {
  const services = await renderApp(serviceOverrides);
  await press('Create event');
  return services;
}

describe('Events', () => {
  it("shows an event's dates, currency and revenue", async () => {
    await renderSeededApp({ event: { endDate: '2027-05-16' }, sales: [SALE] });

    expect(
      getButton('Spring Sale, May 15 – May 16, 2027 · USD, Today, $4.00, 1 sale · 2 sellers'),
    ).toBeOnTheScreen();
  });

  it('moves an archived event behind one row', async () => {
    await renderSeededApp();

    await chooseMenuAction('Archive');

    expect(queryButton(/^Spring Sale,/)).toBeNull();
    expect(getButton('Archived, 1')).toBeOnTheScreen();
  });

  it('restores an archived event', async () => {
    await renderSeededApp();
    await chooseMenuAction('Archive');

    await press('Archived, 1');
    await chooseMenuAction('Restore');
    await press('Back to events');

    expect(getButton(/^Spring Sale,/)).toBeOnTheScreen();
  });

  it('deletes the event that was open, after a confirmation that counts its sales', async () => {
    await renderCheckout({ sales: [SALE, SALE] });
    await press('Back');

    await chooseMenuAction('Delete');
    expect(screen.getByText(/^Its 2 sales and all its sellers/)).toBeOnTheScreen();
    await press('Delete');

    expect(getHeading('No sales events yet')).toBeOnTheScreen();
  });

  it('keeps the event when the deletion is cancelled', async () => {
    await renderSeededApp();

    await chooseMenuAction('Delete');
    await press('Cancel');

    expect(getButton(/^Spring Sale,/)).toBeOnTheScreen();
  });
});

describe('event form', () => {
  it('leads through Sellers to Checkout, from which Back returns to Events', async () => {
    await openNewEventForm();
    await enterText('Name', 'Spring Sale');
    await press('Save');

    await press('Start selling');
    expect(getOption('Me')).toBeChecked();
    await press('Back');

    expect(getButton(/^Spring Sale,/)).toBeOnTheScreen();
  });

  it.each([
    ['an empty name', 'Name', ' ', 'Enter a name.'],
    ['a name of 61 characters', 'Name', 'x'.repeat(61), 'Use at most 60 characters.'],
    [
      'a commission above 100',
      'Commission (optional)',
      '100.01',
      'Enter a rate from 0 to 100, with at most two decimals.',
    ],
  ])('refuses %s', async (_title, label, text, expectedMessage) => {
    await openNewEventForm();
    await enterText('Name', 'Spring Sale');

    await enterText(label, text);
    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('keeps the typed name when the write is refused', async () => {
    const { storage } = await openNewEventForm();
    await enterText('Name', 'Spring Sale');
    storage.failWrites();

    await press('Save');

    expect(screen.getByText('Storage full')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Spring Sale');
  });

  it("says that a new rate changes a paid seller's balance", async () => {
    await renderSeededApp({ sales: [SALE], payouts: [{ seller: 'Ana', amountMinor: 400 }] });

    await chooseMenuAction('Edit');
    await enterText('Commission (optional)', '10');
    await press('Save');

    expect(
      screen.getByText('“Ana” has already had a payout and will now be overpaid by $0.40.'),
    ).toBeOnTheScreen();
  });
});

describe('leaving the event form', () => {
  it('asks nothing without changes', async () => {
    await openNewEventForm();

    await press('Back');

    expect(getHeading('No sales events yet')).toBeOnTheScreen();
  });

  it('keeps the changes with "Keep editing"', async () => {
    await openNewEventForm();
    await enterText('Name', 'Spring');

    await press('Back');
    await press('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Spring');
  });

  it('drops the changes with "Discard"', async () => {
    await openNewEventForm();
    await enterText('Name', 'Spring');

    await press('Back');
    await press('Discard');

    expect(getHeading('No sales events yet')).toBeOnTheScreen();
  });
});

describe('date dialog', () => {
  it('sets the end date, with the start date as its minimum', async () => {
    const { datePicker } = await openNewEventForm();
    datePicker.open.mockResolvedValue('2027-05-16');

    await press('Ends (optional), No date');

    expect(datePicker.open).toHaveBeenCalledWith({
      value: '2027-05-15',
      minimumDate: '2027-05-15',
    });
    expect(getButton('Ends (optional), May 16, 2027')).toBeOnTheScreen();
  });

  it('keeps the date when it is dismissed', async () => {
    const { datePicker } = await openNewEventForm();
    datePicker.open.mockResolvedValue(null);

    await press('Starts, May 15, 2027');

    expect(getButton('Starts, May 15, 2027')).toBeOnTheScreen();
  });

  it('reports a failure to open', async () => {
    const { datePicker } = await openNewEventForm();
    datePicker.open.mockRejectedValue(new Error('E_NO_ACTIVITY'));

    await press('Starts, May 15, 2027');

    expect(screen.getByText('Could not open the calendar, try again')).toBeOnTheScreen();
  });
});

describe('inline date picker', () => {
  const datePicker = { kind: 'inline', Picker: FakeDatePicker };

  async function selectStartDate(date) {
    await renderSeededApp({ event: { endDate: '2027-05-16' } }, { datePicker });
    await chooseMenuAction('Edit');
    await press('Starts, May 15, 2027');
    await enterText('Calendar', date);
  }

  it('sets the date with Done', async () => {
    await selectStartDate('2027-05-14');

    await press('Done');

    expect(getButton('Starts, May 14, 2027')).toBeOnTheScreen();
  });

  it('keeps the date when its sheet is closed', async () => {
    await selectStartDate('2027-05-14');

    await press('Close');

    expect(getButton('Starts, May 15, 2027')).toBeOnTheScreen();
  });

  it('shows an error for a start date after the end date, until that is cleared', async () => {
    await selectStartDate('2027-05-17');
    await press('Done');

    await press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'The end date cannot be before the start date.',
    );
    await press('Clear end date');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('currency', () => {
  async function saveYenAsCurrency(seed) {
    await renderSeededApp(seed);
    await chooseMenuAction('Edit');
    await press(/^Currency,/);
    await enterText('Search currencies', 'yen');
    await selectOption('JPY, Japanese Yen');
    await press('Save');
  }

  it("defaults to the device's", async () => {
    const getLocales = () => [{ languageCode: 'en', regionCode: 'IE' }];

    await openNewEventForm({ locale: { getLocales, getCurrencies: () => ['EUR'] } });

    expect(getButton('Currency, EUR · Euro')).toBeOnTheScreen();
  });

  it('changes without a question when nothing depends on it', async () => {
    await saveYenAsCurrency({});

    expect(getButton(/^Spring Sale, May 15, 2027 · JPY/)).toBeOnTheScreen();
  });

  it("keeps a quick item's face value after confirmation", async () => {
    await saveYenAsCurrency({ quickItems: [BOOK] });

    expect(getHeading('Change the currency to JPY?')).toBeOnTheScreen();
    await press('Change currency');
    await press(/^Spring Sale,/);

    expect(getButton('Book, ¥2, Ana')).toBeOnTheScreen();
  });

  it('stays the same when the confirmation is cancelled', async () => {
    await saveYenAsCurrency({ quickItems: [BOOK] });

    await press('Cancel');
    await press('Back');
    await press('Discard');

    expect(getButton(/^Spring Sale, May 15, 2027 · USD/)).toBeOnTheScreen();
  });

  it('unlocks when the last sale is deleted', async () => {
    await renderCheckout({ sales: [SALE] });
    await press(/^Last sale #1/);
    await press('Delete');
    await press('Delete');

    await pressTab('Settings');
    await press('Event details');

    expect(getButton('Currency, USD · US Dollar')).toBeEnabled();
  });
});
