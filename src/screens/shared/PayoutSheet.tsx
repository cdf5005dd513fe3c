import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../components/hooks/useAsyncAction';
import { AmountDisplay } from '../../components/money/AmountDisplay';
import { Keypad } from '../../components/money/Keypad';
import { useAmountInput } from '../../components/money/useAmountInput';
import { Sheet } from '../../components/overlays/Sheet';
import { showToast } from '../../components/overlays/toast';
import { Button } from '../../components/ui/Button';
import { RowCard } from '../../components/ui/Card';
import { AmountRow } from '../../components/ui/Row';
import { SecondaryText } from '../../components/ui/Text';
import { validateAmount } from '../../domain/money';
import { getPayoutLimit, type SellerBalance } from '../../domain/settlement';
import { useMoney } from '../../i18n/hooks';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../state/hooks';
import { recordPayout } from '../../state/thunks/settlement';
import { IncompleteTotalsBanner } from './UnreadableRecordBanners';

interface PayoutSheetProps {
  balance: SellerBalance;
  onClose(): void;
}

/** Records a payout or, for an overpaid seller, the money that they return. */
export function PayoutSheet({ balance: { seller, balanceDueMinor }, onClose }: PayoutSheetProps) {
  const { t } = useTranslation();
  const money = useMoney();
  const dispatch = useAppDispatch();
  const services = useServices();
  const [payoutId] = useState(() => services.generateId());
  const initialMinor = Math.abs(balanceDueMinor) || null;
  const input = useAmountInput(initialMinor, amountMinor =>
    validateAmount(amountMinor, getPayoutLimit(balanceDueMinor)),
  );
  const kind = balanceDueMinor < 0 ? 'return' : 'payout';
  const enteredMinor = input.amountMinor ?? 0;
  const amountMinor = kind === 'return' ? -enteredMinor : enteredMinor;
  const remainingMinor = balanceDueMinor - amountMinor;

  const [savePayout, isSaving] = useAsyncAction(async () => {
    await dispatch(recordPayout({ id: payoutId, sellerId: seller.id, amountMinor }));
    onClose();
    const message = t(`${kind}.saved`, { name: seller.name, amount: money.format(enteredMinor) });
    showToast({ tone: 'success', message });
  });

  return (
    <Sheet
      title={t(`${kind}.title`, { name: seller.name })}
      onClose={onClose}
      isDirty={input.amountMinor !== initialMinor}
      isBusy={isSaving}
      keys={<Keypad onKeyPress={input.pressKey} />}
      footer={
        <Button
          flex={1}
          icon="check"
          label={t(`${kind}.confirm`)}
          isBusy={isSaving}
          onPress={savePayout}
        />
      }
    >
      <IncompleteTotalsBanner />
      <SecondaryText align="center">{t(`${kind}.amount`)}</SecondaryText>
      <AmountDisplay label={t(`${kind}.amount`)} input={input} />
      <RowCard isInset>
        <AmountRow label={t(`${kind}.before`)} amount={money.format(Math.abs(balanceDueMinor))} />
        <AmountRow
          label={t(remainingMinor < 0 ? 'return.after' : 'payout.after')}
          amount={money.format(Math.abs(remainingMinor))}
        />
      </RowCard>
    </Sheet>
  );
}
