import type { Visitor } from './Visitor';

export async function visitFirstLaunch(visitor: Visitor) {
  await visitor.launch();
  await visitor.record('events');
  await visitor.tapLabel('events.create');
  await visitor.tapLabel('common.save');
  await visitor.record('event-form-error');
  await visitor.fill('common.name', 'Spring Sale');
  await visitor.tapLabel('eventForm.currency');
  await visitor.record('currencies');
  await visitor.fill('eventForm.searchCurrencies', 'zzz', 'searchbox');
  await visitor.record('currencies-no-match');
  await visitor.closeSheet();
  await visitor.tapLabel('eventForm.ends');
  await visitor.record('date');
  await visitor.tapLabel('common.done');
  await visitor.goBack();
  await visitor.record('discard');
  await visitor.tapLabel('discard.cancel');
  await visitor.tapLabel('common.save');
  await visitor.record('sellers');
  await visitor.tapLabel('sellers.add');
  await visitor.record('new-seller');
  await visitor.closeSheet();
  await visitor.tapLabel('sellers.startSelling');
  await visitor.record('checkout');
  await visitor.tapLabel('cashCount.startingCash');
  await visitor.record('starting-cash');
  await visitor.closeSheet();
  await visitor.openTab('History');
  await visitor.record('history');
  await visitor.openTab('Reports');
  await visitor.record('reports');
  await visitor.tapLabel('endOfDay.title');
  await visitor.record('end-of-day');
  await visitor.goBack();
  await visitor.openTab('Settings');
  await visitor.tapLabel('quickItems.title');
  await visitor.record('quick-items');
  await visitor.tapLabel('quickItems.add');
  await visitor.record('new-quick-item');
}

export async function visitEvents(visitor: Visitor) {
  await visitor.launch('scenario=sample');
  await visitor.record('list');
  await visitor.tapLabel('events.menu');
  await visitor.record('menu');
  await visitor.tapLabel('common.delete');
  await visitor.record('delete');
  await visitor.tapLabel('common.cancel');
  await visitor.tapLabel('events.menu');
  await visitor.tapLabel('common.edit');
  await visitor.record('edit');
  await visitor.fill('eventForm.commission', '15');
  await visitor.tapLabel('common.save');
  await visitor.record('commission-change');
  await visitor.tapLabel('commissionChange.confirm');
  await visitor.tapLabel('events.archived');
  await visitor.record('archived');
  await visitor.goBack();
  await visitor.tapLabel('tabs.Settings');
  await visitor.tapLabel('settings.language');
  await visitor.record('language');
}

export async function visitFailures(visitor: Visitor) {
  await visitor.launch('storage=unreadable');
  await visitor.record('launch');
  await visitor.launch('storage=newer');
  await visitor.record('newer-format');
  await visitor.launch('scenario=sample&storage=stalledSales');
  await visitor.tap('Maple Street Sale');
  await visitor.record('event-loading');
  await visitor.launch('scenario=sample&storage=unreadableSales');
  await visitor.tap('Maple Street Sale');
  await visitor.record('event-failed');
  await visitor.launch('scenario=damaged&storage=full');
  await visitor.record('damaged-events');
  await visitor.tap('Maple Street Sale');
  await visitor.openTab('Reports');
  await visitor.record('damaged-reports');
  await visitor.openTab('Checkout');
  await visitor.tap('Book');
  await visitor.tapLabel('cart.pay');
  await visitor.tapLabel('payment.exact');
  await visitor.tapLabel('payment.complete');
  await visitor.record('storage-full');
}
