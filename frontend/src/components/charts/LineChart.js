import { interpolate } from 'react-native-reanimated';
import { Circle, G, Polygon, Polyline } from 'react-native-svg';

import { useTheme } from '@/theme';

import { ChartFrame, ChartLabel } from './ChartFrame';

const MAX_MARKED_POINTS = 24;
const X_PADDING = 8;

function getExtent(values) {
  if (values.length === 0) return [0, 1];
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return min === max ? [min - 1, max + 1] : [min, max];
}

function getTickAnchor(tick, minX, maxX) {
  if (tick === minX) return 'start';
  return tick === maxX ? 'end' : 'middle';
}

/**
 * It also takes the props of `ChartFrame`.
 * @param {object} props
 * @param {{ points: { x: number, y: number }[], color?: string, label?: string, isReference?: boolean }[]} props.series
 *   A reference series, such as a percentile curve, is thin and has no point marks.
 * @param {{ lower: object[], upper: object[], color: string }[]} [props.bands] Shaded areas
 *   between two lists of points that have the same x values.
 * @param {number[]} [props.xTicks] By default, both ends and the middle of `xDomain`.
 */
export function LineChart({ series, bands = [], xDomain, xTicks, formatX, ...frameProps }) {
  const { colors } = useTheme();
  const points = series.flatMap((entry) => entry.points);
  const [minX, maxX] = xDomain ?? getExtent(points.map((point) => point.x));
  const ticks = xTicks ?? [minX, (minX + maxX) / 2, maxX];

  return (
    <ChartFrame yDomain={getExtent(points.map((point) => point.y))} {...frameProps}>
      {({ left, right, bottom, labelY, scaleY }) => {
        const scaleX = (x) => interpolate(x, [minX, maxX], [left + X_PADDING, right - X_PADDING]);
        const buildBandOutline = ({ lower, upper }) =>
          [...lower, ...[...upper].reverse()].map(({ x, y }) => [scaleX(x), scaleY(y)]).join(' ');
        return (
          <G>
            {bands.map((band, index) => (
              <Polygon
                key={index}
                points={buildBandOutline(band)}
                fill={colors[band.color]}
                opacity={0.6}
              />
            ))}
            {ticks.map((tick, index) => (
              <ChartLabel
                key={index}
                x={scaleX(tick)}
                y={labelY}
                text={formatX(tick)}
                textAnchor={getTickAnchor(tick, minX, maxX)}
              />
            ))}
            {series.map((entry, index) => (
              <Series key={index} scaleX={scaleX} scaleY={scaleY} bottom={bottom} {...entry} />
            ))}
          </G>
        );
      }}
    </ChartFrame>
  );
}

/** On the side that the line does not come from, unless the label would cover the x axis. */
function calculateLabelY(positions, bottom) {
  const [, lastY] = positions.at(-1);
  const [, earlierY] = positions[Math.floor(positions.length * 0.7)];
  const belowY = lastY + 18;
  return earlierY < lastY && belowY <= bottom ? belowY : Math.min(earlierY, lastY) - 10;
}

function Series({ points, color = 'primary', label, isReference, scaleX, scaleY, bottom }) {
  const { colors } = useTheme();
  if (points.length === 0) return null;
  const positions = points.map((point) => [scaleX(point.x), scaleY(point.y)]);
  const [lastX, lastY] = positions[positions.length - 1];
  const labelY = isReference ? lastY - 3 : calculateLabelY(positions, bottom);
  const markedPositions = isReference || points.length > MAX_MARKED_POINTS ? [] : positions;
  return (
    <G>
      <Polyline
        points={positions.join(' ')}
        fill="none"
        stroke={colors[color]}
        strokeWidth={isReference ? 1 : 2.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {markedPositions.map(([x, y], index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={3.5}
          fill={colors.card}
          stroke={colors[color]}
          strokeWidth={2}
        />
      ))}
      {Boolean(label) && (
        <ChartLabel x={lastX + X_PADDING} y={Math.max(10, labelY)} text={label} textAnchor="end" />
      )}
    </G>
  );
}
