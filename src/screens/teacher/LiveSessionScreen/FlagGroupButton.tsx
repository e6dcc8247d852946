import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../../components/Button';
import { FlagAllButton } from '../../../components/FlagAllButton';
import { formatAnswer } from '../../../utils/answers';
import type { QuestionView } from './types';

interface FlagGroupButtonProps extends Pick<ButtonProps, 'variant'> {
  view: QuestionView;
  /** `answer` is null for the students who have not answered. */
  group: { studentIds: string[]; answer: string | null };
}

/** Flags a group with a note that still makes sense after the lesson. */
export function FlagGroupButton({
  view: { outline, question },
  group: { studentIds, answer },
  variant,
}: FlagGroupButtonProps) {
  const { t } = useTranslation('live');
  const { classId, title } = outline.session;
  const source = { title, number: question.position + 1 };
  const note =
    answer === null
      ? t('groups.unansweredNote', source)
      : t('groups.answerNote', {
          ...source,
          answer: formatAnswer(question, answer),
        });
  return (
    <FlagAllButton
      variant={variant}
      classId={classId}
      studentIds={studentIds}
      note={note}
      openFlags={outline.flags}
    />
  );
}
