import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { useProgress } from '../../hooks/queries/useProgress';

import type { Schemas } from '../../services/api';
import { formatPercentBelow, type GoalValues } from '../../utils/goals';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { Column } from '../Stack';
import { StandardPickerSheet } from '../StandardPickerSheet';
import { PickerField } from '../PickerField';

const SHORTCUT_COUNT = 8;

type Standard = GoalValues['standard'];

function validateStandard(standard: Standard) {
  return standard ? undefined : { code: 'required' };
}

/** The student's weakest skills are one tap away; the picker has every standard. */
export function SkillField({ targetPct }: { targetPct: number }) {
  const { t } = useTranslation('goals');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { input, meta } = useField<Standard>('standard', {
    validate: validateStandard,
  });
  const standard = input.value || undefined;
  const skills = useProgress().data?.standards ?? [];
  const isSelected = (skill: Schemas['Mastery']) =>
    skill.standardId === standard?.standardId;
  const masteryPct = skills.find(isSelected)?.masteryPct ?? null;

  return (
    <Column gap="sm">
      <PickerField
        label={t('form.skill')}
        icon={Target}
        title={standard?.code ?? t('form.chooseSkill')}
        subtitle={standard?.description}
        hint={
          masteryPct === null
            ? undefined
            : t('form.currentMastery', {
                percent: formatPercentBelow(masteryPct, targetPct),
              })
        }
        error={
          meta.submitFailed && meta.error ? t('form.skillRequired') : undefined
        }
        onPress={() => setIsPickerVisible(true)}
      />
      {skills.length > 0 && (
        <ChipRow>
          {skills.slice(0, SHORTCUT_COUNT).map(skill => (
            <Chip
              key={skill.standardId}
              label={skill.description}
              isSelected={isSelected(skill)}
              onPress={() => input.onChange(skill)}
            />
          ))}
        </ChipRow>
      )}
      <StandardPickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        selectedIds={standard ? [standard.standardId] : []}
        onSelect={({ id, code, description }) =>
          input.onChange({ standardId: id, code, description })
        }
      />
    </Column>
  );
}
