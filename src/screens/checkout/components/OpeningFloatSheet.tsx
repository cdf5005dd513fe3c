import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import { AmountDisplay } from '../../../components/money/AmountDisplay';
import { Keypad } from '../../../components/money/Keypad';
import { useAmountInput } from '../../../components/money/useAmountInput';
import { Sheet } from '../../../components/overlays/Sheet';
import { Button } from '../../../components/ui/Button';
import { SecondaryText } from '../../../components/ui/Text';
import type { LocalDate } from '../../../domain/types';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectCashCount } from '../../../state/selectors/openEvent';
import { saveCashCount } from '../../../state/thunks/settlement';

export function OpeningFloatSheet({ date, onClose }: { date: LocalDate; onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const cashCount = useAppSelector(state => selectCashCount(state, date));
  const initialMinor = cashCount?.openingFloatMinor ?? null;
  const input = useAmountInput(initialMinor);

  const [saveOpeningFloat, isSaving] = useAsyncAction(async () => {
    const countedCashMinor = cashCount?.countedCashMinor ?? null;
    await dispatch(
      saveCashCount({ date, openingFloatMinor: input.amountMinor ?? 0, countedCashMinor }),
    );
    onClose();
  });

  return (
    <Sheet
      title={t('cashCount.startingCash')}
      onClose={onClose}
      isDirty={input.amountMinor !== initialMinor}
      isBusy={isSaving}
      keys={<Keypad onKeyPress={input.pressKey} />}
      footer={
        <Button flex={1} label={t('common.save')} isBusy={isSaving} onPress={saveOpeningFloat} />
      }
    >
      <SecondaryText align="center">{t('cashCount.startingCashHint')}</SecondaryText>
      <AmountDisplay label={t('cashCount.startingCash')} input={input} />
    </Sheet>
  );
}
