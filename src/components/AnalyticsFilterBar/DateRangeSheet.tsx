import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  setRangeDate,
  toCustomRange,
  type AnalyticsFilter,
} from '../../utils/analyticsFilter';
import { parseCalendarDate } from '../../utils/calendarDate';
import { Button } from '../Button';
import { DateField } from '../DateField';
import { Sheet } from '../Sheet';

interface DateRangeFormProps {
  range: AnalyticsFilter['range'];
  onSelect: (range: AnalyticsFilter['range']) => void;
}

const FIELDS = ['startDate', 'endDate'] as const;

function DateRangeForm({ range, onSelect }: DateRangeFormProps) {
  const { t } = useTranslation('analytics');
  const [dates, setDates] = useState(() => toCustomRange(range, new Date()));

  return (
    <>
      {FIELDS.map(field => (
        <DateField
          key={field}
          label={t(`filter.${field}`)}
          value={parseCalendarDate(dates[field])}
          maximumDate={moment().endOf('day').toDate()}
          onChange={date => setDates(setRangeDate(dates, field, date))}
        />
      ))}
      <Button label={t('filter.apply')} onPress={() => onSelect(dates)} />
      <Button
        variant="secondary"
        label={t('filter.showAllTime')}
        onPress={() => onSelect('allTime')}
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
