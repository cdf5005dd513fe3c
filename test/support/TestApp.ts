import { calculateCartTotal } from '../../src/domain/cart';
import { selectCart } from '../../src/state/selectors/cart';
import { selectSellers } from '../../src/state/selectors/openEvent';
import { createAppStore } from '../../src/state/store';
import { addCartLine } from '../../src/state/thunks/cart';
import { createEvent } from '../../src/state/thunks/events';
import { flushPersistedState, launchApp } from '../../src/state/thunks/launch';
import { openEvent } from '../../src/state/thunks/openEvent';
import { completeSale } from '../../src/state/thunks/sales';
import { createFakeServices } from '../fakes/createFakeServices';
import { FakeStorage } from '../fakes/FakeStorage';
import { buildEventValues } from './builders';

/** Resolves once every promise that waits for neither a timer nor a held call has settled. */
export function drainMicrotasks() {
  return new Promise(resolve => setImmediate(resolve));
}

/** The real store and thunks on fake services, without screens. */
export class TestApp {
  readonly onPersistError = jest.fn();
  readonly services;
  readonly dispatch;
  private readonly store;

  constructor(readonly storage = new FakeStorage()) {
    const getCurrentTime = () => new Date('2027-05-15T10:00');
    this.services = createFakeServices({ storage, getCurrentTime });
    this.store = createAppStore(this.services, this.onPersistError);
    this.dispatch = this.store.dispatch;
  }

  static async launch(storage?) {
    const app = new TestApp(storage);
    await app.dispatch(launchApp());
    await app.flush();
    return app;
  }

  /** Launches on empty storage and opens a new event whose only seller is `Me`. */
  static async launchWithEvent(eventOverrides = {}) {
    const app = await TestApp.launch();
    await app.openEvent(await app.createEvent(eventOverrides));
    return app;
  }

  get state() {
    return this.store.getState();
  }

  get eventId() {
    return this.state.openEvent.eventId;
  }

  get cart() {
    return selectCart(this.state, 'checkout');
  }

  get saleNumbers() {
    return this.state.sales.list.map(sale => sale.number);
  }

  getSellerId(name) {
    return selectSellers(this.state).find(seller => seller.name === name).id;
  }

  /** Waits for the cart and settings writes and for every queued storage task. */
  async flush() {
    await this.dispatch(flushPersistedState());
    await drainMicrotasks();
  }

  createEvent(overrides = {}) {
    return this.dispatch(createEvent(buildEventValues(overrides), 'Me'));
  }

  async openEvent(eventId) {
    await this.dispatch(openEvent(eventId));
    await this.flush();
  }

  addLine(unitPriceMinor, sellerName = 'Me') {
    const sellerId = this.getSellerId(sellerName);
    return this.dispatch(
      addCartLine('checkout', { description: 'Lamp', unitPriceMinor, quantity: 1, sellerId }),
    );
  }

  /** Adds one line and pays the cart's total exactly. */
  sell(unitPriceMinor, sellerName = 'Me') {
    this.addLine(unitPriceMinor, sellerName);
    return this.dispatch(completeSale(calculateCartTotal(selectCart(this.state, 'checkout'))));
  }

  /**
   * Returns a new app on a copy of what is stored now, as after a kill, with the same event open.
   * `replacedValues` overwrite stored values by key.
   */
  async relaunch(replacedValues = {}) {
    const storage = this.storage.clone();
    Object.entries(replacedValues).forEach(([key, value]) => storage.values.set(key, value));
    const app = await TestApp.launch(storage);
    if (this.eventId in app.state.events) {
      await app.openEvent(this.eventId);
    }
    return app;
  }
}
