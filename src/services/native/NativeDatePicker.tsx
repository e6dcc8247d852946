import { Platform } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import type { DatePickerProps } from '../AppServices';

/** A Modal supports only portrait by default, and tablets rotate. */
const IOS_MODAL_PROPS = {
  supportedOrientations: ['portrait', 'portrait-upside-down', 'landscape'],
};

/** Android's dialog takes its theme, language and buttons from the system. */
export function NativeDatePicker({
  isDark,
  confirmLabel,
  cancelLabel,
  ...pickerProps
}: DatePickerProps) {
  // The library infers the home indicator from a list of screen heights, which lacks newer devices.
  const marginBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return (
    <DateTimePickerModal
      {...pickerProps}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
      modalPropsIOS={IOS_MODAL_PROPS}
      modalStyleIOS={{ marginBottom }}
      confirmTextIOS={confirmLabel}
      cancelTextIOS={cancelLabel}
    />
  );
}
