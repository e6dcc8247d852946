import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { CorrectAnswerField } from '../../../../components/CorrectAnswerField';
import { Column } from '../../../../components/Stack';
import { StandardTagsField } from '../../../../components/StandardTagsField';
import { SwitchRow } from '../../../../components/SwitchRow';
import type { AnswerFormat } from '../../../../utils/answers';
import type { Tag } from '../../../../utils/assessments';

export function AdHocScoringFields({ format }: { format: AnswerFormat }) {
  const { t } = useTranslation('live');
  const correctInput = useField<string>('correct').input;
  const tagsInput = useField<Tag[] | ''>('standards').input;
  const [hasCorrectAnswer, setHasCorrectAnswer] = useState(
    correctInput.value !== '',
  );
  return (
    <Column gap="sm">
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
      <StandardTagsField
        value={tagsInput.value || []}
        onChange={tagsInput.onChange}
      />
    </Column>
  );
}
