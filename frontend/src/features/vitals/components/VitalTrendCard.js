import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Icon, QueryView, SegmentedControl, Skeleton, SkeletonBlock } from '@/components';
import { formatDateTime } from '@/i18n/format';
import { countDaysBetween, getToday, toPakistanDate } from '@/utils/dates';

import { useVitalTrendQuery } from '../api/vitalQueries';
import { assessVital } from '../assessVital';
import { formatUnit, formatVitalValue, getVitalNameKey } from '../vitalTypes';
import { AssessmentBadge } from './AssessmentBadge';
import { MeasurementHeading } from './MeasurementHeading';
import { TREND_CHART_HEIGHT, VitalTrendChart } from './VitalTrendChart';

const PERIODS = ['week', 'month', 'year'];
const MONTH_PERIOD_DAYS = 30;

function selectInitialPeriod({ takenAt }) {
  return countDaysBetween(toPakistanDate(takenAt), getToday()) < MONTH_PERIOD_DAYS
    ? 'month'
    : 'year';
}

/** The latest reading of a type, above that type's chart. */
export function VitalTrendCard({ vital, dob, onPress }) {
  const { t } = useTranslation('vitals');
  const [period, setPeriod] = useState(() => selectInitialPeriod(vital));
  const query = useVitalTrendQuery(vital.patientId, vital.type, period);
  const assessment = assessVital(vital, dob);

  return (
    <Card gap="sm">
      <MeasurementHeading
        label={t(getVitalNameKey(vital))}
        dateLabel={formatDateTime(vital.takenAt)}
        value={formatVitalValue(vital)}
        unit={formatUnit(vital.unit)}
        onPress={onPress}
      >
        {assessment && <AssessmentBadge assessment={assessment} />}
        {onPress && <Icon icon={ChevronRight} color="secondary" isDirectional />}
      </MeasurementHeading>
      <QueryView
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={TREND_CHART_HEIGHT} />
          </Skeleton>
        }
        isCompact
      >
        {(trend) => <VitalTrendChart trend={trend} period={period} />}
      </QueryView>
      <SegmentedControl
        label={t('trend.period')}
        options={PERIODS.map((value) => ({ value, label: t(`trend.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
    </Card>
  );
}
