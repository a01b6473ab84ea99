import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';

import { isChild } from '../assessVital';

const RANGE_KEY_BY_UNIT = {
  mmHg: 'bp',
  bpm: 'hr',
  C: 'celsius',
  F: 'fahrenheit',
  'mg/dL': 'glucoseMass',
  'mmol/L': 'glucoseMolar',
  '%': 'spo2',
};

/** Renders nothing for weight and height, which have no usual range. */
export function UsualRangeNotice({ unit, dob }) {
  const { t } = useTranslation('vitals');
  const rangeKey = RANGE_KEY_BY_UNIT[unit];
  if (!rangeKey || !dob) return null;
  if (isChild(dob)) return <Notice message={t('ranges.child')} />;
  return <Notice title={t('ranges.title')} message={t(`ranges.${rangeKey}`)} />;
}
