import { useContext, useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalDate } from '../../domain/types';
import { useFormatters } from '../../i18n/hooks';
import { useServices } from '../../services/ServicesContext';
import type { DatePickerOptions, InlineDatePickerProps } from '../../services/types';
import { ColorSchemeContext, useColors } from '../../theme/theme';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useToday } from '../hooks/useToday';
import { useShowOverlay } from '../overlays/OverlayProvider';
import { Sheet } from '../overlays/Sheet';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { SelectField } from './SelectField';

interface DateFieldProps {
  label: string;
  value: LocalDate | null;
  minimumDate?: LocalDate;
  error?: string;
  onChange(date: LocalDate): void;
  clearing?: { label: string; onPress(): void };
}

export function DateField({
  label,
  value,
  minimumDate,
  error,
  onChange,
  clearing,
}: DateFieldProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { datePicker } = useServices();
  const showOverlay = useShowOverlay();
  const today = useToday();

  const [openPicker] = useAsyncAction(async () => {
    const initialDate = value ?? minimumDate ?? today;
    const options = {
      value: minimumDate !== undefined && initialDate < minimumDate ? minimumDate : initialDate,
      minimumDate,
    };
    if (datePicker.kind === 'inline') {
      showOverlay(close => (
        <DateSheet
          title={label}
          Picker={datePicker.Picker}
          options={options}
          onSelect={onChange}
          onClose={close}
        />
      ));
      return;
    }
    const date = await datePicker.open(options);
    if (date !== null) {
      onChange(date);
    }
  }, t('errors.datePickerFailed'));

  return (
    <SelectField
      label={label}
      value={value === null ? t('eventForm.noDate') : formatDate(value)}
      isPlaceholder={value === null}
      leading={<Icon name="calendar-outline" />}
      error={error}
      onPress={openPicker}
      clearing={value === null ? undefined : clearing}
    />
  );
}

interface DateSheetProps {
  title: string;
  Picker: ComponentType<InlineDatePickerProps>;
  options: DatePickerOptions;
  onSelect(date: LocalDate): void;
  onClose(): void;
}

function DateSheet({ title, Picker, options, onSelect, onClose }: DateSheetProps) {
  const { t } = useTranslation();
  const { localeTag } = useFormatters();
  const colors = useColors();
  const colorScheme = useContext(ColorSchemeContext);
  const [date, setDate] = useState(options.value);

  function confirmDate() {
    onSelect(date);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button flex={1} label={t('common.done')} onPress={confirmDate} />}
    >
      <Picker
        accessibilityLabel={title}
        value={date}
        minimumDate={options.minimumDate}
        locale={localeTag}
        colorScheme={colorScheme}
        accentColor={colors.primary}
        onChange={setDate}
      />
    </Sheet>
  );
}
