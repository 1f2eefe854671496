import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { DateTimePickerProps } from '../../domain/platform/dateTimePicker';

/** Parses and formats in the same zone, the device's, so the wall-clock value is unchanged. */
export function NativeDateTimePicker(props: DateTimePickerProps) {
  const { value, minimumValue, maximumValue, isDark, onConfirm } = props;

  return (
    <DateTimePickerModal
      isVisible={props.isVisible}
      mode={props.mode}
      date={parseISO(value)}
      minimumDate={minimumValue ? parseISO(minimumValue) : undefined}
      maximumDate={maximumValue ? parseISO(maximumValue) : undefined}
      locale={props.locale}
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
      confirmTextIOS={props.confirmLabel}
      cancelTextIOS={props.cancelLabel}
      onConfirm={date => onConfirm(lightFormat(date, "yyyy-MM-dd'T'HH:mm"))}
      onCancel={props.onCancel}
    />
  );
}
