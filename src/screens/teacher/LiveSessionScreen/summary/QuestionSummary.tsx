import { StyleSheet } from 'react-native';
import { Card } from '../../../../components/Card';
import { ProgressBar } from '../../../../components/ProgressBar';
import { Row } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { spacing } from '../../../../theme';
import type { QuestionView } from '../types';
import { usePaneLayout } from '../usePaneLayout';
import { PromptButton } from './PromptButton';
import { useTotals, type Figure } from './useTotals';

function InlineFigure({ value, caption, detail }: Figure) {
  return (
    <Text
      variant="display"
      numberOfLines={1}
      style={usePaneLayout().isNarrow ? styles.narrowFigure : styles.figure}
    >
      {value}
      <Text variant="caption" isSecondary style={styles.caption}>
        {' '}
        {detail ? `${caption} · ${detail}` : caption}
      </Text>
    </Text>
  );
}

/** The prompt above the totals. Nothing wraps, or the grid would move when a figure gains a digit. */
export function QuestionSummary({ view }: { view: QuestionView }) {
  const totals = useTotals(view);
  return (
    <Card style={styles.card}>
      <PromptButton question={view.question} variant="bodyStrong" />
      {totals && (
        <>
          <Row gap="md">
            {totals.figures.map(figure => (
              <InlineFigure key={figure.caption} {...figure} />
            ))}
          </Row>
          <ProgressBar segments={totals.segments} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 5, paddingTop: spacing.md, paddingBottom: 14 },
  figure: { flexShrink: 1, fontSize: 27 },
  narrowFigure: { flexShrink: 1, fontSize: 21, lineHeight: 28 },
  // Android would give the whole line the caption's height, and clip the figure.
  caption: { letterSpacing: 0, lineHeight: undefined },
});
