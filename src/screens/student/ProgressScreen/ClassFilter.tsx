import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { useProgress } from '../../../hooks/queries/useProgress';

interface ClassFilterProps {
  classId: string | undefined;
  onChange: (classId: string | undefined) => void;
}

export function ClassFilter({ classId, onChange }: ClassFilterProps) {
  const { t } = useTranslation('progress');
  // The unfiltered query stays loaded, so the chips remain while a class loads.
  const classes = useProgress().data?.classes ?? [];
  if (classes.length < 2 && classId === undefined) {
    return null;
  }
  return (
    <ChipRow>
      <Chip
        label={t('allClasses')}
        isSelected={classId === undefined}
        onPress={() => onChange(undefined)}
      />
      {classes.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          isSelected={id === classId}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipRow>
  );
}
