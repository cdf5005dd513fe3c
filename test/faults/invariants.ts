import assert from 'node:assert/strict';
import { calculateSellerBalances } from '../../src/domain/settlement';
import { selectLedger, selectUnreadableRecordCount } from '../../src/state/selectors/openEvent';
import { projectOpenEvent, projectOverview } from './projection';
import { calculateBalanceDue, calculateSellerEarnings, sum } from './referenceModel';

// These run after every step, so they use `assert`, which is much faster than `expect`.

function assertSummaryEqualsSales({ sellers, summary }, event) {
  assert.equal(summary.saleCount, event.sales.length);
  assert.equal(summary.revenueMinor, sum(event.sales.map(sale => sale.totalMinor)));
  assert.equal(summary.revenueMinor, sum(Object.values(summary.earningsBySellerId)));
  for (const { id, name } of sellers) {
    assert.equal(summary.earningsBySellerId[id] ?? 0, calculateSellerEarnings(event, name));
  }
}

function assertBalancesReconcile(state, event) {
  const balances = calculateSellerBalances(selectLedger(state));
  for (const { seller, balanceDueMinor } of balances) {
    assert.equal(balanceDueMinor, calculateBalanceDue(event, seller));
  }
  assert.equal(
    sum(balances.flatMap(item => [item.commissionMinor, item.paidMinor, item.balanceDueMinor])),
    sum(event.sales.map(sale => sale.totalMinor)),
  );
}

/** Asserts that the store holds exactly the records of `model`, as far as it has loaded them. */
export function assertStateMatchesModel(state, model) {
  const overviews = Object.values(state.events);
  assert.deepEqual(overviews.map(({ event }) => event.name).sort(), Object.keys(model).sort());
  assert.equal(state.launch.unreadableEventCount, 0);
  for (const overview of overviews) {
    const event = model[overview.event.name];
    assert.deepEqual({ ...event, ...projectOverview(overview) }, event);
    assertSummaryEqualsSales(overview, event);
  }
  if (state.openEvent.status === 'ready') {
    const event = model[state.events[state.openEvent.eventId].event.name];
    assert.deepEqual(projectOpenEvent(state), event);
    assert.equal(selectUnreadableRecordCount(state), 0);
    assertBalancesReconcile(state, event);
  }
}

/** Asserts that every cart can be sold: it is unsold, and its currency and sellers exist. */
export function assertCartsAreCurrent(state, soldCartIds) {
  assert.equal(state.launch.isCartLost, false);
  for (const [eventId, cart] of Object.entries(state.carts.byEventId)) {
    const { event, sellers } = state.events[eventId];
    assert.ok(!soldCartIds.has(cart.id), `The sold cart ${cart.id} has returned`);
    assert.equal(cart.currency, event.currency);
    for (const { sellerId } of cart.lines) {
      assert.ok(
        sellers.some(seller => seller.id === sellerId),
        `The cart has a line of the deleted seller ${sellerId}`,
      );
    }
  }
}

/** Asserts that no key of a deleted event remains. */
export function assertNoOrphanedKeys(state, storedKeys) {
  const orphanedKeys = storedKeys.filter(key => {
    const [recordType, eventId] = key.split(':');
    return recordType !== 'event' && eventId !== undefined && !(eventId in state.events);
  });
  assert.deepEqual(orphanedKeys, []);
}
