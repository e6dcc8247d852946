import { useTranslation } from 'react-i18next';
import type { StandardFilters } from '../../hooks/queries/useStandards';
import type { Schemas } from '../../services/api';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { SelectChip } from '../SelectChip';

const SUBJECTS: Schemas['StandardSubject'][] = ['math', 'ela', 'science'];

// prettier-ignore
const GRADES: Schemas['Grade'][] = ['K', '1', '2', '3', '4', '5', '6', '7', '8', '9', '10', '11', '12'];

interface StandardFilterChipsProps {
  value: StandardFilters;
  onChange: (value: StandardFilters) => void;
}

export function StandardFilterChips({
  value,
  onChange,
}: StandardFilterChipsProps) {
  const { t } = useTranslation('standards');
  return (
    <ChipRow>
      <SelectChip
        title={t('gradeTitle')}
        anyLabel={t('anyGrade')}
        options={GRADES.map(grade => ({
          value: grade,
          label: grade === 'K' ? t('kindergarten') : t('grade', { grade }),
        }))}
        value={value.grade}
        onChange={grade => onChange({ ...value, grade })}
      />
      {[undefined, ...SUBJECTS].map(subject => (
        <Chip
          key={subject ?? 'all'}
          label={t(`subjects.${subject ?? 'all'}`)}
          isSelected={subject === value.subject}
          onPress={() => onChange({ ...value, subject })}
        />
      ))}
    </ChipRow>
  );
}
