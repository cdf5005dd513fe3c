import type { InlineDatePickerProps } from '../src/services/types';

export function BrowserDatePicker(props: InlineDatePickerProps) {
  return (
    <input
      type="date"
      aria-label={props.accessibilityLabel}
      defaultValue={props.value}
      min={props.minimumDate}
      onChange={({ target }) => target.value && props.onChange(target.value)}
      style={{
        padding: 14,
        font: '18px Inter-Regular',
        colorScheme: props.colorScheme,
        border: `2px solid ${props.accentColor}`,
        borderRadius: 12,
      }}
    />
  );
}
