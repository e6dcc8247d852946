import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { getFieldErrorText } from '../../i18n/errorText';
import { limits } from '../../services/api';
import type { AnswerFormat } from '../../utils/answers';
import { createTextValidator } from '../../utils/validation';
import { AnswerInput } from '../AnswerInput';
import { NumericKeypad } from '../NumericKeypad';

const validateLength = createTextValidator({
  min: 0,
  max: limits.acceptedAnswerMaxLength,
});

/** Binds the answer input of any question type to the enclosing form's `correct`. */
export function CorrectAnswerField({ question }: { question: AnswerFormat }) {
  const { t } = useTranslation('live');
  const { input, meta } = useField<string>('correct', {
    validate: validateLength,
  });
  const submitError = meta.dirtySinceLastSubmit ? undefined : meta.submitError;
  const error = meta.error ?? submitError;
  return (
    <>
      <AnswerInput
        question={question}
        label={t('regrade.correctAnswer')}
        value={input.value}
        onChange={input.onChange}
        error={error && getFieldErrorText(error)}
      />
      {question.type === 'numeric' && (
        <NumericKeypad value={input.value} onChange={input.onChange} />
      )}
    </>
  );
}
