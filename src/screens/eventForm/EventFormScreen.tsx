import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/forms/DateField';
import { CommissionField, FormTextField } from '../../components/forms/FormTextField';
import { useToday } from '../../components/hooks/useToday';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Header } from '../../components/ui/Header';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { parseCommission } from '../../domain/commission';
import { getDefaultCurrency } from '../../domain/currency';
import { validateEventDates, validateEventName } from '../../domain/events';
import { useFormatters, useIssueMessage } from '../../i18n/hooks';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { createEvent } from '../../state/thunks/events';
import { openEvent } from '../../state/thunks/openEvent';
import type { ScreenProps } from '../routes';
import { useSaveAndLeave } from '../shared/useSaveAndLeave';
import { CurrencyField } from './components/CurrencyField';
import { useEventUpdate } from './useEventUpdate';

export function EventFormScreen({ navigation, route }: ScreenProps<'EventForm'>) {
  const { t } = useTranslation();
  const { formatCommission } = useFormatters();
  const { locale } = useServices();
  const dispatch = useAppDispatch();
  const getIssueMessage = useIssueMessage();
  const updateEvent = useEventUpdate();
  const today = useToday();
  const overview = useAppSelector(state => state.events[route.params.eventId ?? '']);
  const event = overview?.event;

  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      name: event?.name ?? '',
      startDate: event?.startDate ?? today,
      endDate: event?.endDate ?? null,
      currency: event?.currency ?? getDefaultCurrency(locale.getCurrencies()),
      commission: event?.commissionBasisPoints ? formatCommission(event.commissionBasisPoints) : '',
    },
  });
  const { field: currency } = useController({ control, name: 'currency' });
  const { field: startDate } = useController({
    control,
    name: 'startDate',
    rules: { deps: 'endDate' },
  });
  const { field: endDate } = useController({
    control,
    name: 'endDate',
    rules: {
      validate: (date, values) => getIssueMessage(validateEventDates(values.startDate, date)),
    },
  });

  const [saveEvent, isSaving] = useSaveAndLeave(formState.isDirty, leave =>
    handleSubmit(async ({ commission, ...fields }) => {
      const values = { ...fields, commissionBasisPoints: parseCommission(commission) ?? 0 };
      if (!event) {
        const eventId = await dispatch(createEvent(values, t('sellers.me')));
        await dispatch(openEvent(eventId));
        leave(() => navigation.replace('Sellers'));
      } else if (await updateEvent(event, values)) {
        leave(navigation.goBack);
      }
    })(),
  );

  return (
    <Screen
      hasTextInput
      header={<Header title={t(event ? 'eventForm.editTitle' : 'eventForm.newTitle')} />}
      footer={<Button flex={1} label={t('common.save')} isBusy={isSaving} onPress={saveEvent} />}
    >
      <ScrollBody>
        <Card>
          <FormTextField
            control={control}
            name="name"
            label={t('common.name')}
            placeholder={t('eventForm.namePlaceholder')}
            validate={validateEventName}
            autoFocus={!event}
            autoCapitalize="words"
          />
          <DateField
            label={t('eventForm.starts')}
            value={startDate.value}
            onChange={startDate.onChange}
          />
          <DateField
            label={t('eventForm.ends')}
            value={endDate.value}
            minimumDate={startDate.value}
            error={formState.errors.endDate?.message}
            onChange={endDate.onChange}
            clearing={{ label: t('eventForm.clearEndDate'), onPress: () => endDate.onChange(null) }}
          />
          <CurrencyField
            currency={currency.value}
            isLocked={(overview?.summary.saleCount ?? 0) > 0}
            onChange={currency.onChange}
          />
        </Card>
        <Card>
          <CommissionField
            control={control}
            name="commission"
            label={t('eventForm.commission')}
            placeholder="0"
            hint={t('eventForm.commissionHint')}
          />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
