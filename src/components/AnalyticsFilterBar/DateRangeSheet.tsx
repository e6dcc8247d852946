import Calendar from 'lucide-react-native/icons/calendar';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/contexts';
import { formatDate } from '../../i18n/format';
import { useTheme } from '../../theme';
import {
  setRangeDate,
  toCustomRange,
  type AnalyticsFilter,
  type CustomRange,
} from '../../utils/analyticsFilter';
import { parseCalendarDate } from '../../utils/calendarDate';
import { Button } from '../Button';
import { PickerField } from '../PickerField';
import { Sheet } from '../Sheet';

interface DateRangeFormProps {
  range: AnalyticsFilter['range'];
  onSelect: (range: AnalyticsFilter['range']) => void;
}

const FIELDS = ['startDate', 'endDate'] as const;

function DateRangeForm({ range, onSelect }: DateRangeFormProps) {
  const { t, i18n } = useTranslation(['analytics', 'common']);
  const { DatePicker } = useServices();
  const { isDark } = useTheme();
  const [dates, setDates] = useState(() => toCustomRange(range, new Date()));
  const [editedField, setEditedField] = useState<keyof CustomRange>('endDate');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      {FIELDS.map(field => (
        <PickerField
          key={field}
          icon={Calendar}
          label={t(`filter.${field}`)}
          title={formatDate(parseCalendarDate(dates[field]), 'medium')}
          onPress={() => {
            setEditedField(field);
            setIsPickerVisible(true);
          }}
        />
      ))}
      <Button label={t('filter.apply')} onPress={() => onSelect(dates)} />
      <Button
        variant="secondary"
        label={t('filter.showAllTime')}
        onPress={() => onSelect('allTime')}
      />
      <DatePicker
        isVisible={isPickerVisible}
        date={parseCalendarDate(dates[editedField])}
        maximumDate={moment().endOf('day').toDate()}
        locale={i18n.language}
        isDark={isDark}
        confirmLabel={t('common:done')}
        cancelLabel={t('common:cancel')}
        onCancel={() => setIsPickerVisible(false)}
        onConfirm={date => {
          setIsPickerVisible(false);
          setDates(setRangeDate(dates, editedField, date));
        }}
      />
    </>
  );
}

export function DateRangeSheet({
  isVisible,
  onClose,
  ...formProps
}: DateRangeFormProps & { isVisible: boolean; onClose: () => void }) {
  const { t } = useTranslation('analytics');
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('filter.title')}>
      <DateRangeForm {...formProps} />
    </Sheet>
  );
}
