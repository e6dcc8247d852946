import { Platform } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { DatePickerProps } from '../AppServices';

/** Android's dialog takes its theme, language and buttons from the system. */
export function NativeDatePicker({
  isDark,
  confirmLabel,
  cancelLabel,
  ...pickerProps
}: DatePickerProps) {
  return (
    <DateTimePickerModal
      {...pickerProps}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
      confirmTextIOS={confirmLabel}
      cancelTextIOS={cancelLabel}
    />
  );
}
