import { useRef, useState } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { formatDate, formatPercent } from '../../i18n/format';
import { useTheme } from '../../theme';
import type { TrendPoint } from '../../utils/trend';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import {
  findNearestIndex,
  getPointX,
  getPointY,
  PLOT_HEIGHT,
} from './geometry';
import { GRID_PERCENTS, TrendPlot } from './TrendPlot';

interface TrendChartProps {
  /** At least one, oldest first. */
  points: TrendPoint[];
  label: string;
  onSelectPoint: (point: TrendPoint) => void;
}

function AxisLabel({ children }: { children: string }) {
  return (
    <Text
      variant="caption"
      isSecondary
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      style={styles.axisLabel}
    >
      {children}
    </Text>
  );
}

/** The first and last dates, and the middle one if a point is close enough to the middle. */
function getAxisLabels(points: TrendPoint[]) {
  const lastIndex = points.length - 1;
  const hasMiddle = lastIndex % 2 === 0 || lastIndex > 6;
  const middleIndex = hasMiddle ? Math.floor(lastIndex / 2) : 0;
  return points
    .filter((_, index) => [0, middleIndex, lastIndex].includes(index))
    .map(point => formatDate(point.startedAt));
}

/** Touching names the nearest point, sliding moves to another, and lifting selects it. */
export function TrendChart({ points, label, onSelectPoint }: TrendChartProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  // A quick tap presses in and selects before the next render.
  const selectedIndex = useRef<number | null>(null);
  const markedIndex = touchedIndex ?? points.length - 1;
  const markedPoint = points[markedIndex];
  const axisLabels =
    touchedIndex !== null && markedPoint
      ? [
          `${formatPercent(markedPoint.percent)} · ${formatDate(markedPoint.startedAt)} · ${markedPoint.title}`,
        ]
      : getAxisLabels(points);

  function trackTouch({ nativeEvent: { locationX } }: GestureResponderEvent) {
    // A keyboard press has no location.
    if (Number.isFinite(locationX)) {
      selectedIndex.current = findNearestIndex(locationX, points.length, width);
      setTouchedIndex(selectedIndex.current);
    }
  }

  function selectPoint() {
    const point = points[selectedIndex.current ?? points.length - 1];
    selectedIndex.current = null;
    if (point) {
      onSelectPoint(point);
    }
  }

  return (
    <Row gap="xs" align="flex-start">
      <Column
        aria-hidden
        align="flex-end"
        justify="space-between"
        style={styles.plot}
      >
        {GRID_PERCENTS.map(percent => (
          <AxisLabel key={percent}>{formatPercent(percent)}</AxisLabel>
        ))}
      </Column>
      <Column isFlexible>
        <Pressable
          role="button"
          aria-label={label}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          onPressIn={trackTouch}
          onPressMove={trackTouch}
          onPressOut={() => setTouchedIndex(null)}
          onPress={selectPoint}
          style={styles.plot}
        >
          {width > 0 && markedPoint && (
            <View aria-hidden style={styles.drawing}>
              <Svg width={width} height={PLOT_HEIGHT}>
                <TrendPlot points={points} width={width} />
                <Circle
                  cx={getPointX(markedIndex, points.length, width)}
                  cy={getPointY(markedPoint.percent)}
                  r={6}
                  fill={colors.accent}
                  stroke={colors.text}
                  strokeWidth={2.5}
                />
              </Svg>
            </View>
          )}
        </Pressable>
        <Row
          aria-hidden
          justify={axisLabels.length > 1 ? 'space-between' : 'center'}
        >
          {axisLabels.map((text, index) => (
            <AxisLabel key={index}>{text}</AxisLabel>
          ))}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT },
  // Touches must land on the Pressable, because locationX is relative to the target.
  drawing: { position: 'absolute', pointerEvents: 'none' },
  axisLabel: { fontSize: 11, flexShrink: 1 },
});
