import FlagIcon from 'lucide-react-native/icons/flag';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { useSnapshotSelector } from '../../../../hooks/queries/useTeacherSnapshot';
import { createStyles, sizes, useTheme } from '../../../../theme';
import {
  countTiles,
  selectCountedTile,
} from '../../../../utils/liveSession/tiles';
import type { SessionStudent } from '../../../../utils/liveSession/types';
import { getTileAppearance } from '../grid/tileAppearance';

export const overviewColumns = {
  minNameWidth: 104,
  cellWidth: 28,
  progressWidth: 52,
};

interface OverviewRowProps {
  sessionId: string;
  student: SessionStudent;
  isFlagged: boolean;
  /** The range of questions to draw; `endIndex` is exclusive. */
  startIndex: number;
  endIndex: number;
  onPress: (studentId: string) => void;
}

export const OverviewRow = memo(function OverviewRowContent({
  sessionId,
  student,
  isFlagged,
  startIndex,
  endIndex,
  onPress,
}: OverviewRowProps) {
  const { t } = useTranslation(['live', 'flags']);
  const { colors } = useTheme();
  const styles = useStyles();
  const tiles =
    useSnapshotSelector(sessionId, snapshot =>
      snapshot.questions.map(({ id }) =>
        selectCountedTile(snapshot, id, student.id),
      ),
    ) ?? [];
  const { answeredCount, correctCount, wrongCount } = countTiles(tiles);
  const label = [
    student.displayName,
    t('answeredOfTotal', { answeredCount, enrolledCount: tiles.length }),
    correctCount + wrongCount > 0 &&
      t('overview.correctCount', { count: correctCount }),
    isFlagged && t('flags:flagged'),
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable
      label={label}
      onPress={() => onPress(student.id)}
      style={styles.row}
    >
      <Row gap="xs" isFlexible>
        <Text
          variant="label"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={styles.name}
        >
          {student.displayName}
        </Text>
        {isFlagged && <FlagIcon size={14} color={colors.warning.text} />}
      </Row>
      {tiles.slice(startIndex, endIndex).map(({ state }, index) => {
        const { Icon, fill, onFill } = getTileAppearance(colors, state);
        return (
          <View
            key={index}
            style={[
              styles.cell,
              state === 'wrong' && styles.wrongCell,
              { backgroundColor: fill },
            ]}
          >
            <Icon size={14} strokeWidth={2.75} color={onFill} />
          </View>
        );
      })}
      <Text
        variant="label"
        align="right"
        maxFontSizeMultiplier={1.2}
        style={styles.progress}
      >
        {answeredCount}/{tiles.length}
      </Text>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  name: { flexShrink: 1 },
  cell: {
    width: overviewColumns.cellWidth - 4,
    height: overviewColumns.cellWidth - 4,
    marginHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: overviewColumns.cellWidth,
  },
  // The square shape stands out in greyscale.
  wrongCell: { borderRadius: 5 },
  progress: { width: overviewColumns.progressWidth },
}));
