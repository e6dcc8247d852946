import FlagIcon from 'lucide-react-native/icons/flag';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { Text } from '../../../../components/Text';
import {
  createStyles,
  durationsMs,
  fonts,
  radius,
  spacing,
  useTheme,
} from '../../../../theme';
import type { ShortName } from '../../../../utils/liveSession/shortNames';
import { MAX_TILE_FONT_SCALE } from './gridLayout';
import { getTileAppearance, type DisplayState } from './tileAppearance';

interface TileFaceProps extends ShortName {
  studentId: string;
  state: DisplayState;
  /** The chosen letter or the typed answer; empty to show none. */
  answerText: string;
  isFlagged: boolean;
  isLarge: boolean;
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

export function TileFace({
  studentId,
  firstName,
  suffix,
  state,
  answerText,
  isFlagged,
  isLarge,
}: TileFaceProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { Icon, fill, onFill } = getTileAppearance(colors, state);
  // Green and red are equally dark, so a light pill sets wrong tiles apart in greyscale.
  const hasPill = state === 'wrong';
  const markColor = hasPill ? fill : onFill;
  const isLongName = firstName.length + suffix.length > LONG_NAME_LENGTH;
  const nameStyle = [
    styles.text,
    isLongName && !isLarge && styles.longName,
    !isLongName && isLarge && styles.largeName,
  ];
  return (
    <View style={[styles.face, isLarge && styles.largeFace]}>
      {/* The key keeps a recycled cell from fading out of another student's colour. */}
      <TileFill key={studentId} color={fill} />
      {state === 'away' && <View style={[styles.layer, styles.outline]} />}
      <View style={styles.markRow}>
        <View style={[styles.mark, hasPill && styles.pill]}>
          <View>
            <Icon size={14} strokeWidth={2.75} color={markColor} />
          </View>
          {answerText !== '' && (
            <Text
              {...TEXT_PROPS}
              color={markColor}
              style={[styles.text, styles.shrinking]}
            >
              {answerText}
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
        <Text
          {...TEXT_PROPS}
          color={onFill}
          style={[nameStyle, styles.shrinking]}
        >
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
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  face: {
    flex: 1,
    justifyContent: 'space-between',
    padding: 5,
    paddingBottom: spacing.xs,
  },
  largeFace: { padding: spacing.sm, paddingBottom: 6 },
  layer: { position: 'absolute', inset: 0, borderRadius: radius.field },
  outline: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
  },
  markRow: { flexDirection: 'row', justifyContent: 'space-between', gap: 2 },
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
  flag: {
    width: 17,
    height: 17,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  nameRow: { flexDirection: 'row', gap: 3, paddingLeft: 2 },
  text: { fontSize: 12, lineHeight: 16 },
  longName: { fontFamily: fonts.semiBold, fontSize: 11, letterSpacing: -0.3 },
  largeName: { fontSize: 14, lineHeight: 19 },
  shrinking: { flexShrink: 1 },
  fixed: { flexShrink: 0 },
}));
