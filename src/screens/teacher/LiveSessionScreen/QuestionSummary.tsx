import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useRunTiles } from '../../../hooks/queries/useTeacherSnapshot';
import { useLayout } from '../../../hooks/useLayout';
import { formatPercent } from '../../../i18n/format';
import { sizes, spacing, useTheme } from '../../../theme';
import { countTiles, getPercent } from '../../../utils/liveSession/tiles';
import { QuestionSheet } from './sheets/QuestionSheet';
import type { QuestionView } from './types';
import { useIsNarrow } from './useIsNarrow';
import { countConnected, usePresenceText } from './usePresenceText';

function Figure({ value, caption }: { value: string; caption: string }) {
  return (
    <Text
      variant="display"
      numberOfLines={1}
      style={useIsNarrow() ? styles.narrowFigure : styles.figure}
    >
      {value}
      <Text variant="caption" isSecondary style={styles.caption}>
        {' '}
        {caption}
      </Text>
    </Text>
  );
}

function RunTotals({ outline, question, run }: QuestionView) {
  const { t } = useTranslation('live');
  const { colors } = useTheme();
  const counts = countTiles(useRunTiles(outline.session.id, run?.id));
  const { enrolledCount, answeredCount, correctCount } = counts;
  // Never wrapping: the grid would move when a figure gains a digit.
  const Layout = useLayout().isCompact ? Column : Row;
  const getShare = (count: number) => getPercent(count, enrolledCount) ?? 0;
  return (
    <>
      <Layout style={styles.figures}>
        {question.isScored && (
          <Figure
            value={formatPercent(getPercent(correctCount, answeredCount))}
            caption={t(
              question.isExcluded ? 'totals.excluded' : 'totals.correct',
            )}
          />
        )}
        <Figure
          value={formatPercent(getPercent(answeredCount, enrolledCount))}
          caption={t('totals.answered', { answeredCount, enrolledCount })}
        />
      </Layout>
      <ProgressBar
        segments={[
          { percent: getShare(correctCount), color: colors.correct.fill },
          { percent: getShare(counts.wrongCount), color: colors.wrong.fill },
          {
            percent: getShare(counts.unscoredCount),
            color: colors.answered.fill,
          },
        ]}
      />
    </>
  );
}

function PresenceTotals({ outline }: QuestionView) {
  const { colors } = useTheme();
  const percent = getPercent(countConnected(outline), outline.students.length);
  return (
    <>
      <Text variant="display" style={styles.figure}>
        {usePresenceText(outline)}
      </Text>
      <ProgressBar
        segments={[{ percent: percent ?? 0, color: colors.primary }]}
      />
    </>
  );
}

/** The prompt and the question's totals. Its height is bounded, so that the grid keeps its room. */
export function QuestionSummary({ view }: { view: QuestionView }) {
  const { t } = useTranslation('common');
  const [isPromptVisible, setIsPromptVisible] = useState(false);
  const { outline, question, run } = view;
  const prompt = question.prompt || t('quickQuestion');
  return (
    <Card style={styles.card}>
      <Touchable
        label={prompt}
        style={styles.prompt}
        onPress={() => setIsPromptVisible(true)}
      >
        <Text variant="bodyStrong" numberOfLines={2}>
          {prompt}
        </Text>
      </Touchable>
      {run && <RunTotals {...view} />}
      {!run && outline.session.state === 'live' && <PresenceTotals {...view} />}
      <QuestionSheet
        question={question}
        isVisible={isPromptVisible}
        onClose={() => setIsPromptVisible(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 5, paddingTop: spacing.md, paddingBottom: 14 },
  // Two lines for every prompt, so that the tiles stay put from question to question.
  prompt: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  figures: { columnGap: spacing.md },
  figure: { flexShrink: 1, fontSize: 27 },
  narrowFigure: { flexShrink: 1, fontSize: 21, lineHeight: 28 },
  // Android would give the whole line the caption's height, and clip the figure.
  caption: { letterSpacing: 0, lineHeight: undefined },
});
