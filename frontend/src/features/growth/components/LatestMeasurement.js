import { useTranslation } from 'react-i18next';

import { Badge } from '@/components';
import { MeasurementHeading } from '@/features/vitals/components/MeasurementHeading';
import { formatDate, formatNumber } from '@/i18n/format';

import { formatChildAge } from '../formatChildAge';
import { INDICATOR_UNITS } from '../growthPoints';

export function LatestMeasurement({ point: { entry, indicator, value, z }, dob }) {
  const { t } = useTranslation('growth');
  // The chart corrects a height for its position. The heading shows it as it was entered.
  const enteredValue = indicator === 'height' ? entry.heightCm : value;
  return (
    <MeasurementHeading
      label={formatChildAge(dob, entry.date)}
      dateLabel={formatDate(entry.date)}
      value={formatNumber(enteredValue, indicator === 'bmi' ? 1 : 3)}
      unit={INDICATOR_UNITS[indicator]}
    >
      {z !== null && <Badge label={t('zScore', { z: z.toFixed(2) })} />}
    </MeasurementHeading>
  );
}
