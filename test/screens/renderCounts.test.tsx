import * as touchableModule from '../../src/components/ui/Touchable';
import * as reportsModule from '../../src/domain/reports';
import * as datesModule from '../../src/domain/dates';
import { getAmount, getNames, getSaleNumbers } from '../support/queries';
import { renderTab } from '../support/renderApp';
import { advanceTime, payExactly, press, pressKeys, pressTab } from '../support/userActions';

// The spies call through. Every control renders a `Touchable`, whose calls therefore list the
// controls that rendered.
const touchableSpy = jest.spyOn(touchableModule, 'Touchable');
const groupByDaySpy = jest.spyOn(datesModule, 'groupByDay');
const calculateReportSpy = jest.spyOn(reportsModule, 'calculateReport');

const getRenderedControls = () => touchableSpy.mock.calls.map(([props]) => props.label);

const SEED = {
  quickItems: [
    { label: 'Book', priceMinor: 200 },
    { label: 'Mug', priceMinor: 100 },
  ],
  sales: [{ lines: [{ unitPriceMinor: 400 }] }],
  cart: [{ unitPriceMinor: 500 }],
};

/** Visits History and Reports, so that both are mounted behind Checkout. */
async function renderAllTabs() {
  await renderTab('History', SEED);
  await pressTab('Reports');
  await pressTab('Checkout');
  // The tab navigator renders once more when its transition ends.
  await advanceTime(1000);
  jest.clearAllMocks();
}

it("re-renders only the tapped tile, its line and the cart's own buttons", async () => {
  await renderAllTabs();

  await press('Book, $2.00, Ana');

  expect(getRenderedControls()).toEqual([
    'Book, $2.00, Ana, 1 in cart',
    'Make a deal',
    'Clear cart',
    'Book, Ana, 1 × $2.00, $2.00',
    'One less, Book',
    'One more, Book',
    'Pay',
  ]);
});

it.each(['Custom', 'Pay'])(
  're-renders no control behind the sheet that %s opens, on a key press',
  async buttonName => {
    await renderAllTabs();
    await press(buttonName);
    touchableSpy.mockClear();

    await pressKeys('7');

    const sheetControls = getNames('button');
    const labelsOutsideSheet = getRenderedControls().filter(
      label => !sheetControls.includes(label),
    );
    expect(getRenderedControls()).toContain('7');
    expect(labelsOutsideSheet).toEqual([]);
  },
);

it('recalculates Reports after a sale only when it is shown again', async () => {
  await renderAllTabs();

  await payExactly();
  expect(calculateReportSpy).not.toHaveBeenCalled();
  await pressTab('Reports');

  expect(calculateReportSpy).toHaveBeenCalledTimes(1);
  expect(getAmount('Total revenue, $9.00')).toBeOnTheScreen();
});

it('regroups History after a sale only when it is shown again', async () => {
  await renderAllTabs();

  await payExactly();
  expect(groupByDaySpy).not.toHaveBeenCalled();
  await pressTab('History');

  expect(groupByDaySpy).toHaveBeenCalledTimes(1);
  expect(getSaleNumbers()).toEqual([2, 1]);
});
