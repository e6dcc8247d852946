import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { getDistribution } from '../../utils/liveSession/responseGroups';
import { countTiles } from '../../utils/liveSession/tiles';
import type {
  SessionOutline,
  SessionQuestion,
  Tile,
} from '../../utils/liveSession/types';
import { Button } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';
import { DistributionRow } from './DistributionRow';

const COLLAPSED_ROW_COUNT = 12;

interface AnswerDistributionProps {
  outline: SessionOutline;
  question: SessionQuestion;
  tiles: Tile[];
  onSelectStudent?: (studentId: string) => void;
}

/** One row per choice or distinct typed answer, with its students and its regrade actions. */
export function AnswerDistribution({
  tiles,
  ...rowProps
}: AnswerDistributionProps) {
  const { t } = useTranslation('live');
  const [isExpanded, setIsExpanded] = useState(false);
  const groups = getDistribution(rowProps.question, tiles);
  const visibleGroups = isExpanded
    ? groups
    : groups.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = groups.length - visibleGroups.length;
  const { answeredCount } = countTiles(tiles);
  return (
    <Card style={styles.card}>
      {groups.length === 0 && (
        <Text isSecondary align="center" style={styles.empty}>
          {t('answers.none')}
        </Text>
      )}
      {visibleGroups.map(group => (
        <DistributionRow
          key={group.normalizedAnswer}
          {...rowProps}
          group={group}
          answeredCount={answeredCount}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          size="small"
          variant="plain"
          label={t('showMore', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.sm },
  empty: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
