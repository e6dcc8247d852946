import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/contexts';
import { formatDate } from '../../i18n/format';
import type { DatePickerProps } from '../../services/AppServices';
import { useTheme } from '../../theme';
import { PickerField } from '../PickerField';

interface DateFieldProps extends Pick<
  DatePickerProps,
  'minimumDate' | 'maximumDate'
> {
  label: string;
  value: Date;
  onChange: (date: Date) => void;
}

/** Shows a date, and opens the system's picker to change it. */
export function DateField({
  label,
  value,
  onChange,
  minimumDate,
  maximumDate,
}: DateFieldProps) {
  const { t, i18n } = useTranslation();
  const { DatePicker } = useServices();
  const { isDark } = useTheme();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <>
      <PickerField
        label={label}
        icon={Calendar}
        title={formatDate(value, 'medium')}
        onPress={() => setIsPickerVisible(true)}
      />
      <DatePicker
        isVisible={isPickerVisible}
        date={minimumDate && value < minimumDate ? minimumDate : value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        locale={i18n.language}
        isDark={isDark}
        confirmLabel={t('done')}
        cancelLabel={t('cancel')}
        onCancel={() => setIsPickerVisible(false)}
        onConfirm={date => {
          setIsPickerVisible(false);
          onChange(date);
        }}
      />
    </>
  );
}
