import type { ScreenDriver } from './ScreenDriver';

export async function runFirstLaunchFlow(driver: ScreenDriver) {
  await driver.launch();
  await driver.record('events');
  await driver.tapLabel('events.create');
  await driver.tapLabel('common.save');
  await driver.record('event-form-error');
  await driver.fill('common.name', 'Spring Sale');
  await driver.tapLabel('eventForm.currency');
  await driver.record('currencies');
  await driver.fill('eventForm.searchCurrencies', 'zzz', 'searchbox');
  await driver.record('currencies-no-match');
  await driver.closeSheet();
  await driver.tapLabel('eventForm.ends');
  await driver.record('date');
  await driver.tapLabel('common.done');
  await driver.goBack();
  await driver.record('discard');
  await driver.tapLabel('discard.cancel');
  await driver.tapLabel('common.save');
  await driver.record('sellers');
  await driver.tapLabel('sellers.add');
  await driver.record('new-seller');
  await driver.closeSheet();
  await driver.tapLabel('sellers.startSelling');
  await driver.record('checkout');
  await driver.tapLabel('cashCount.startingCash');
  await driver.record('starting-cash');
  await driver.closeSheet();
  await driver.openTab('History');
  await driver.record('history');
  await driver.openTab('Reports');
  await driver.record('reports');
  await driver.tapLabel('endOfDay.title');
  await driver.record('end-of-day');
  await driver.goBack();
  await driver.openTab('Settings');
  await driver.tapLabel('quickItems.title');
  await driver.record('quick-items');
  await driver.tapLabel('quickItems.add');
  await driver.record('new-quick-item');
}

export async function runEventsFlow(driver: ScreenDriver) {
  await driver.launch('scenario=sample');
  await driver.record('list');
  await driver.tapLabel('events.menu');
  await driver.record('menu');
  await driver.tapLabel('common.delete');
  await driver.record('delete');
  await driver.tapLabel('common.cancel');
  await driver.tapLabel('events.menu');
  await driver.tapLabel('common.edit');
  await driver.record('edit');
  await driver.fill('eventForm.commission', '15');
  await driver.tapLabel('common.save');
  await driver.record('commission-change');
  await driver.tapLabel('commissionChange.confirm');
  await driver.tapLabel('events.archived');
  await driver.record('archived');
  await driver.goBack();
  await driver.tapLabel('tabs.Settings');
  await driver.tapLabel('settings.language');
  await driver.record('language');
}

export async function runFailuresFlow(driver: ScreenDriver) {
  await driver.launch('storage=unreadable');
  await driver.record('launch');
  await driver.launch('storage=newer');
  await driver.record('newer-format');
  await driver.launch('scenario=sample&storage=stalledSales');
  await driver.tap('Maple Street Sale');
  await driver.record('event-loading');
  await driver.launch('scenario=sample&storage=unreadableSales');
  await driver.tap('Maple Street Sale');
  await driver.record('event-failed');
  await driver.launch('scenario=damaged&storage=full');
  await driver.record('damaged-events');
  await driver.tap('Maple Street Sale');
  await driver.openTab('Reports');
  await driver.record('damaged-reports');
  await driver.openTab('Checkout');
  await driver.tap('Book');
  await driver.tapLabel('cart.pay');
  await driver.tapLabel('payment.exact');
  await driver.tapLabel('payment.complete');
  await driver.record('storage-full');
}
