import { drainMicrotasks, TestApp } from '../../../test/support/TestApp';
import { updateLine } from '../../domain/cart';
import { StorageFullError } from '../../services/storage/errors';
import { selectCart } from '../selectors/cart';
import { selectDayTotal } from '../selectors/openEvent';
import { changeCart } from './cart';
import { completeSale, deleteSale, saveSaleEdit, startSaleEdit } from './sales';

let app;

beforeEach(async () => {
  app = await TestApp.launchWithEvent();
});

describe('completeSale', () => {
  beforeEach(async () => {
    app.addLine(1350);
    await app.flush();
  });

  it('resolves with the sale', async () => {
    await expect(app.dispatch(completeSale(2000))).resolves.toMatchObject({
      number: 1,
      totalMinor: 1350,
      changeMinor: 650,
    });
  });

  it('empties the cart', async () => {
    await app.dispatch(completeSale(2000));

    expect(app.cart.lines).toEqual([]);
  });

  it('writes the sale and the summary in one call', async () => {
    app.storage.calls.length = 0;

    await app.dispatch(completeSale(2000));

    expect(app.storage.calls).toEqual([
      { method: 'setItems', keys: [`sale:${app.eventId}:1`, `summary:${app.eventId}`] },
    ]);
  });

  it('refuses too little cash', async () => {
    await expect(app.dispatch(completeSale(1349))).rejects.toMatchObject({
      issue: { code: 'notEnoughCash' },
    });
  });

  it('skips no number when a sale is retried after a full disk', async () => {
    app.storage.failWrites();
    await expect(app.dispatch(completeSale(2000))).rejects.toThrow(StorageFullError);
    app.storage.clearFaults();

    await app.dispatch(completeSale(2000));

    expect((await app.relaunch()).state.sales.list).toMatchObject([
      { number: 1, totalMinor: 1350 },
    ]);
  });

  describe('during a slow write', () => {
    let release;
    let firstTap;

    beforeEach(async () => {
      release = app.storage.holdCalls('setItems');
      firstTap = app.dispatch(completeSale(2000));
      await drainMicrotasks();
    });

    it('does not show the sale yet', () => {
      expect(app.saleNumbers).toEqual([]);
    });

    it('locks the cart', () => {
      app.addLine(100);

      expect(app.cart.lines).toHaveLength(1);
    });

    it('stores one sale for two taps', async () => {
      const secondTap = app.dispatch(completeSale(2000));
      release();
      await Promise.all([firstTap, secondTap]);

      await app.sell(100);

      expect((await app.relaunch()).state.sales.list).toMatchObject([
        { number: 1, totalMinor: 1350 },
        { number: 2, totalMinor: 100 },
      ]);
    });
  });
});

describe('saveSaleEdit', () => {
  beforeEach(async () => {
    const sale = await app.sell(500);
    app.addLine(750);
    app.dispatch(startSaleEdit(sale.id));
    app.dispatch(
      changeCart('draft', draft => updateLine(draft, draft.lines[0].id, { quantity: 2 })),
    );
    await app.dispatch(saveSaleEdit(selectCart(app.state, 'draft'), 1000));
  });

  it('replaces the stored sale under its number', async () => {
    expect((await app.relaunch()).state.sales.list).toMatchObject([
      { number: 1, totalMinor: 1000, editedAt: expect.any(String) },
    ]);
  });

  it("updates the day's total", () => {
    expect(selectDayTotal(app.state, '2027-05-15')).toEqual({ saleCount: 1, revenueMinor: 1000 });
  });

  it('does not change the live cart', () => {
    expect(app.cart.lines).toMatchObject([{ unitPriceMinor: 750, quantity: 1 }]);
  });
});

describe('deleteSale', () => {
  let deletedSale;

  beforeEach(async () => {
    await app.sell(100);
    deletedSale = await app.sell(200);
    await app.dispatch(deleteSale(deletedSale.id));
  });

  it('stores a tombstone without the content', () => {
    expect(JSON.parse(app.storage.values.get(`sale:${app.eventId}:2`))).toEqual({
      id: deletedSale.id,
      deleted: true,
    });
  });

  it('does not reuse the number after a relaunch', async () => {
    const relaunchedApp = await app.relaunch();

    await relaunchedApp.sell(300);

    expect(relaunchedApp.saleNumbers).toEqual([1, 3]);
  });
});
