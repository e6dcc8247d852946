import { memo } from 'react';
import { Circle, G, Line, Path, type PathProps } from 'react-native-svg';
import { VictoryArea } from 'victory-native/lib/components/victory-area';
import { Area } from 'victory-native/lib/components/victory-primitives/area';
import { useTheme } from '../../theme';
import type { TrendPoint } from '../../utils/trend';
import { getPointX, getPointY, PLOT_HEIGHT, PLOT_PADDING } from './geometry';

export const GRID_PERCENTS = [100, 50, 0];
const MIN_MARKER_SPACING = 10;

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
  const isDense = width / points.length < MIN_MARKER_SPACING;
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
          data={points.map(({ percent }, x) => ({ x, y: percent, y0: 0 }))}
          style={{
            data: {
              fill: colors.accent,
              fillOpacity: 0.2,
              stroke: colors.primary,
              strokeWidth: isDense ? 1.25 : 2.5,
              strokeLinejoin: 'round',
            },
          }}
        />
      )}
      {!isDense &&
        points.map(({ id, percent }, index) => (
          <Circle
            key={id}
            cx={getPointX(index, points.length, width)}
            cy={getPointY(percent)}
            r={3}
            fill={colors.primary}
          />
        ))}
    </>
  );
});
