import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../components/hooks/useAnnouncement';
import { AmountBox } from '../../components/money/AmountBox';
import { AmountShortcuts } from '../../components/money/AmountShortcuts';
import { Keypad } from '../../components/money/Keypad';
import type { AmountInput } from '../../components/money/useAmountInput';
import { Columns } from '../../components/ui/Columns';
import { joinLabel } from '../../components/ui/joinLabel';
import { getCashSuggestions } from '../../domain/suggestions';
import { useMoney } from '../../i18n/hooks';

interface CashEntryProps {
  totalMinor: number;
  cash: AmountInput;
}

/** The cash received beside the change due, or beside the amount that is still missing. */
function CashAndChange({ totalMinor, cash }: CashEntryProps) {
  const { t } = useTranslation();
  const money = useMoney();
  const isEntered = cash.amountMinor !== null;
  const changeMinor = cash.amountMinor === null ? 0 : cash.amountMinor - totalMinor;
  const isShort = changeMinor < 0;
  const enteredColor = isShort ? 'error' : 'text';
  const enteredTone = isShort ? 'error' : 'success';
  const result = isShort
    ? {
        label: t('validation.notEnoughCash'),
        amount: t('payment.missing', { amount: money.format(-changeMinor) }),
      }
    : { label: t('payment.changeDue'), amount: money.format(changeMinor) };
  useAnnouncement(isEntered ? joinLabel(result.label, result.amount) : '');

  return (
    <Columns>
      <AmountBox
        label={t('payment.cashReceived')}
        amount={money.format(cash.amountMinor ?? 0)}
        amountColor={isEntered ? enteredColor : 'textSecondary'}
      />
      <AmountBox
        {...result}
        tone={isEntered ? enteredTone : 'neutral'}
        amountColor="textSecondary"
      />
    </Columns>
  );
}

/** The cash and change above their shortcuts and keypad, for a sheet's `keys`. */
export function CashEntry({ totalMinor, cash }: CashEntryProps) {
  const { t } = useTranslation();
  const money = useMoney();
  const shortcuts = [
    { label: t('payment.exact'), amountMinor: totalMinor },
    ...getCashSuggestions(totalMinor, money.currency).map(amountMinor => ({
      label: money.formatShort(amountMinor),
      amountMinor,
    })),
  ];
  return (
    <>
      <CashAndChange totalMinor={totalMinor} cash={cash} />
      <AmountShortcuts shortcuts={shortcuts} input={cash} />
      <Keypad onKeyPress={cash.pressKey} />
    </>
  );
}
