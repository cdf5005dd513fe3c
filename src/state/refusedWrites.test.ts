import { buildEventValues, buildSellerValues } from '../../test/support/builders';
import { TestApp } from '../../test/support/TestApp';
import { createSaleDraft } from '../domain/sale';
import { StorageFullError } from '../services/storage/errors';
import * as events from './thunks/events';
import * as quickItems from './thunks/quickItems';
import * as sales from './thunks/sales';
import * as sellers from './thunks/sellers';
import * as settlement from './thunks/settlement';

const itemValues = { label: 'Book', priceMinor: 200, defaultSellerId: null };

let app;
let unusedEventId;
const getSale = () => app.state.sales.list[0];
const getItemId = () => app.state.openEvent.quickItems[0].id;
const buildPayoutThunk = id =>
  settlement.recordPayout({ id, sellerId: app.getSellerId('Me'), amountMinor: 100 });

beforeEach(async () => {
  app = await TestApp.launchWithEvent();
  unusedEventId = await app.createEvent();
  await app.dispatch(sellers.createSeller(buildSellerValues('Ben')));
  await app.dispatch(quickItems.createQuickItem(itemValues));
  await app.dispatch(quickItems.createQuickItem(itemValues));
  await app.sell(500);
  await app.dispatch(buildPayoutThunk('first'));
  app.addLine(300);
  await app.flush();
});

it.each([
  ['createEvent', () => events.createEvent(buildEventValues(), 'Me')],
  ['updateEvent', () => events.updateEvent(app.eventId, buildEventValues({ name: 'Fair' }))],
  [
    'a currency change',
    () => events.updateEvent(unusedEventId, buildEventValues({ currency: 'JPY' })),
  ],
  ['setEventArchived', () => events.setEventArchived(app.eventId, true)],
  ['deleteEvent', () => events.deleteEvent(app.eventId)],
  ['createSeller', () => sellers.createSeller(buildSellerValues('Cy'))],
  ['createSellersFromList', () => sellers.createSellersFromList('1-3')],
  ['updateSeller', () => sellers.updateSeller(app.getSellerId('Ben'), buildSellerValues('Bo'))],
  ['deleteSeller', () => sellers.deleteSeller(app.getSellerId('Ben'))],
  ['createQuickItem', () => quickItems.createQuickItem(itemValues)],
  [
    'updateQuickItem',
    () => quickItems.updateQuickItem(getItemId(), { ...itemValues, label: 'Toy' }),
  ],
  ['moveQuickItem', () => quickItems.moveQuickItem(getItemId(), 1)],
  ['deleteQuickItem', () => quickItems.deleteQuickItem(getItemId())],
  ['completeSale', () => sales.completeSale(300)],
  ['saveSaleEdit', () => sales.saveSaleEdit(createSaleDraft(getSale(), 'USD'), 1000)],
  ['deleteSale', () => sales.deleteSale(getSale().id)],
  ['recordPayout', () => buildPayoutThunk('second')],
  ['deletePayout', () => settlement.deletePayout('first')],
  [
    'saveCashCount',
    () =>
      settlement.saveCashCount({ date: '2027-05-15', openingFloatMinor: 1, countedCashMinor: 2 }),
  ],
])('rejects %s on a full disk and leaves the state unchanged', async (_title, buildThunk) => {
  const previousState = app.state;
  app.storage.failWrites();

  await expect(app.dispatch(buildThunk())).rejects.toThrow(StorageFullError);

  expect(app.state).toEqual(previousState);
});
