import { buildSellerValues } from '../../../test/support/builders';
import { getThrownIssue } from '../../../test/support/getThrownIssue';
import { drainMicrotasks, TestApp } from '../../../test/support/TestApp';
import { selectSellers } from '../selectors/openEvent';
import { createSeller, createSellersFromList, deleteSeller, updateSeller } from './sellers';
import { recordPayout } from './settlement';

let app;
let benId;

const getSellerNames = ({ state }) => selectSellers(state).map(seller => seller.name);
const hideSeller = name =>
  app.dispatch(updateSeller(app.getSellerId(name), buildSellerValues(name, { hidden: true })));

beforeEach(async () => {
  app = await TestApp.launchWithEvent();
  benId = await app.dispatch(createSeller(buildSellerValues('Ben', { color: '#DC2626' })));
});

it('refuses the second of two overlapping sellers with one name', async () => {
  void app.dispatch(createSeller(buildSellerValues('Cy')));

  await expect(app.dispatch(createSeller(buildSellerValues('CY')))).rejects.toMatchObject({
    issue: { code: 'sellerNameTaken', name: 'Cy' },
  });
});

it('gives each seller of a list the least-used color', async () => {
  await app.dispatch(createSellersFromList('1-2'));

  expect(selectSellers(app.state).slice(2)).toMatchObject([
    { name: '1', color: '#FACC15' },
    { name: '2', color: '#7C3AED' },
  ]);
});

it('refuses the 1,001st seller', async () => {
  await app.dispatch(createSellersFromList('1-998'));

  await expect(app.dispatch(createSeller(buildSellerValues('Cy')))).rejects.toMatchObject({
    issue: { code: 'tooManySellers' },
  });
});

it("changes the letter case of a seller's own name", async () => {
  await app.dispatch(updateSeller(benId, buildSellerValues(' BEN ')));

  expect(getSellerNames(await app.relaunch())).toEqual(['Me', 'BEN']);
});

it('refuses to hide the last visible seller', async () => {
  await hideSeller('Me');

  await expect(hideSeller('Ben')).rejects.toMatchObject({ issue: { code: 'lastVisibleSeller' } });
});

describe('deleteSeller', () => {
  it('deletes a seller without records', async () => {
    await app.dispatch(deleteSeller(benId));

    expect(getSellerNames(await app.relaunch())).toEqual(['Me']);
  });

  it.each([
    ['sellerHasSales', () => app.sell(100, 'Ben')],
    [
      'sellerHasPayouts',
      () => app.dispatch(recordPayout({ id: 'payout', sellerId: benId, amountMinor: 100 })),
    ],
    ['sellerInCart', () => app.addLine(100, 'Ben')],
    ['lastVisibleSeller', () => hideSeller('Me')],
  ])('refuses with %s', async (code, arrange) => {
    await arrange();

    await expect(app.dispatch(deleteSeller(benId))).rejects.toMatchObject({
      issue: { code, name: 'Ben' },
    });
  });

  it('refuses a cart line for the seller while the deletion is being written', async () => {
    app.storage.holdCalls('setItems');
    void app.dispatch(deleteSeller(benId));
    await drainMicrotasks();

    expect(getThrownIssue(() => app.addLine(100, 'Ben'))).toEqual({ code: 'sellerMissing' });
  });
});
