import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Divider,
  EmptyState,
  IconCircle,
  QueryView,
  Row,
  Screen,
  SegmentedControl,
  SkeletonList,
  Stack,
  Text,
} from '@/components';
import { formatCourseDates } from '@/features/medications/medicationText';
import { usePatientQuery } from '@/features/patients/api/patientQueries';
import { useNow } from '@/hooks/useNow';

import { useDoseLogQuery } from '../api/doseQueries';
import { AdherenceCard } from '../components/AdherenceCard';
import { countDoses, summarizeAdherence } from '../doseLog';

const DAY_COUNTS = [7, 14, 28];
const TOTALS = [
  { status: 'taken', icon: Check, tone: 'success' },
  { status: 'skipped', icon: X, tone: 'warning' },
  { status: 'unrecorded', icon: Minus, tone: 'neutral' },
];

function DoseHistory({ log }) {
  const { t } = useTranslation('reminders');
  const now = useNow();
  const counts = countDoses(log.doses, now);
  if (counts.total === 0) {
    return (
      <EmptyState
        icon={CalendarCheck}
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}
      />
    );
  }
  return (
    <>
      <Card>
        <Stack gap="none">
          <Text variant="title">
            {t('history.takenShare', {
              share: `${Math.floor((counts.taken * 100) / counts.total)}%`,
            })}
          </Text>
          <Text variant="small" color="secondary">
            {formatCourseDates({ startDate: log.fromDate, stopDate: log.toDate })}
          </Text>
        </Stack>
        <Divider />
        <Row gap="sm" align="flex-start">
          {TOTALS.map(({ status, icon, tone }) => (
            <Stack key={status} accessible gap="xs" fill>
              <Row gap="sm">
                <IconCircle icon={icon} tone={tone} size={32} />
                <Text variant="heading">{counts[status]}</Text>
              </Row>
              <Text variant="caption" color="secondary">
                {t(`statuses.${status}`)}
              </Text>
            </Stack>
          ))}
        </Row>
      </Card>
      {summarizeAdherence(log, now).map((summary) => (
        <AdherenceCard key={summary.medication.id} {...summary} />
      ))}
      <Text variant="caption" color="secondary" isCentered>
        {t('history.note')}
      </Text>
    </>
  );
}

export function DoseHistoryScreen({ route }) {
  const { t } = useTranslation('reminders');
  const { patientId } = route.params;
  const [dayCount, setDayCount] = useState(DAY_COUNTS[0]);
  const patient = usePatientQuery(patientId).data;
  const query = useDoseLogQuery(patientId, dayCount);
  return (
    <Screen title={t('history.title')} subtitle={patient?.name} onRefresh={query.refetch}>
      <SegmentedControl
        label={t('history.period')}
        options={DAY_COUNTS.map((value) => ({
          value,
          label: t('common:format.days', { count: value }),
        }))}
        value={dayCount}
        onChange={setDayCount}
      />
      <QueryView query={query} skeleton={<SkeletonList count={3} bodyHeight={48} />}>
        {(log) => <DoseHistory log={log} />}
      </QueryView>
    </Screen>
  );
}
