import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useTranslation } from 'react-i18next';
import { useSaveAcceptedAnswer } from '../../hooks/queries/useRegrade';
import { limits, type Schemas } from '../../services/api';
import type { SessionQuestion } from '../../utils/liveSession/types';
import { ErrorNotice } from '../Notice';
import { Row } from '../Stack';
import { Text } from '../Text';
import { PillButton } from './PillButton';

interface OverrideNoteProps {
  question: SessionQuestion;
  override: Schemas['ScoreOverride'];
  hasAssessment: boolean;
}

/** Says that a row was regraded, and offers to save an accepted text answer to the assessment. */
export function OverrideNote({
  question,
  override: { answer, isCorrect },
  hasAssessment,
}: OverrideNoteProps) {
  const { t } = useTranslation('live');
  const saveAnswer = useSaveAcceptedAnswer(question.id);
  const canSave =
    isCorrect &&
    hasAssessment &&
    question.type === 'text' &&
    !question.isAdHoc &&
    answer.length <= limits.acceptedAnswerMaxLength &&
    !saveAnswer.isSuccess;
  const acceptedKey = saveAnswer.isSuccess ? 'saved' : 'accepted';
  return (
    <>
      <Row gap="xs" justify="space-between" isWrapping>
        <Text variant="caption" isSecondary aria-live="polite">
          {t(`regrade.${isCorrect ? acceptedKey : 'markedWrong'}`)}
        </Text>
        {canSave && (
          <PillButton
            icon={BookmarkPlus}
            label={t('regrade.save')}
            subject={answer}
            isLoading={saveAnswer.isPending}
            onPress={() => saveAnswer.mutate(answer)}
          />
        )}
      </Row>
      <ErrorNotice error={saveAnswer.error} />
    </>
  );
}
