import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';

import { assessGrowthPoint } from '../growthPoints';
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
