/** Values are wall-clock strings (`2027-01-15T09:00`), so the device's time zone never shifts them. */
export interface DateTimePickerProps {
  isVisible: boolean;
  mode: 'date' | 'time' | 'datetime';
  value: string;
  minimumValue?: string;
  maximumValue?: string;
  locale: string;
  isDark: boolean;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(value: string): void;
  onCancel(): void;
}
