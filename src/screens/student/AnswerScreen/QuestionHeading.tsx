import Lock from 'lucide-react-native/icons/lock';
import Repeat from 'lucide-react-native/icons/repeat';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useLayout } from '../../../hooks/useLayout';
import { formatAnswer } from '../../../utils/answers';
import {
  isGraded,
  isOpen,
  type StudentQuestion,
} from '../../../utils/studentSnapshot';

/** A longer prompt is set smaller, to leave room for the answer. */
export const LARGE_PROMPT_MAX_LENGTH = 160;
/** A longer prompt is a passage, which is tiring to read in bold. */
const BOLD_PROMPT_MAX_LENGTH = 300;

interface QuestionHeadingProps {
  question: StudentQuestion;
  questionCount: number;
}

export function QuestionHeading({
  question,
  questionCount,
}: QuestionHeadingProps) {
  const { t } = useTranslation(['answer', 'common']);
  const { questionRun, previousAnswer, points } = question;
  const isAnswerable = isOpen(question);
  const prompt = question.prompt || (isAnswerable ? t('spokenPrompt') : '');
  const { isDense } = useLayout();
  const isLarge =
    isAnswerable && !isDense && prompt.length <= LARGE_PROMPT_MAX_LENGTH;
  const smallVariant =
    prompt.length <= BOLD_PROMPT_MAX_LENGTH ? 'heading' : 'bodyLarge';

  useEffect(() => {
    if (isAnswerable) {
      AccessibilityInfo.announceForAccessibility(prompt);
    }
  }, [isAnswerable, prompt, questionRun.id]);

  return (
    <Column gap={isDense ? 'sm' : 'md'}>
      <Row gap="sm" justify="space-between" isWrapping>
        <Text variant="label" isSecondary maxFontSizeMultiplier={1.5}>
          {t('position', {
            number: question.position + 1,
            total: questionCount,
          })}
        </Text>
        <Row gap="sm" isWrapping>
          {isAnswerable && questionRun.runNumber > 1 && (
            <Badge tone="answered" icon={Repeat} label={t('repeated')} />
          )}
          {isGraded(question) && <Badge icon={Lock} label={t('closed')} />}
          {isAnswerable && question.isScored && (
            <Badge
              tone="accentSoft"
              label={t('common:pointCount', { count: points })}
            />
          )}
        </Row>
      </Row>
      {prompt ? (
        <Text variant={isLarge ? 'title' : smallVariant} role="heading">
          {prompt}
        </Text>
      ) : null}
      {previousAnswer !== null && !question.response && (
        <Text isSecondary>
          {t('previousAnswer', {
            answer: formatAnswer(question, previousAnswer),
          })}
        </Text>
      )}
    </Column>
  );
}
