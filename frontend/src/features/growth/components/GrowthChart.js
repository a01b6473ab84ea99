import { useTranslation } from 'react-i18next';

import { LineChart, Stack, Text } from '@/components';
import { formatNumber } from '@/i18n/format';
import { countDaysBetween, getToday } from '@/utils/dates';

import { buildAgeAxis, listPercentileCurves } from '../growthCurves';

const CHART_HEIGHT = 270;
const MEDIAN_PERCENTILE = '50';
const LABELLED_PERCENTILES = ['3', MEDIAN_PERCENTILE, '97'];

export function GrowthChart({ child: { dob, sex }, indicator, points }) {
  const { t } = useTranslation('growth');
  const curvePoint = { indicator, sex, ageDays: countDaysBetween(dob, getToday()) };
  const axis = buildAgeAxis(curvePoint, points);
  const curves = listPercentileCurves(curvePoint, axis.domain).map((curve) => ({
    points: curve.points,
    label: LABELLED_PERCENTILES.includes(curve.percentile) ? curve.percentile : undefined,
    color: curve.percentile === MEDIAN_PERCENTILE ? 'accent' : 'controlBorder',
    isReference: true,
  }));
  const bands =
    curves.length > 0
      ? [{ lower: curves[0].points, upper: curves.at(-1).points, color: 'primaryTint' }]
      : [];
  const childSeries = { points: points.map(({ ageDays, value }) => ({ x: ageDays, y: value })) };

  return (
    <Stack gap="none">
      <LineChart
        description={t('chart.description', {
          name: t(`indicators.${indicator}`),
          count: points.length,
        })}
        height={CHART_HEIGHT}
        series={[...curves, childSeries]}
        bands={bands}
        xDomain={axis.domain}
        xTicks={axis.ticks}
        formatX={(ageDays) => formatNumber(ageDays / axis.daysPerUnit)}
      />
      <Text variant="caption" color="secondary" isCentered>
        {t(axis.isInYears ? 'chart.years' : 'chart.months')}{' '}
        {curves.length > 0 && t('chart.legend')}
      </Text>
    </Stack>
  );
}
