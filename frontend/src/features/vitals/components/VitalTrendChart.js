import ChartLine from 'lucide-react-native/icons/chart-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState, LineChart, Stack, Text } from '@/components';
import { formatDayAndMonth, formatMonth } from '@/i18n/format';
import { usePreferences } from '@/services/preferences';
import { toPakistanDate } from '@/utils/dates';

import { convertToChartUnit } from '../vitalTrend';
import { formatUnit, formatVital } from '../vitalTypes';

export const TREND_CHART_HEIGHT = 180;
const LABEL_MARGIN_RATIO = 0.2;

/** Extends below the lowest point, so that the diastolic label clears the date axis. */
function calculatePressureDomain(vitals) {
  const min = Math.min(...vitals.map((vital) => vital.diastolic));
  const max = Math.max(...vitals.map((vital) => vital.value));
  return [min - (max - min) * LABEL_MARGIN_RATIO, max];
}

function formatAxisDate(time, period) {
  const date = toPakistanDate(time);
  return period === 'year'
    ? `${formatMonth(date, 'short')} ${date.slice(0, 4)}`
    : formatDayAndMonth(date);
}

/** @param {{ trend: import('@/services/apiTypes').VitalTrend }} props */
export function VitalTrendChart({ trend, period }) {
  const { t } = useTranslation('vitals');
  const preferences = usePreferences();
  if (trend.points.length === 0) {
    return (
      <Stack justify="center" style={styles.empty}>
        <EmptyState icon={ChartLine} tone="neutral" title={t('trend.empty')} isCompact />
      </Stack>
    );
  }

  const vitals = convertToChartUnit(trend.points, preferences);
  const [{ type, unit }] = vitals;
  const toPoints = (field) =>
    vitals.map((vital) => ({ x: Date.parse(vital.takenAt), y: vital[field] }));
  const series =
    type === 'bp'
      ? [
          { points: toPoints('value'), label: t('trend.systolic') },
          { points: toPoints('diastolic'), label: t('trend.diastolic'), color: 'accent' },
        ]
      : [{ points: toPoints('value') }];
  const sortedVitals = [...vitals].sort((first, second) => first.value - second.value);
  const description = t('trend.description', {
    name: t(`types.${type}`),
    lowest: formatVital(sortedVitals[0]),
    highest: formatVital(sortedVitals.at(-1)),
  });
  const notes = [
    trend.isDownsampled && t('trend.downsampled'),
    trend.points.some((vital) => vital.unit !== unit) &&
      t('trend.converted', { unit: formatUnit(unit) }),
  ].filter(Boolean);

  return (
    <Stack gap="xs">
      <LineChart
        description={description}
        height={TREND_CHART_HEIGHT}
        series={series}
        xDomain={[Date.parse(trend.from), Date.parse(trend.to)]}
        formatX={(time) => formatAxisDate(time, period)}
        {...(type === 'bp' && { yDomain: calculatePressureDomain(vitals) })}
      />
      {notes.length > 0 && (
        <Text variant="caption" color="secondary">
          {notes.join(' ')}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ empty: { minHeight: TREND_CHART_HEIGHT } });
