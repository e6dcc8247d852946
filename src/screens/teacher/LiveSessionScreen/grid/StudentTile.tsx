import FlagIcon from 'lucide-react-native/icons/flag';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { useSnapshotSelector } from '../../../../hooks/queries/useTeacherSnapshot';
import {
  createStyles,
  durationsMs,
  fonts,
  radius,
  useTheme,
} from '../../../../theme';
import { findAnswerOption } from '../../../../utils/answers';
import { formatLetteredAnswer } from '../../../../utils/liveSession/responseGroups';
import type { ShortName } from '../../../../utils/liveSession/shortNames';
import { selectRunTiles } from '../../../../utils/liveSession/tiles';
import type {
  SessionQuestion,
  SessionStudent,
} from '../../../../utils/liveSession/types';
import { MAX_TILE_FONT_SCALE, TILE_GAP } from './gridLayout';
import { getTileAppearance, type DisplayState } from './tileAppearance';

interface StudentTileProps extends ShortName {
  sessionId: string;
  runId: string | undefined;
  question: SessionQuestion;
  student: SessionStudent;
  /** The state to show while the student has not answered. */
  unansweredState: DisplayState;
  isFlagged: boolean;
  height: number;
  onPress: (studentId: string) => void;
}

const LONG_NAME_LENGTH = 8;
const TIMING = { duration: durationsMs.fast, easing: Easing.out(Easing.cubic) };
const TEXT_PROPS = {
  variant: 'label',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_TILE_FONT_SCALE,
} as const;

function TileFill({ color }: { color: string }) {
  const colorStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(color, TIMING),
  }));
  return <Animated.View style={[useStyles().layer, colorStyle]} />;
}

/** Subscribes to its own tile, so that an answer re-renders neither the grid nor another tile. */
export const StudentTile = memo(function StudentTileContent({
  sessionId,
  runId,
  question,
  student,
  firstName,
  suffix,
  unansweredState,
  isFlagged,
  height,
  onPress,
}: StudentTileProps) {
  const { t } = useTranslation(['live', 'flags']);
  const { colors } = useTheme();
  const styles = useStyles();
  const tile = useSnapshotSelector(sessionId, snapshot =>
    selectRunTiles(snapshot, runId).find(item => item.studentId === student.id),
  );
  const answer = tile?.answer ?? null;
  const state = tile && answer !== null ? tile.state : unansweredState;
  const { Icon, fill, onFill } = getTileAppearance(colors, state);
  const shownAnswer = state === 'correct' ? null : answer;
  // Green and red are equally dark, so a light pill sets wrong tiles apart in greyscale.
  const markColor = state === 'wrong' ? fill : onFill;
  const nameStyle =
    firstName.length + suffix.length > LONG_NAME_LENGTH
      ? styles.longName
      : styles.name;
  const label = [
    student.displayName,
    t(`states.${state}`),
    shownAnswer && formatLetteredAnswer(question, shownAnswer),
    isFlagged && t('flags:flagged'),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      label={label}
      onPress={() => onPress(student.id)}
      style={[styles.tile, { height }]}
    >
      {/* The key keeps a recycled cell from fading out of another student's colour. */}
      <TileFill key={student.id} color={fill} />
      {state === 'away' && <View style={[styles.layer, styles.outline]} />}
      <View style={styles.row}>
        <View style={[styles.mark, state === 'wrong' && styles.pill]}>
          <Icon size={14} strokeWidth={2.75} color={markColor} />
          {shownAnswer !== null && (
            <Text {...TEXT_PROPS} color={markColor} style={styles.answer}>
              {findAnswerOption(question, shownAnswer)?.letter ?? shownAnswer}
            </Text>
          )}
        </View>
        {isFlagged && (
          <View style={styles.flag}>
            <FlagIcon
              size={10}
              color={colors.onAccent}
              fill={colors.onAccent}
            />
          </View>
        )}
      </View>
      <View style={styles.nameRow}>
        <Text {...TEXT_PROPS} color={onFill} style={[nameStyle, styles.shrink]}>
          {firstName}
        </Text>
        {suffix !== '' && (
          <Text
            {...TEXT_PROPS}
            color={onFill}
            style={[nameStyle, styles.fixed]}
          >
            {suffix}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  tile: {
    margin: TILE_GAP / 2,
    justifyContent: 'space-between',
    paddingHorizontal: 5,
    paddingTop: 5,
    paddingBottom: 4,
  },
  layer: { position: 'absolute', inset: 0, borderRadius: radius.field },
  outline: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
  },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: 2 },
  mark: {
    minHeight: 17,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 2,
  },
  pill: {
    paddingRight: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.wrong.onFill,
  },
  answer: { flexShrink: 1, fontSize: 12, lineHeight: 16 },
  flag: {
    width: 17,
    height: 17,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  nameRow: { flexDirection: 'row', gap: 3, paddingLeft: 2 },
  name: { fontSize: 12, lineHeight: 16 },
  longName: {
    fontFamily: fonts.semiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: -0.3,
  },
  shrink: { flexShrink: 1 },
  fixed: { flexShrink: 0 },
}));
