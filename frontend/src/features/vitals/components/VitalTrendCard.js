import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  Icon,
  QueryView,
  Row,
  SegmentedControl,
  Skeleton,
  SkeletonBlock,
  Text,
  Touchable,
} from '@/components';
import { formatDateTime } from '@/i18n/format';
import { countDaysBetween, getToday, toPakistanDate } from '@/utils/dates';

import { useVitalTrendQuery } from '../api/vitalQueries';
import { assessVital } from '../assessVital';
import { formatUnit, formatVitalValue, getVitalNameKey } from '../vitalTypes';
import { AssessmentBadge } from './AssessmentBadge';
import { MeasurementText } from './MeasurementText';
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
  const Heading = onPress ? Touchable : View;

  return (
    <Card gap="sm">
      <Heading onPress={onPress}>
        <Row gap="none" justify="space-between" wrap>
          <Text variant="smallStrong" color="secondary">
            {t(getVitalNameKey(vital))}
          </Text>
          <Text variant="caption" color="secondary">
            {formatDateTime(vital.takenAt)}
          </Text>
        </Row>
        <Row gap="xs">
          <MeasurementText value={formatVitalValue(vital)} unit={formatUnit(vital.unit)} />
          {assessment && <AssessmentBadge assessment={assessment} />}
          {onPress && <Icon icon={ChevronRight} color="secondary" isDirectional />}
        </Row>
      </Heading>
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
