import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, ProgressSteps, Row } from '@/components';
import { useAppointmentsQuery } from '@/features/appointments/api/appointmentQueries';
import { Statistic } from '@/features/doctors/components/Statistic';
import { useEarningsQuery } from '@/features/earnings/api/earningsQueries';
import { PAISA_PER_RUPEE } from '@/features/earnings/formatEarnings';
import { formatMoney } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';

const UNKNOWN_VALUE = '–';

function StatisticLink({ value = UNKNOWN_VALUE, label, routeName, params }) {
  const navigation = useNavigation();
  return (
    <Statistic
      variant="heading"
      value={value}
      label={label}
      onPress={() => navigation.navigate(routeName, params)}
    />
  );
}

/** `todaysAppointments` is undefined until it has loaded. */
export function DaySummaryCard({ todaysAppointments }) {
  const { t } = useTranslation('dashboards');
  const earnings = useEarningsQuery({ period: 'month' }).data;
  const homeRequests = useAppointmentsQuery({ scope: 'home_requests' }).data?.items;
  const requestCount = homeRequests?.filter((request) => request.requestExpiresAt).length;
  const totalCount = todaysAppointments?.length;
  const closedCount = todaysAppointments?.filter(({ status }) => status !== 'confirmed').length;

  return (
    <Card>
      <Row gap="sm" align="stretch" wrap>
        <StatisticLink
          value={totalCount && t('doctor.progress', { done: closedCount, total: totalCount })}
          label={t(totalCount ? 'doctor.visitsDone' : 'doctor.visitsToday')}
          routeName={ROUTES.DOCTOR_APPOINTMENTS}
        />
        <StatisticLink
          value={requestCount}
          label={t('doctor.homeRequests', { count: requestCount ?? 0 })}
          routeName={ROUTES.DOCTOR_APPOINTMENTS}
          params={{ scope: 'upcoming' }}
        />
        <StatisticLink
          value={earnings && formatMoney(Math.floor(earnings.netPaisa / PAISA_PER_RUPEE))}
          label={t('doctor.thisMonth')}
          routeName={ROUTES.EARNINGS}
        />
      </Row>
      {totalCount > 0 && (
        <ProgressSteps
          label={t('doctor.visitsDone')}
          stepCount={totalCount}
          completedCount={closedCount}
        />
      )}
    </Card>
  );
}
