import { G, Rect } from 'react-native-svg';

import { useTheme } from '@/theme';

import { ChartFrame, ChartLabel } from './ChartFrame';

const BAR_WIDTH_RATIO = 0.65;
const MIN_LABEL_SPACING = 34;
const LABEL_CHARACTER_WIDTH = 8;

/**
 * It also takes the props of `ChartFrame`. Labels are thinned out until they fit.
 * @param {{ bars: { label: string, value: number, isHighlighted?: boolean }[] }} props
 */
export function BarChart({ bars, color = 'chartBar', ...frameProps }) {
  const { colors } = useTheme();
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  const labelWidth = Math.max(
    MIN_LABEL_SPACING,
    ...bars.map((bar) => bar.label.length * LABEL_CHARACTER_WIDTH),
  );

  return (
    <ChartFrame yDomain={[0, maxValue]} hasIntegerValues {...frameProps}>
      {({ left, right, bottom, labelY, scaleY }) => {
        const columnWidth = (right - left) / bars.length;
        const getCenterX = (index) => left + (index + 0.5) * columnWidth;
        const barWidth = columnWidth * BAR_WIDTH_RATIO;
        const labelInterval = Math.ceil(labelWidth / columnWidth);
        return bars.map((bar, index) => (
          <G key={index}>
            <Rect
              x={getCenterX(index) - barWidth / 2}
              y={scaleY(bar.value)}
              width={barWidth}
              height={bottom - scaleY(bar.value)}
              rx={Math.min(5, barWidth / 2)}
              fill={bar.isHighlighted ? colors.primary : colors[color]}
            />
            {index % labelInterval === Math.floor(labelInterval / 2) && (
              <ChartLabel x={getCenterX(index)} y={labelY} text={bar.label} textAnchor="middle" />
            )}
          </G>
        ));
      }}
    </ChartFrame>
  );
}
