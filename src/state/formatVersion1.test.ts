import { FakeStorage } from '../../test/fakes/FakeStorage';
import storedValues from '../../test/fixtures/formatVersion1.json';
import { TestApp } from '../../test/support/TestApp';
import { calculateSellerBalances } from '../domain/settlement';
import { selectLedger, selectUnreadableRecordCount } from './selectors/openEvent';
import { recordPayout } from './thunks/settlement';

// Phones hold data like this fixture, so it never changes and every later release must open it.

let app;

beforeEach(async () => {
  app = await TestApp.launch(new FakeStorage(new Map(Object.entries(storedValues))));
});

it('has no unreadable record', () => {
  expect(app.state.launch).toMatchObject({
    status: 'ready',
    unreadableEventCount: 0,
    isCartLost: false,
  });
  expect(app.state.openEvent).toMatchObject({ status: 'ready', hasUnreadableList: false });
  expect(selectUnreadableRecordCount(app.state)).toBe(0);
});

it('restores the events that were not deleted', () => {
  expect(Object.values(app.state.events).map(({ event }) => event)).toEqual([
    {
      id: 'spring',
      name: 'Spring Sale',
      startDate: '2027-05-15',
      endDate: '2027-05-16',
      currency: 'USD',
      commissionBasisPoints: 1000,
      archived: false,
      createdAt: '2027-05-01T12:00:00.000Z',
    },
    {
      id: 'bazaar',
      name: 'バザー',
      startDate: '2027-03-01',
      endDate: null,
      currency: 'JPY',
      commissionBasisPoints: 0,
      archived: true,
      createdAt: '2027-05-02T12:00:00.000Z',
    },
  ]);
});

it('restores the sellers', () => {
  expect(app.state.events.spring.sellers).toEqual([
    {
      id: 'me',
      eventId: 'spring',
      name: 'Me',
      color: '#2563EB',
      hidden: false,
      sortOrder: 0,
      commissionBasisPoints: null,
    },
    {
      id: 'zoe',
      eventId: 'spring',
      name: 'Zoë',
      color: '#DC2626',
      hidden: true,
      sortOrder: 1,
      commissionBasisPoints: 1500,
    },
  ]);
});

it('restores the summary', () => {
  expect(app.state.events.spring.summary).toEqual({
    lastSaleNumber: 3,
    lastCartId: 'cart3',
    saleCount: 2,
    revenueMinor: 1650,
    earningsBySellerId: { me: 1000, zoe: 650 },
  });
});

it('restores the quick items', () => {
  expect(app.state.openEvent.quickItems).toEqual([
    {
      id: 'book',
      eventId: 'spring',
      label: 'Book',
      priceMinor: 200,
      defaultSellerId: null,
      sortOrder: 0,
    },
    {
      id: 'toy',
      eventId: 'spring',
      label: 'Toy',
      priceMinor: 50,
      defaultSellerId: 'zoe',
      sortOrder: 1,
    },
  ]);
});

it('restores the sales that were not deleted', () => {
  expect(app.state.sales.list).toEqual([
    {
      id: 'cart1',
      eventId: 'spring',
      number: 1,
      createdAt: '2027-05-15T16:00:00.000Z',
      editedAt: null,
      totalMinor: 1250,
      cashReceivedMinor: 2000,
      changeMinor: 750,
      lines: [
        {
          id: 'cart1.1',
          saleId: 'cart1',
          description: 'Book',
          unitPriceMinor: 200,
          quantity: 3,
          lineTotalMinor: 600,
          sellerId: 'me',
        },
        {
          id: 'cart1.2',
          saleId: 'cart1',
          description: 'Café table',
          unitPriceMinor: 650,
          quantity: 1,
          lineTotalMinor: 650,
          sellerId: 'zoe',
        },
      ],
    },
    {
      id: 'cart3',
      eventId: 'spring',
      number: 3,
      createdAt: '2027-05-16T16:00:00.000Z',
      editedAt: '2027-05-16T16:05:00.000Z',
      totalMinor: 400,
      cashReceivedMinor: 400,
      changeMinor: 0,
      lines: [
        {
          id: 'cart3.1',
          saleId: 'cart3',
          description: 'Lamp',
          unitPriceMinor: 400,
          quantity: 1,
          lineTotalMinor: 400,
          sellerId: 'me',
        },
      ],
    },
  ]);
});

it('restores the payouts that were not deleted', () => {
  expect(app.state.openEvent.payouts).toEqual([
    {
      id: 'payout1',
      eventId: 'spring',
      sellerId: 'zoe',
      amountMinor: 600,
      createdAt: '2027-05-15T23:00:00.000Z',
    },
    {
      id: 'payout3',
      eventId: 'spring',
      sellerId: 'zoe',
      amountMinor: -48,
      createdAt: '2027-05-16T23:00:00.000Z',
    },
  ]);
});

it('yields the same balances', () => {
  expect(calculateSellerBalances(selectLedger(app.state))).toMatchObject([
    { commissionMinor: 100, paidMinor: 0, balanceDueMinor: 900 },
    { commissionMinor: 98, paidMinor: 552, balanceDueMinor: 0 },
  ]);
});

it('restores the cash counts', () => {
  expect(app.state.openEvent.cashCounts).toEqual([
    { eventId: 'spring', date: '2027-05-15', openingFloatMinor: 5000, countedCashMinor: 5650 },
    { eventId: 'spring', date: '2027-05-16', openingFloatMinor: 2000, countedCashMinor: null },
  ]);
});

it('restores the cart', () => {
  expect(app.cart).toEqual({
    id: 'cart4',
    currency: 'USD',
    activeSellerId: 'me',
    discountedTotalMinor: 1000,
    lines: [
      {
        id: 'line1',
        description: 'Book',
        unitPriceMinor: 200,
        quantity: 2,
        sellerId: 'me',
        quickItemId: 'book',
      },
      {
        id: 'line2',
        description: 'Vase',
        unitPriceMinor: 750,
        quantity: 1,
        sellerId: 'me',
        quickItemId: null,
      },
    ],
  });
});

it('restores the settings', () => {
  expect(app.state.settings).toMatchObject({
    language: 'de',
    appearance: 'dark',
    haptics: false,
    lastEventId: 'spring',
  });
});

it('finishes the removal of the deleted event', () => {
  expect([...app.storage.values.keys()].filter(key => key.includes('unpurged'))).toEqual([]);
});

it('continues the sale numbers', async () => {
  await expect(app.sell(100)).resolves.toMatchObject({ number: 4 });
});

it('adds a payout to the stored ones', async () => {
  await app.dispatch(recordPayout({ id: 'payout4', sellerId: 'me', amountMinor: 900 }));

  const { payouts } = (await app.relaunch()).state.openEvent;

  expect(payouts.map(payout => payout.id)).toEqual(['payout1', 'payout3', 'payout4']);
});
