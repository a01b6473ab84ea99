import { useTranslation } from 'react-i18next';

import { callEmergencyNumber, Notice } from '@/components';
import { getNow } from '@/utils/clock';
import { DAY_MS } from '@/utils/dates';

import { assessVital, isUrgent } from '../assessVital';

function selectAdviceKey({ type, takenAt }, assessment) {
  if (getNow() - new Date(takenAt) > DAY_MS) return 'earlierAdvice';
  return type === 'glucose' && assessment === 'urgentLow' ? 'lowGlucoseAdvice' : 'advice';
}

/** Renders nothing unless `vital` is dangerous. */
export function UrgentCareNotice({ vital, dob }) {
  const { t } = useTranslation('vitals');
  const assessment = assessVital(vital, dob);
  if (!isUrgent(assessment)) return null;
  return (
    <Notice
      tone="danger"
      title={t(`urgent.${assessment}`, { name: t(`types.${vital.type}`) })}
      message={t(`urgent.${selectAdviceKey(vital, assessment)}`)}
      action={{ label: t('common:emergency.call'), onPress: callEmergencyNumber }}
    />
  );
}
