import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../theme';

interface ProgressRingProps extends PropsWithChildren {
  /** 0 to 100; null draws only the track. */
  percent: number | null;
  size: number;
  color: string;
  trackColor?: string;
}

/** The children are centred in the ring and carry the figure. */
export function ProgressRing({
  percent,
  size,
  color,
  trackColor,
  children,
}: ProgressRingProps) {
  const { colors } = useTheme();
  const strokeWidth = Math.round(size / 9);
  const center = size / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - strokeWidth / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg
        aria-hidden
        width={size}
        height={size}
        style={StyleSheet.absoluteFill}
      >
        <Circle {...circle} stroke={trackColor ?? colors.muted} />
        {percent !== null && percent > 0 && (
          <Circle
            {...circle}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[(circumference * percent) / 100, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
