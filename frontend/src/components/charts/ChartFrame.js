import { ticks as listTicks, nice } from 'd3-array';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { interpolate } from 'react-native-reanimated';
import { G, Line, Svg, Text as SvgText } from 'react-native-svg';

import { isolateText } from '@/i18n';
import { formatNumber } from '@/i18n/format';
import { getTextStyle, useTheme } from '@/theme';

const TOP_MARGIN = 14;
const BOTTOM_MARGIN = 26;
const RIGHT_MARGIN = 8;
const LABEL_CHARACTER_WIDTH = 7.5;
const LABEL_GAP = 10;
const Y_TICK_COUNT = 4;

export function ChartLabel({ text, color = 'secondary', ...position }) {
  const { colors } = useTheme();
  const { fontFamily } = getTextStyle('caption', text);
  return (
    <SvgText fontFamily={fontFamily} fontSize={12} fill={colors[color]} {...position}>
      {isolateText(text)}
    </SvgText>
  );
}

/**
 * The value axis and grid of a chart, which runs left to right in both languages.
 * `children({ left, right, bottom, labelY, scaleY })` draws the marks, and `description` is the
 * text alternative.
 */
export function ChartFrame({
  description,
  height = 180,
  yDomain,
  formatY = formatNumber,
  hasIntegerValues,
  children,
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

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.frame, { height }]}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {ticks.map((tick) => (
            <G key={tick}>
              <Line
                x1={left}
                x2={right}
                y1={scaleY(tick)}
                y2={scaleY(tick)}
                stroke={colors.border}
              />
              <ChartLabel x={0} y={scaleY(tick) + 4} text={formatY(tick)} />
            </G>
          ))}
          {children({ left, right, bottom, labelY: height - 6, scaleY })}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', writingDirection: 'ltr' } });
