import { useTranslation } from 'react-i18next';
import { useAmountInput } from '../../../components/money/useAmountInput';
import { Sheet } from '../../../components/overlays/Sheet';
import { Button } from '../../../components/ui/Button';
import { calculateCartTotal } from '../../../domain/cart';
import { validatePayment } from '../../../domain/sale';
import type { Cart } from '../../../domain/types';
import { TotalDue } from '../../shared/TotalDue';
import { CashEntry } from '../../shared/CashEntry';

interface CashSheetProps {
  draft: Cart;
  cashReceivedMinor: number;
  onChange(cashReceivedMinor: number): void;
  onClose(): void;
}

export function CashSheet({ draft, cashReceivedMinor, onChange, onClose }: CashSheetProps) {
  const { t } = useTranslation();
  const cash = useAmountInput(cashReceivedMinor);
  const totalMinor = calculateCartTotal(draft);
  const enteredMinor = cash.amountMinor ?? 0;

  function acceptCash() {
    onChange(enteredMinor);
    onClose();
  }

  return (
    <Sheet
      title={t('payment.title')}
      onClose={onClose}
      keys={<CashEntry totalMinor={totalMinor} cash={cash} />}
      footer={
        <Button
          flex={1}
          label={t('common.done')}
          isDisabled={validatePayment(draft, enteredMinor) !== null}
          onPress={acceptCash}
        />
      }
    >
      <TotalDue cart={draft} />
    </Sheet>
  );
}
