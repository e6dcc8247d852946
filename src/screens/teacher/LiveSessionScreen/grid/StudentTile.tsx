import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../../components/Touchable';
import { useSnapshotSelector } from '../../../../hooks/queries/useTeacherSnapshot';
import { findAnswerOption } from '../../../../utils/answers';
import { formatLetteredAnswer } from '../../../../utils/liveSession/responseGroups';
import type { ShortName } from '../../../../utils/liveSession/shortNames';
import { selectRunTiles } from '../../../../utils/liveSession/tiles';
import type {
  SessionQuestion,
  SessionStudent,
} from '../../../../utils/liveSession/types';
import { TILE_GAP } from './gridLayout';
import type { DisplayState } from './tileAppearance';
import { TileFace } from './TileFace';

interface StudentTileProps extends ShortName {
  sessionId: string;
  runId: string | undefined;
  question: SessionQuestion;
  student: SessionStudent;
  /** The state to show while the student has not answered. */
  unansweredState: DisplayState;
  isFlagged: boolean;
  height: number;
  isLarge: boolean;
  onPress: (studentId: string) => void;
}

/** Subscribes to its own tile, so that an answer re-renders neither the grid nor another tile. */
export const StudentTile = memo(function StudentTileContent({
  sessionId,
  runId,
  question,
  student,
  unansweredState,
  height,
  onPress,
  ...faceProps
}: StudentTileProps) {
  const { t } = useTranslation(['live', 'flags']);
  const tile = useSnapshotSelector(sessionId, snapshot =>
    selectRunTiles(snapshot, runId).find(item => item.studentId === student.id),
  );
  const state = tile && tile.state !== 'waiting' ? tile.state : unansweredState;
  const answer = state === 'correct' ? null : tile?.answer;
  const label = [
    student.displayName,
    t(`states.${state}`),
    answer && formatLetteredAnswer(question, answer),
    faceProps.isFlagged && t('flags:flagged'),
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable
      label={label}
      onPress={() => onPress(student.id)}
      style={[styles.tile, { height }]}
    >
      <TileFace
        {...faceProps}
        studentId={student.id}
        state={state}
        answerText={
          answer ? (findAnswerOption(question, answer)?.letter ?? answer) : ''
        }
      />
    </Touchable>
  );
});

const styles = StyleSheet.create({ tile: { margin: TILE_GAP / 2 } });
