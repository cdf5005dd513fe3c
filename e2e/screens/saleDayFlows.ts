import type { ScreenDriver } from './ScreenDriver';

async function openSampleEvent(driver: ScreenDriver) {
  await driver.launch('scenario=sample');
  await driver.tap('Maple Street Sale');
}

export async function runCheckoutFlow(driver: ScreenDriver) {
  await openSampleEvent(driver);
  for (let tapCount = 0; tapCount < 3; tapCount++) {
    await driver.tap('Book');
  }
  await driver.tapLabel('checkout.custom');
  await driver.fill('customItem.description', 'Lamp');
  await driver.pressDigits('7');
  await driver.tap(/^[.,]$/);
  await driver.pressDigits('5');
  await driver.tap('Rosa');
  await driver.pressDigits('4');
  await driver.record('custom-item');
  await driver.discardSheet();
  await driver.record('cart');
  await driver.tap('Lamp');
  await driver.record('line');
  await driver.tapLabel('common.seller');
  await driver.record('seller-picker');
  await driver.closeSheet();
  await driver.closeSheet();
  await driver.tapLabel('deal.title');
  await driver.pressDigits('12');
  await driver.record('deal');
  await driver.pressDigits('0');
  await driver.record('deal-too-high');
  await driver.tapLabel('keypad.backspace');
  await driver.tapLabel('deal.accept');
  await driver.record('cart-with-deal');
  await driver.tapLabel('deal.remove');

  await driver.tapLabel('cart.pay');
  await driver.pressDigits('5');
  await driver.record('not-enough-cash');
  await driver.tap(/^\D*20\D*$/);
  await driver.record('payment');
  await driver.tapLabel('payment.complete');
  await driver.record('sale-saved');
  await driver.tap('Book');
  await driver.tapLabel('cart.clear');
  await driver.record('undo');
}

export async function runSetupFlow(driver: ScreenDriver) {
  await openSampleEvent(driver);
  await driver.openTab('Settings');
  await driver.record('settings');
  await driver.tapLabel('quickItems.title');
  await driver.record('quick-items');
  await driver.tap('Book');
  await driver.record('quick-item');
  await driver.closeSheet();
  await driver.goBack();
  await driver.tapLabel('sellers.title');
  await driver.record('sellers');
  await driver.tap('Rosa');
  await driver.record('seller');
  await driver.tapLabel('sellerForm.delete');
  await driver.record('seller-refusal');
  await driver.closeSheet();
  await driver.tap('Omar');
  await driver.tapLabel('sellerForm.delete');
  await driver.record('delete-seller');
  await driver.tapLabel('common.cancel');
  await driver.tapLabel('sellerForm.statement');
  await driver.record('empty-statement');
  await driver.goBack();
  await driver.tapLabel('addSellers.title');
  await driver.record('add-sellers');
  await driver.fill('addSellers.label', 'Mona\nrosa\n1-12');
  await driver.record('add-sellers-preview');
}

export async function runHistoryFlow(driver: ScreenDriver) {
  await openSampleEvent(driver);
  await driver.openTab('History');
  await driver.record('list');
  await driver.fill('history.search', 'zzz', 'searchbox');
  await driver.record('no-match');
  await driver.tapLabel('common.clearSearch');
  await driver.tap('Book, Lamp');
  await driver.record('sale');
  await driver.tapLabel('common.delete');
  await driver.record('delete');
  await driver.tapLabel('common.cancel');
  await driver.tapLabel('common.edit');
  await driver.record('edit');
  await driver.tap('Record');
  await driver.tap('Record');
  await driver.record('edit-not-enough-cash');

  await driver.tap(driver.t('payment.cashReceived'));
  await driver.tapLabel('payment.exact');
  await driver.record('edit-cash');
  await driver.tapLabel('common.done');
  await driver.tapLabel('common.save');
  await driver.record('edit-confirmation');
  await driver.tapLabel('common.cancel');
  await driver.tapLabel('cart.clear');
  await driver.record('edit-empty');
}

export async function runSettlementFlow(driver: ScreenDriver) {
  await openSampleEvent(driver);
  await driver.openTab('Reports');
  await driver.record('reports');
  await driver.scrollTo('reports.revenueByDay');
  await driver.record('reports-scrolled');
  await driver.tap('Rosa');
  await driver.record('statement');
  await driver.tapLabel('share.title');
  await driver.record('share');
  await driver.closeSheet();
  await driver.tapLabel('payout.payOut');
  await driver.record('payout');
  await driver.closeSheet();
  await driver.tapLabel('statement.paidOn');
  await driver.record('delete-payout');
  await driver.tapLabel('common.cancel');
  await driver.tap('Clothes');
  await driver.record('item-sales');
  await driver.goBack();
  await driver.goBack();
  await driver.tapLabel('endOfDay.title');
  await driver.record('end-of-day');
  await driver.tapLabel('cashCount.title');
  await driver.pressDigits('291');
  await driver.record('cash-count');
}
