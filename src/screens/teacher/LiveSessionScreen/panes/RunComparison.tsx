import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../../components/Card';
import { ProgressBar } from '../../../../components/ProgressBar';
import { Column, Row } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { TileStateIcon } from '../../../../components/TileStateIcon';
import { useRunTiles } from '../../../../hooks/queries/useTeacherSnapshot';
import { formatPercent } from '../../../../i18n/format';
import { useTheme } from '../../../../theme';
import {
  formatLetteredAnswer,
  getDistribution,
} from '../../../../utils/liveSession/responseGroups';
import {
  countTiles,
  getPercent,
  getQuestionRuns,
} from '../../../../utils/liveSession/tiles';
import type { Tile } from '../../../../utils/liveSession/types';
import type { QuestionView } from '../types';

const MAX_ROW_COUNT = 6;

interface RunComparisonProps {
  view: QuestionView;
  /** Of the latest run. */
  tiles: Tile[];
}

/** The first run's distribution beside the latest one's. */
export function RunComparison({ view, tiles }: RunComparisonProps) {
  const { t } = useTranslation('live');
  const { colors } = useTheme();
  const { outline, question, run } = view;
  const [firstRun] = getQuestionRuns(outline, question.id);
  const firstTiles = useRunTiles(outline.session.id, firstRun?.id);
  const latestKey = run?.runNumber === 2 ? 'second' : 'latest';
  const columns = [
    { title: t('comparison.first'), runTiles: firstTiles },
    { title: t(`comparison.${latestKey}`), runTiles: tiles },
  ].map(column => ({ ...column, ...countTiles(column.runTiles) }));
  const groups = getDistribution(question, [...firstTiles, ...tiles]);

  return (
    <Card>
      <Row gap="lg" align="flex-start">
        {columns.map(({ title, correctCount, answeredCount }) => (
          <Column key={title} isFlexible accessible>
            <Text variant="caption" isSecondary>
              {title}
            </Text>
            <Text variant="heading">
              {question.isScored
                ? t('comparison.correct', {
                    percent: formatPercent(
                      getPercent(correctCount, answeredCount),
                    ),
                  })
                : t('comparison.answered', { count: answeredCount })}
            </Text>
          </Column>
        ))}
      </Row>
      {groups.slice(0, MAX_ROW_COUNT).map(group => {
        const answerText = formatLetteredAnswer(question, group.answer);
        const cells = columns.map(column => ({
          ...column,
          count: column.runTiles.filter(
            tile => tile.normalizedAnswer === group.normalizedAnswer,
          ).length,
        }));
        const spokenCounts = cells.map(cell => `${cell.title}: ${cell.count}`);
        return (
          <Column
            key={group.normalizedAnswer}
            accessible
            role="group"
            aria-label={[answerText, ...spokenCounts].join(', ')}
          >
            <Row gap="sm">
              <TileStateIcon state={group.state} size={16} />
              <Text variant="label" numberOfLines={1} style={styles.answer}>
                {answerText}
              </Text>
            </Row>
            <Row gap="lg">
              {cells.map(({ title, count, answeredCount }) => (
                <Row key={title} gap="xs" isFlexible>
                  <Column isFlexible>
                    <ProgressBar
                      segments={[
                        {
                          percent: getPercent(count, answeredCount) ?? 0,
                          color: colors[group.state].fill,
                        },
                      ]}
                    />
                  </Column>
                  <Text variant="label" align="right" style={styles.count}>
                    {count}
                  </Text>
                </Row>
              ))}
            </Row>
          </Column>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  answer: { flex: 1 },
  count: { minWidth: 22 },
});
