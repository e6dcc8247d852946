import ChartBar from 'lucide-react-native/icons/chart-bar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../../components/Chip';
import { ProgressBar } from '../../../../components/ProgressBar';
import { Column, Row } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { useRunTiles } from '../../../../hooks/queries/useTeacherSnapshot';
import { useLayout } from '../../../../hooks/useLayout';
import { useTheme } from '../../../../theme';
import { isTypedAnswer } from '../../../../utils/answers';
import { countTiles, getPercent } from '../../../../utils/liveSession/tiles';
import type { QuestionView } from '../types';
import { PresentedAnswer } from './PresentedAnswer';
import { getPresentedRows } from './presentedRows';

const LONG_PROMPT_LENGTH = 160;
const PASSAGE_LENGTH = 400;

/** A longer prompt is set smaller, so that more of it is projected without scrolling. */
function getPromptVariant({ length }: string, isWide: boolean) {
  if (length > PASSAGE_LENGTH) {
    return isWide ? 'title' : 'bodyLarge';
  }
  return length > LONG_PROMPT_LENGTH && !isWide ? 'title' : 'display';
}

/** Key it by the run: each run starts with the distribution and the correct answer hidden. */
export function PresentedQuestion({ view }: { view: QuestionView }) {
  const { t } = useTranslation(['live', 'common']);
  const { colors } = useTheme();
  const { isWide } = useLayout();
  const [isDistributionShown, setIsDistributionShown] = useState(false);
  const [isCorrectShown, setIsCorrectShown] = useState(false);
  const { outline, question, run } = view;
  const tiles = useRunTiles(outline.session.id, run?.id);
  const counts = countTiles(tiles);
  const isTyped = isTypedAnswer(question);
  const rows =
    isTyped && !isDistributionShown ? [] : getPresentedRows(question, tiles);
  const isLongPrompt = question.prompt.length > LONG_PROMPT_LENGTH;
  const answeredPct = getPercent(counts.answeredCount, counts.enrolledCount);

  return (
    <>
      <Column gap="lg" style={styles.question}>
        <Text
          variant={getPromptVariant(question.prompt, isWide)}
          role="heading"
          style={isWide && !isLongPrompt && styles.widePrompt}
        >
          {question.prompt || t('common:quickQuestion')}
        </Text>
        <Row gap="sm" isWrapping align="stretch">
          {rows.map(row => (
            <PresentedAnswer
              key={row.answer ?? ''}
              question={question}
              answer={row.answer}
              isCorrect={isCorrectShown && row.isCorrect}
              share={
                isDistributionShown
                  ? { count: row.count, total: counts.answeredCount }
                  : undefined
              }
            />
          ))}
        </Row>
        {isCorrectShown && isTyped && (
          <Text variant="title" color={colors.correct.text}>
            {t('presentation.correctAnswer', {
              answer: question.correctAnswers[0],
            })}
          </Text>
        )}
        {isCorrectShown && question.explanation ? (
          <Text variant={isWide ? 'title' : 'bodyLarge'}>
            {question.explanation}
          </Text>
        ) : null}
      </Column>
      <Column gap="sm">
        <Text variant={isWide ? 'display' : 'title'}>
          {t('answeredOfTotal', counts)}
        </Text>
        <ProgressBar
          segments={[{ percent: answeredPct ?? 0, color: colors.primary }]}
        />
        <Row isWrapping style={styles.toggles}>
          <Chip
            role="checkbox"
            icon={ChartBar}
            label={t('presentation.revealDistribution')}
            isSelected={isDistributionShown}
            onPress={() => setIsDistributionShown(!isDistributionShown)}
          />
          {question.correctAnswers.length > 0 && (
            <Chip
              role="checkbox"
              icon={CircleCheck}
              label={t('presentation.revealCorrect')}
              isSelected={isCorrectShown}
              onPress={() => setIsCorrectShown(!isCorrectShown)}
            />
          )}
        </Row>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  question: { flexGrow: 1 },
  widePrompt: { fontSize: 48, lineHeight: 58 },
  toggles: { columnGap: 6 },
});
