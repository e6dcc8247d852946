import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/contexts';
import { formatDate } from '../../i18n/format';
import { useTheme } from '../../theme';
import { parseCalendarDate, toCalendarDate } from '../../utils/calendarDate';
import { PickerField } from '../PickerField';

export function DueDateField() {
  const { t, i18n } = useTranslation(['goals', 'common']);
  const { DatePicker } = useServices();
  const { isDark } = useTheme();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { input } = useField<string>('dueDate');
  const dueDate = parseCalendarDate(input.value);
  const today = parseCalendarDate(toCalendarDate(new Date()));
  return (
    <>
      <PickerField
        label={t('form.dueDate')}
        icon={Calendar}
        title={formatDate(dueDate, 'medium')}
        onPress={() => setIsPickerVisible(true)}
      />
      <DatePicker
        isVisible={isPickerVisible}
        date={dueDate < today ? today : dueDate}
        minimumDate={today}
        locale={i18n.language}
        isDark={isDark}
        confirmLabel={t('common:done')}
        cancelLabel={t('common:cancel')}
        onCancel={() => setIsPickerVisible(false)}
        onConfirm={date => {
          setIsPickerVisible(false);
          input.onChange(toCalendarDate(date));
        }}
      />
    </>
  );
}
