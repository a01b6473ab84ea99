import { ticks as listTicks, nice } from 'd3-array';
import { useState } from 'react';
import { View } from 'react-native';
import { interpolate } from 'react-native-reanimated';
import { Line, Svg } from 'react-native-svg';

import { formatNumber } from '@/i18n/format';
import { LEFT_TO_RIGHT_STYLE, useTheme } from '@/theme';

import { ChartLabel } from './ChartLabel';

const TOP_MARGIN = 14;
const BOTTOM_MARGIN = 26;
const RIGHT_MARGIN = 8;
const LABEL_CHARACTER_WIDTH = 7.5;
const LABEL_GAP = 10;
const Y_TICK_COUNT = 4;

/**
 * The value axis and grid of a chart, which runs left to right in both languages.
 * `buildPlot({ left, right, bottom, labelY, scaleY })` returns `marks`, which are SVG elements, and
 * `labels`, which are `ChartLabel` props. `description` is the text alternative.
 */
export function ChartFrame({
  description,
  height = 180,
  yDomain,
  formatY = formatNumber,
  hasIntegerValues,
  buildPlot,
}) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const bottom = height - BOTTOM_MARGIN;
  const right = width - RIGHT_MARGIN;
  const roundedDomain = nice(...yDomain, Y_TICK_COUNT);
  const scaleY = (value) => interpolate(value, roundedDomain, [bottom, TOP_MARGIN]);
  const ticks = listTicks(...roundedDomain, Y_TICK_COUNT).filter(
    (tick) => !hasIntegerValues || Number.isInteger(tick),
  );
  const left =
    Math.max(1, ...ticks.map((tick) => formatY(tick).length)) * LABEL_CHARACTER_WIDTH + LABEL_GAP;

  function renderPlot() {
    const { marks, labels } = buildPlot({ left, right, bottom, labelY: height - 11, scaleY });
    return (
      <>
        <Svg width={width} height={height}>
          {ticks.map(scaleY).map((y) => (
            <Line key={y} x1={left} x2={right} y1={y} y2={y} stroke={colors.border} />
          ))}
          {marks}
        </Svg>
        {ticks.map((tick) => (
          <ChartLabel key={tick} text={formatY(tick)} x={0} y={scaleY(tick)} textAlign="left" />
        ))}
        {labels.map((label, index) => (
          <ChartLabel key={index} {...label} />
        ))}
      </>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[LEFT_TO_RIGHT_STYLE, { height }]}
    >
      {width > 0 && renderPlot()}
    </View>
  );
}
