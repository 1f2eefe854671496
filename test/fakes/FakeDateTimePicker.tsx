import { TextInput } from 'react-native';
import type { DateTimePickerProps } from '../../src/domain/platform/dateTimePicker';

/** Changing the text of "Date and time picker" confirms that wall-clock value. */
export function FakeDateTimePicker({
  isVisible,
  value,
  onConfirm,
}: DateTimePickerProps) {
  return isVisible ? (
    <TextInput
      accessibilityLabel="Date and time picker"
      value={value}
      onChangeText={onConfirm}
    />
  ) : null;
}
