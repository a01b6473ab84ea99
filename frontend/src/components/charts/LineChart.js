import { interpolate } from 'react-native-reanimated';
import { Circle, G, Polygon, Polyline } from 'react-native-svg';

import { useTheme } from '@/theme';

import { ChartFrame } from './ChartFrame';

const MAX_MARKED_POINTS = 24;
const X_PADDING = 8;
const LABEL_OFFSET = 14;
const REFERENCE_LABEL_OFFSET = 9;

function getExtent(values) {
  if (values.length === 0) return [0, 1];
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return min === max ? [min - 1, max + 1] : [min, max];
}

function getTickAlignment(tick, minX, maxX) {
  if (tick === minX) return 'left';
  return tick === maxX ? 'right' : 'center';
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

  function buildPlot({ left, right, bottom, labelY, scaleY }) {
    const scaleX = (x) => interpolate(x, [minX, maxX], [left + X_PADDING, right - X_PADDING]);
    const toPosition = ({ x, y }) => [scaleX(x), scaleY(y)];
    const lines = series
      .filter((entry) => entry.points.length > 0)
      .map((entry) => ({ ...entry, positions: entry.points.map(toPosition) }));
    const marks = (
      <G>
        {bands.map(({ lower, upper, color }, index) => (
          <Polygon
            key={index}
            points={[...lower, ...[...upper].reverse()].map(toPosition).join(' ')}
            fill={colors[color]}
            opacity={0.6}
          />
        ))}
        {lines.map((line, index) => (
          <SeriesLine key={index} {...line} />
        ))}
      </G>
    );
    const tickLabels = ticks.map((tick) => ({
      text: formatX(tick),
      x: scaleX(tick),
      y: labelY,
      textAlign: getTickAlignment(tick, minX, maxX),
    }));
    const lineLabels = lines
      .filter((line) => line.label)
      .map((line) => buildLineLabel(line, bottom));
    return { marks, labels: [...tickLabels, ...lineLabels] };
  }

  const yDomain = getExtent(points.map((point) => point.y));
  return <ChartFrame yDomain={yDomain} buildPlot={buildPlot} {...frameProps} />;
}

/** On the side that the line does not come from, unless the label would cover the x axis. */
function calculateLabelY(positions, bottom) {
  const [, lastY] = positions.at(-1);
  const [, earlierY] = positions[Math.floor(positions.length * 0.7)];
  const belowY = lastY + LABEL_OFFSET;
  return earlierY < lastY && belowY < bottom ? belowY : Math.min(earlierY, lastY) - LABEL_OFFSET;
}

function buildLineLabel({ label, positions, isReference }, bottom) {
  const [lastX, lastY] = positions.at(-1);
  const y = isReference ? lastY - REFERENCE_LABEL_OFFSET : calculateLabelY(positions, bottom);
  return { text: label, x: lastX + X_PADDING, y, textAlign: 'right' };
}

function SeriesLine({ positions, color = 'primary', isReference }) {
  const { colors } = useTheme();
  const markedPositions = isReference || positions.length > MAX_MARKED_POINTS ? [] : positions;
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
    </G>
  );
}
