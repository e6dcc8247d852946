import { memo } from 'react';
import { Circle, G, Line, Path, type PathProps } from 'react-native-svg';
import { VictoryArea } from 'victory-native/lib/components/victory-area';
import { Area } from 'victory-native/lib/components/victory-primitives/area';
import { useTheme } from '../../theme';
import { getMovingAverages, type TrendPoint } from '../../utils/trend';
import { getPointX, getPointY, PLOT_HEIGHT, PLOT_PADDING } from './geometry';

export const GRID_PERCENTS = [100, 50, 0];
/** A line through more points than this is too jagged to show a trend, so it follows their moving average. */
const MAX_CONNECTED_POINT_COUNT = 20;
const AVERAGE_RADIUS_RATIO = 0.1;

/** Victory's own path adds accessibility props, but the chart has one label as a whole. */
function DecorativePath({ d, style }: { d?: string; style?: PathProps }) {
  return <Path d={d} {...style} />;
}

/** The grid, the line and its markers. It goes inside an Svg of the same width. */
export const TrendPlot = memo(function TrendPlotContent({
  points,
  width,
}: {
  points: TrendPoint[];
  width: number;
}) {
  const { colors } = useTheme();
  const isDense = points.length > MAX_CONNECTED_POINT_COUNT;
  const linePercents = getMovingAverages(
    points,
    isDense ? Math.round(points.length * AVERAGE_RADIUS_RATIO) : 0,
  );
  return (
    <>
      {GRID_PERCENTS.map(percent => (
        <Line
          key={percent}
          x1={0}
          x2={width}
          y1={getPointY(percent)}
          y2={getPointY(percent)}
          stroke={colors.border}
        />
      ))}
      {points.length > 1 && (
        <VictoryArea
          standalone={false}
          groupComponent={<G />}
          dataComponent={<Area pathComponent={<DecorativePath />} />}
          width={width}
          height={PLOT_HEIGHT}
          padding={PLOT_PADDING}
          domain={{ x: [0, points.length - 1], y: [0, 100] }}
          data={linePercents.map((y, x) => ({ x, y, y0: 0 }))}
          style={{
            data: {
              fill: colors.accent,
              fillOpacity: 0.2,
              stroke: colors.primary,
              strokeWidth: 2.5,
              strokeLinejoin: 'round',
            },
          }}
        />
      )}
      {points.map(({ id, percent }, index) => (
        <Circle
          key={id}
          cx={getPointX(index, points.length, width)}
          cy={getPointY(percent)}
          r={isDense ? 2 : 3}
          opacity={isDense ? 0.3 : 1}
          fill={colors.primary}
        />
      ))}
    </>
  );
});
