import { useTranslation } from 'react-i18next';

import { callEmergencyNumber, Notice } from '@/components';

import { assessVital, isUrgent } from '../assessVital';

/** Renders nothing unless `vital` is dangerous. */
export function UrgentCareNotice({ vital, dob }) {
  const { t } = useTranslation('vitals');
  const assessment = assessVital(vital, dob);
  if (!isUrgent(assessment)) return null;
  const isLowGlucose = vital.type === 'glucose' && assessment === 'urgentLow';
  return (
    <Notice
      tone="danger"
      title={t(`urgent.${assessment}`, { name: t(`types.${vital.type}`) })}
      message={t(isLowGlucose ? 'urgent.lowGlucoseAdvice' : 'urgent.advice')}
      action={{ label: t('common:emergency.call'), onPress: callEmergencyNumber }}
    />
  );
}
