import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { getStartOfDay, toLocalDate } from '../../domain/dates';
import type { LocalDate } from '../../domain/types';
import type { DatePickerOptions, DatePickerService, InlineDatePickerProps } from '../types';

function openAndroidDialog({ value, minimumDate }: DatePickerOptions): Promise<LocalDate | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getStartOfDay(value),
      minimumDate: minimumDate ? getStartOfDay(minimumDate) : undefined,
      onValueChange: (_event, date) => resolve(toLocalDate(date)),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

function IosInlinePicker({
  value,
  minimumDate,
  accessibilityLabel,
  locale,
  colorScheme,
  accentColor,
  onChange,
}: InlineDatePickerProps) {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={getStartOfDay(value)}
      minimumDate={minimumDate ? getStartOfDay(minimumDate) : undefined}
      accessibilityLabel={accessibilityLabel}
      locale={locale}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(toLocalDate(date))}
    />
  );
}

export const nativeDatePicker: DatePickerService =
  Platform.OS === 'android'
    ? { kind: 'dialog', open: openAndroidDialog }
    : { kind: 'inline', Picker: IosInlinePicker };
