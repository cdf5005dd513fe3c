import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/overlays/useConfirm';
import type { EventValues } from '../../domain/events';
import type { SalesEvent } from '../../domain/types';
import { useFormatters } from '../../i18n/hooks';
import { useAppDispatch } from '../../state/hooks';
import { previewEventUpdate, updateEvent } from '../../state/thunks/events';
import { useCommissionConfirmation } from '../shared/balanceConfirmations';

/** Returns a function that updates an event, and resolves with false if the user declines an effect. */
export function useEventUpdate(): (event: SalesEvent, values: EventValues) => Promise<boolean> {
  const { t } = useTranslation();
  const { getMoneyFormat } = useFormatters();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const confirmCommissionChange = useCommissionConfirmation();

  return async (event, values) => {
    const effects = await dispatch(previewEventUpdate(event.id, values));
    const isConfirmed = effects.hasCurrencyEffects
      ? await confirm({
          title: t('eventForm.changeCurrencyTitle', { currency: values.currency }),
          message: t('eventForm.changeCurrencyMessage'),
          confirmLabel: t('eventForm.changeCurrency'),
          isDestructive: true,
        })
      : await confirmCommissionChange(effects.changedPaidBalances, getMoneyFormat(event.currency));
    if (isConfirmed) {
      await dispatch(updateEvent(event.id, values));
    }
    return isConfirmed;
  };
}
