import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { ConfirmOptions } from '../../components/overlays/Dialog';
import { useConfirm } from '../../components/overlays/useConfirm';
import { findChangedPaidBalances, type SellerBalance } from '../../domain/settlement';
import {
  applyChangeToEarnings,
  calculateTotalDifference,
  type SaleChange,
} from '../../domain/summary';
import { useMoney } from '../../i18n/hooks';
import type { MoneyFormat } from '../../i18n/moneyFormat';
import { useAppStore } from '../../state/hooks';
import { selectLedger } from '../../state/selectors/openEvent';

const MAX_NAMED_SELLERS = 3;

/** Describes the new `balances` of sellers who have been paid; `undefined` when there are none. */
function describeBalances(t: TFunction, money: MoneyFormat, balances: SellerBalance[]) {
  if (balances.length > MAX_NAMED_SELLERS) {
    return t('balanceChange.many', { count: balances.length });
  }
  const sentences = balances.map(({ seller, balanceDueMinor }) => {
    const values = { name: seller.name, amount: money.format(Math.abs(balanceDueMinor)) };
    if (balanceDueMinor === 0) {
      return t('balanceChange.settled', values);
    }
    return t(balanceDueMinor > 0 ? 'balanceChange.owed' : 'balanceChange.overpaid', values);
  });
  return sentences.join('\n') || undefined;
}

/** Returns a function that asks before a new rate alters `changedPaidBalances`, if there are any. */
export function useCommissionConfirmation() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return async (changedPaidBalances: SellerBalance[], money: MoneyFormat): Promise<boolean> =>
    changedPaidBalances.length === 0 ||
    confirm({
      title: t('commissionChange.title'),
      warning: describeBalances(t, money, changedPaidBalances),
      message: t('commissionChange.message'),
      confirmLabel: t('commissionChange.confirm'),
    });
}

/** Returns a function that asks before a sale's edit or deletion, naming the cash and balances. */
export function useSaleChangeConfirmation() {
  const { t } = useTranslation();
  const money = useMoney();
  const store = useAppStore();
  const confirm = useConfirm();

  function describeDifference(differenceMinor: number): string {
    if (differenceMinor === 0) {
      return t('saleChange.sameTotal');
    }
    const amount = money.format(Math.abs(differenceMinor));
    return t(differenceMinor > 0 ? 'saleChange.collect' : 'saleChange.giveBack', { amount });
  }

  return (change: SaleChange, options: Pick<ConfirmOptions, 'title' | 'confirmLabel'>) => {
    const ledger = selectLedger(store.getState());
    const earningsBySellerId = applyChangeToEarnings(ledger.earningsBySellerId, change);
    const difference = describeDifference(calculateTotalDifference(change));
    const isDeletion = change.added === null;
    return confirm({
      ...options,
      warning: describeBalances(t, money, findChangedPaidBalances(ledger, { earningsBySellerId })),
      message: isDeletion ? `${difference} ${t('saleChange.permanent')}` : difference,
      isDestructive: isDeletion,
    });
  };
}
