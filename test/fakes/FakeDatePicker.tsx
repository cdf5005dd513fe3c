import { TextInput } from 'react-native';

/** Replaces the inline calendar of iOS. Entering a `YYYY-MM-DD` text selects that date. */
export function FakeDatePicker({ value, onChange }) {
  return <TextInput aria-label="Calendar" value={value} onChangeText={onChange} />;
}
