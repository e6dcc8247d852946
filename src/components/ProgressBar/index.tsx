import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { durationsMs, radius, useTheme } from '../../theme';

interface Segment {
  /** 0 to 100. */
  percent: number;
  color: string;
}

function SegmentFill({ percent, color }: Segment) {
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: durationsMs.fast }),
  }));
  return (
    <Animated.View
      style={[styles.fill, { backgroundColor: color }, widthStyle]}
    />
  );
}

/** Decorative: the figure that it draws must also stand beside it as text. */
export function ProgressBar({ segments }: { segments: Segment[] }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.muted }]}>
      {segments.map((segment, index) => (
        <SegmentFill key={index} {...segment} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    flexDirection: 'row',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  fill: { borderRadius: radius.pill },
});
