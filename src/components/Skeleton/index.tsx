import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radius, spacing, useTheme } from '../../theme';
import { Card } from '../Card';
import { Column, Row } from '../Stack';

/** Wraps SkeletonBlocks: pulses them together and announces one "Loading". */
export function Skeleton({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.group, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({
  width = '100%',
  height,
}: {
  width?: DimensionValue;
  height: number;
}) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.block, { width, height, backgroundColor: colors.waiting }]}
    />
  );
}

const TITLE_WIDTHS: DimensionValue[] = ['70%', '55%', '80%', '60%'];

export function ListSkeleton() {
  return (
    <Skeleton>
      {TITLE_WIDTHS.map((titleWidth, index) => (
        <Card key={index}>
          <Row gap="md">
            <SkeletonBlock width={48} height={48} />
            <Column gap="sm" isFlexible>
              <SkeletonBlock width={titleWidth} height={16} />
              <SkeletonBlock width="90%" height={12} />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  block: { borderRadius: radius.field },
});
