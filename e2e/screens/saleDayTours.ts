import type { Visitor } from './Visitor';

async function openSampleEvent(visitor: Visitor) {
  await visitor.launch('scenario=sample');
  await visitor.tap('Maple Street Sale');
}

export async function visitCheckout(visitor: Visitor) {
  await openSampleEvent(visitor);
  for (let tapCount = 0; tapCount < 3; tapCount++) {
    await visitor.tap('Book');
  }
  await visitor.tapLabel('checkout.custom');
  await visitor.fill('customItem.description', 'Lamp');
  await visitor.pressDigits('7');
  await visitor.tap(/^[.,]$/);
  await visitor.pressDigits('5');
  await visitor.tap('Rosa');
  await visitor.pressDigits('4');
  await visitor.record('custom-item');
  await visitor.closeSheet();
  await visitor.record('cart');
  await visitor.tap('Lamp');
  await visitor.record('line');
  await visitor.tapLabel('common.seller');
  await visitor.record('seller-picker');
  await visitor.closeSheet();
  await visitor.closeSheet();
  await visitor.tapLabel('deal.title');
  await visitor.pressDigits('12');
  await visitor.record('deal');
  await visitor.pressDigits('0');
  await visitor.record('deal-too-high');
  await visitor.tapLabel('keypad.backspace');
  await visitor.tapLabel('deal.accept');
  await visitor.record('cart-with-deal');
  await visitor.tapLabel('deal.remove');
  await visitor.tapLabel('cart.clear');
  await visitor.record('undo');
  await visitor.tapLabel('common.undo');
  await visitor.tapLabel('cart.pay');
  await visitor.pressDigits('5');
  await visitor.record('not-enough-cash');
  await visitor.tap(/^\D*20\D*$/);
  await visitor.record('payment');
  await visitor.tapLabel('payment.complete');
  await visitor.record('sale-saved');
}

export async function visitSetup(visitor: Visitor) {
  await openSampleEvent(visitor);
  await visitor.openTab('Settings');
  await visitor.record('settings');
  await visitor.tapLabel('quickItems.title');
  await visitor.record('quick-items');
  await visitor.tap('Book');
  await visitor.record('quick-item');
  await visitor.closeSheet();
  await visitor.goBack();
  await visitor.tapLabel('sellers.title');
  await visitor.record('sellers');
  await visitor.tap('Rosa');
  await visitor.record('seller');
  await visitor.tapLabel('sellerForm.delete');
  await visitor.record('seller-refusal');
  await visitor.closeSheet();
  await visitor.tapLabel('addSellers.title');
  await visitor.record('add-sellers');
  await visitor.fill('addSellers.label', 'Mona\nrosa\n1-12');
  await visitor.record('add-sellers-preview');
}

export async function visitHistory(visitor: Visitor) {
  await openSampleEvent(visitor);
  await visitor.openTab('History');
  await visitor.record('list');
  await visitor.fill('history.search', 'zzz', 'searchbox');
  await visitor.record('no-match');
  await visitor.tapLabel('common.clearSearch');
  await visitor.tap('Book, Lamp');
  await visitor.record('sale');
  await visitor.tapLabel('common.delete');
  await visitor.record('delete');
  await visitor.tapLabel('common.cancel');
  await visitor.tapLabel('common.edit');
  await visitor.record('edit');
  await visitor.tap('Record');
  await visitor.tap('Record');
  await visitor.record('edit-not-enough-cash');
  await visitor.tapLabel('cart.clear');
  await visitor.record('edit-empty');
  await visitor.tapLabel('common.undo');
  await visitor.tap(visitor.t('payment.cashReceived'));
  await visitor.tapLabel('payment.exact');
  await visitor.record('edit-cash');
  await visitor.tapLabel('common.done');
  await visitor.tapLabel('common.save');
  await visitor.record('edit-confirmation');
}

export async function visitSettlement(visitor: Visitor) {
  await openSampleEvent(visitor);
  await visitor.openTab('Reports');
  await visitor.record('reports');
  await visitor.scrollTo('reports.revenueByDay');
  await visitor.record('reports-scrolled');
  await visitor.tap('Rosa');
  await visitor.record('statement');
  await visitor.tapLabel('share.title');
  await visitor.record('share');
  await visitor.closeSheet();
  await visitor.tapLabel('payout.payOut');
  await visitor.record('payout');
  await visitor.closeSheet();
  await visitor.tap('Clothes');
  await visitor.record('item-sales');
  await visitor.goBack();
  await visitor.goBack();
  await visitor.tapLabel('endOfDay.title');
  await visitor.record('end-of-day');
  await visitor.tapLabel('cashCount.title');
  await visitor.pressDigits('291');
  await visitor.record('cash-count');
}
