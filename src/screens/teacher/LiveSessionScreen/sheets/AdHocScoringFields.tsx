import KeyRound from 'lucide-react-native/icons/key-round';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { CorrectAnswerField } from '../../../../components/CorrectAnswerField';
import { ListRow } from '../../../../components/ListRow';
import { Column } from '../../../../components/Stack';
import { StandardPickerSheet } from '../../../../components/StandardPickerSheet';
import { SwitchRow } from '../../../../components/SwitchRow';
import { limits, type Schemas } from '../../../../services/api';
import type { AnswerFormat } from '../../../../utils/answers';

type Standard = Schemas['Standard'];

export function AdHocScoringFields({ format }: { format: AnswerFormat }) {
  const { t } = useTranslation('live');
  const correctInput = useField<string>('correct').input;
  const standardsInput = useField<Standard[] | ''>('standards').input;
  const [hasCorrectAnswer, setHasCorrectAnswer] = useState(
    correctInput.value !== '',
  );
  const [isPickingStandards, setIsPickingStandards] = useState(false);
  const standards = standardsInput.value || [];
  const isFull = standards.length >= limits.maxStandardsPerQuestion;

  function toggleStandard(standard: Standard) {
    const otherStandards = standards.filter(({ id }) => id !== standard.id);
    if (otherStandards.length < standards.length) {
      standardsInput.onChange(otherStandards);
    } else if (!isFull) {
      standardsInput.onChange([...standards, standard]);
    }
  }

  return (
    <Column gap="xs">
      <SwitchRow
        icon={KeyRound}
        title={t('regrade.setKey')}
        subtitle={t('adHoc.keyHint')}
        value={hasCorrectAnswer}
        onChange={isOn => {
          setHasCorrectAnswer(isOn);
          correctInput.onChange('');
        }}
      />
      {hasCorrectAnswer && <CorrectAnswerField question={format} />}
      <ListRow
        icon={Tag}
        title={t('adHoc.standards')}
        subtitle={
          standards.map(({ code }) => code).join(', ') || t('adHoc.optional')
        }
        onPress={() => setIsPickingStandards(true)}
      />
      <StandardPickerSheet
        isMultiple
        isVisible={isPickingStandards}
        onClose={() => setIsPickingStandards(false)}
        selectedIds={standards.map(({ id }) => id)}
        onSelect={toggleStandard}
        notice={
          isFull
            ? t('adHoc.standardsFull', { limit: standards.length })
            : undefined
        }
      />
    </Column>
  );
}
