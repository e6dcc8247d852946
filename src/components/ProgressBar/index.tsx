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

/** Slides in from the left: animating the width would lay out the screen on every frame. */
function SegmentFill({ percent, color }: Segment) {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(`${percent - 100}%` as const, {
          duration: durationsMs.fast,
        }),
      },
    ],
  }));
  return (
    <Animated.View
      style={[styles.fill, { backgroundColor: color }, positionStyle]}
    />
  );
}

/** Decorative: the figure that it draws must also stand beside it as text. */
export function ProgressBar({ segments }: { segments: Segment[] }) {
  const { colors } = useTheme();
  // Each fill reaches to the end of its segment, and the earlier ones cover its start.
  let endPercent = 0;
  const fills = segments.map(({ percent, color }, index) => {
    endPercent += percent;
    return <SegmentFill key={index} percent={endPercent} color={color} />;
  });
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.muted }]}>
      {fills.reverse()}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.pill, overflow: 'hidden' },
  fill: { position: 'absolute', inset: 0, borderRadius: radius.pill },
});
