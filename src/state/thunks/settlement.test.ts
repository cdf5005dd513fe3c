import { TestApp } from '../../../test/support/TestApp';
import { calculateSellerBalances } from '../../domain/settlement';
import { selectLedger } from '../selectors/openEvent';
import { deleteSale } from './sales';
import { deletePayout, recordPayout, saveCashCount } from './settlement';

let app;

const payMe = amountMinor =>
  app.dispatch(recordPayout({ id: 'payout', sellerId: app.getSellerId('Me'), amountMinor }));
const loadStoredDetails = async () => (await app.relaunch()).state.openEvent;

beforeEach(async () => {
  app = await TestApp.launchWithEvent();
  await app.sell(1500);
});

it('stores one payout for two taps', async () => {
  await Promise.all([payMe(1500), payMe(1500)]);

  expect((await loadStoredDetails()).payouts).toMatchObject([{ amountMinor: 1500 }]);
});

it('refuses a payout of 0', async () => {
  await expect(payMe(0)).rejects.toMatchObject({ issue: { code: 'payoutZero' } });
});

it('leaves a paid seller overpaid when their sale is deleted', async () => {
  const sale = await app.sell(500);
  await payMe(2000);

  await app.dispatch(deleteSale(sale.id));

  expect(calculateSellerBalances(selectLedger(app.state))).toMatchObject([
    { balanceDueMinor: -500 },
  ]);
});

it('deletes a payout', async () => {
  await payMe(1500);

  await app.dispatch(deletePayout('payout'));

  expect(await loadStoredDetails()).toMatchObject({ payouts: [], unreadablePayoutCount: 0 });
});

it('deletes a payout that has the ID of an earlier, deleted one', async () => {
  await payMe(1500);
  await app.dispatch(deletePayout('payout'));
  await payMe(1000);

  await app.dispatch(deletePayout('payout'));

  expect((await loadStoredDetails()).payouts).toEqual([]);
});

it('keeps the latest cash count of each day', async () => {
  for (const [date, countedCashMinor] of [
    ['2027-05-15', 100],
    ['2027-05-16', 200],
    ['2027-05-16', 300],
  ]) {
    await app.dispatch(saveCashCount({ date, openingFloatMinor: 0, countedCashMinor }));
  }

  expect((await loadStoredDetails()).cashCounts).toMatchObject([
    { date: '2027-05-15', countedCashMinor: 100 },
    { date: '2027-05-16', countedCashMinor: 300 },
  ]);
});
