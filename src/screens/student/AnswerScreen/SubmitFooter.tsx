import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ErrorNotice, Notice } from '../../../components/Notice';
import { NumericKeypad } from '../../../components/NumericKeypad';
import { Row } from '../../../components/Stack';
import { ApiError } from '../../../services/api';
import { useIsOnline } from '../../../store/connectionStore';
import type { StudentQuestion } from '../../../utils/studentSnapshot';
import { ReconnectNotice } from './StatusLine';
import type { AnswerForm } from './useAnswerForm';

function SubmitNotice({ error }: { error: unknown }) {
  const { t } = useTranslation('answer');
  if (!useIsOnline()) {
    return <ReconnectNotice />;
  }
  if (error instanceof ApiError && !error.isRefusal) {
    return <Notice tone="wrong" message={t('unconfirmed')} />;
  }
  return <ErrorNotice error={error} />;
}

interface SubmitFooterProps {
  question: StudentQuestion;
  form: AnswerForm;
}

export function SubmitFooter({ question, form }: SubmitFooterProps) {
  const { t } = useTranslation(['answer', 'common']);
  return (
    <>
      {/* Above the keypad, so that no key moves when a notice appears. */}
      <SubmitNotice error={form.submitError} />
      {question.type === 'numeric' && (
        <NumericKeypad
          value={form.value}
          onChange={form.setValue}
          isDisabled={form.isDisabled}
        />
      )}
      <Row gap="sm">
        {question.response && (
          <Button
            label={t('common:cancel')}
            variant="secondary"
            isDisabled={form.isSubmitting}
            onPress={form.cancelChange}
          />
        )}
        <Button
          label={t('submit')}
          isFlexible
          isDisabled={!form.canSubmit}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      </Row>
    </>
  );
}
