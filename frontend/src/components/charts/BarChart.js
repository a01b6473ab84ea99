import { Rect } from 'react-native-svg';

import { useTheme } from '@/theme';

import { ChartFrame } from './ChartFrame';

const BAR_WIDTH_RATIO = 0.65;
const MIN_LABEL_SPACING = 34;
const LABEL_CHARACTER_WIDTH = 8;

/**
 * It also takes the props of `ChartFrame`. Labels are thinned out until they fit, and a highlighted
 * bar keeps its label.
 * @param {{ bars: { label: string, value: number, isHighlighted?: boolean }[] }} props
 */
export function BarChart({ bars, color = 'chartBar', ...frameProps }) {
  const { colors } = useTheme();
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  const highlightedIndex = bars.findIndex((bar) => bar.isHighlighted);
  const labelWidth = Math.max(
    MIN_LABEL_SPACING,
    ...bars.map((bar) => bar.label.length * LABEL_CHARACTER_WIDTH),
  );

  function buildPlot({ left, right, bottom, labelY, scaleY }) {
    const columnWidth = (right - left) / bars.length;
    const getCenterX = (index) => left + (index + 0.5) * columnWidth;
    const barWidth = columnWidth * BAR_WIDTH_RATIO;
    const labelInterval = Math.ceil(labelWidth / columnWidth);
    const labelledIndex = highlightedIndex >= 0 ? highlightedIndex : Math.floor(labelInterval / 2);
    const marks = bars.map((bar, index) => (
      <Rect
        key={index}
        x={getCenterX(index) - barWidth / 2}
        y={scaleY(bar.value)}
        width={barWidth}
        height={bottom - scaleY(bar.value)}
        rx={Math.min(5, barWidth / 2)}
        fill={bar.isHighlighted ? colors.primary : colors[color]}
      />
    ));
    const labels = bars
      .map((bar, index) => ({ text: bar.label, x: getCenterX(index), y: labelY }))
      .filter((_, index) => (index - labelledIndex) % labelInterval === 0);
    return { marks, labels };
  }

  return (
    <ChartFrame yDomain={[0, maxValue]} hasIntegerValues buildPlot={buildPlot} {...frameProps} />
  );
}
