import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/FormTextField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { StandardTagsField } from '../../../components/StandardTagsField';
import { Text } from '../../../components/Text';
import { QUESTION_TYPES } from '../../../utils/assessments';
import { isQuestionScored } from '../../../utils/editor/values';
import { BooleanFields } from './BooleanFields';
import { ChoiceFields } from './ChoiceFields';
import { NumericFields } from './NumericFields';
import { PointsField } from './PointsField';
import { TextAnswerFields } from './TextAnswerFields';
import { useQuestionField } from './useQuestionField';

interface QuestionFieldsProps {
  isPoll: boolean;
  isAutoFocused: boolean;
}

/** Memoized, so that a keystroke renders only the field that received it. */
export const QuestionFields = memo(function QuestionFieldsView({
  isPoll,
  isAutoFocused,
}: QuestionFieldsProps) {
  const { t } = useTranslation(['editor', 'common']);
  const type = useQuestionField('type');
  const tags = useQuestionField('tags');
  const isOpenEnded = useQuestionField('isOpenEnded').value;
  const isScored = isQuestionScored({ type: type.value, isOpenEnded }, isPoll);
  return (
    <>
      <SegmentedControl
        role="radio"
        options={QUESTION_TYPES.map(value => ({
          value,
          label: t(`common:questionTypes.${value}`),
        }))}
        value={type.value}
        onChange={type.onChange}
      />
      <FormTextField
        name="prompt"
        label={t('prompt')}
        placeholder={t('promptPlaceholder')}
        multiline
        autoFocus={isAutoFocused}
      />
      {type.value === 'mc' && <ChoiceFields isScored={isScored} />}
      {isPoll ? (
        <Text variant="caption" isSecondary>
          {t('pollHint')}
        </Text>
      ) : (
        <>
          {type.value === 'tf' && <BooleanFields />}
          {type.value === 'numeric' && <NumericFields />}
          {type.value === 'text' && <TextAnswerFields />}
        </>
      )}
      <StandardTagsField
        value={tags.value}
        onChange={tags.onChange}
        error={tags.error && t('tagRequired')}
      />
      {isScored && <PointsField />}
      <FormTextField
        name="explanation"
        label={t('explanation')}
        hint={t('explanationHint')}
        multiline
      />
    </>
  );
});
