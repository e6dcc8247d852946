import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { parseCalendarDate, toCalendarDate } from '../../utils/calendarDate';
import { DateField } from '../DateField';

export function DueDateField() {
  const { t } = useTranslation('goals');
  const { input } = useField<string>('dueDate');

  return (
    <DateField
      label={t('form.dueDate')}
      value={parseCalendarDate(input.value)}
      minimumDate={parseCalendarDate(toCalendarDate(new Date()))}
      onChange={date => input.onChange(toCalendarDate(date))}
    />
  );
}
