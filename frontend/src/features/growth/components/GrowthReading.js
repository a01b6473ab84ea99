import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Notice, Row, Text } from '@/components';
import { MeasurementText } from '@/features/vitals/components/MeasurementText';
import { formatDate, formatNumber } from '@/i18n/format';

import { formatChildAge } from '../formatChildAge';
import { assessGrowthPoint, INDICATOR_UNITS } from '../growthPoints';
import { calculatePercentile } from '../zScores';

const TONE_BY_ASSESSMENT = {
  notCovered: 'info',
  implausible: 'warning',
  farBelow: 'danger',
  below: 'warning',
  usual: 'success',
  above: 'warning',
  farAbove: 'danger',
};

export function LatestMeasurement({ point: { entry, indicator, value, z }, dob }) {
  const { t } = useTranslation('growth');
  // The chart corrects a height for its position. The heading shows it as it was entered.
  const enteredValue = indicator === 'height' ? entry.heightCm : value;
  return (
    <View>
      <Row gap="none" justify="space-between" wrap>
        <Text variant="smallStrong" color="secondary">
          {formatChildAge(dob, entry.date)}
        </Text>
        <Text variant="caption" color="secondary">
          {formatDate(entry.date)}
        </Text>
      </Row>
      <Row>
        <MeasurementText
          value={formatNumber(enteredValue, indicator === 'bmi' ? 1 : 3)}
          unit={INDICATOR_UNITS[indicator]}
        />
        {z !== null && <Badge label={t('zScore', { z: z.toFixed(2) })} />}
      </Row>
    </View>
  );
}

export function GrowthAssessment({ point, sex }) {
  const { t } = useTranslation('growth');
  const assessment = assessGrowthPoint(point);

  function describeRank() {
    const percentile = Math.round(calculatePercentile(point.z));
    const shareKey = { 0: 'fewest', 100: 'most' }[percentile] ?? 'about';
    return t(`ranks.${point.indicator}`, {
      share: t(`shares.${shareKey}`, { percentile }),
      peers: t(`peers.${sex}`),
    });
  }

  const advice = t(`assessments.${assessment}.advice`);
  const hasRank = assessment !== 'notCovered' && assessment !== 'implausible';
  return (
    <Notice
      tone={TONE_BY_ASSESSMENT[assessment]}
      title={t(`assessments.${assessment}.title`)}
      message={hasRank ? `${describeRank()} ${advice}` : advice}
    />
  );
}
