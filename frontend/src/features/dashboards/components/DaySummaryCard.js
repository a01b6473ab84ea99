import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, ProgressSteps, Row, Text, Touchable } from '@/components';
import { useAppointmentsQuery } from '@/features/appointments/api/appointmentQueries';
import { useEarningsQuery } from '@/features/earnings/api/earningsQueries';
import { PAISA_PER_RUPEE } from '@/features/earnings/formatEarnings';
import { formatMoney } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';
import { MIN_TOUCH_SIZE } from '@/theme';

const UNKNOWN_VALUE = '–';

function Statistic({ value, label, routeName, params }) {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate(routeName, params)} style={styles.statistic}>
      <Text variant="heading" isCentered>
        {value ?? UNKNOWN_VALUE}
      </Text>
      <Text variant="caption" color="secondary" isCentered>
        {label}
      </Text>
    </Touchable>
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
      <Row gap="sm" align="flex-end" wrap>
        <Statistic
          value={totalCount && t('doctor.progress', { done: closedCount, total: totalCount })}
          label={t(totalCount ? 'doctor.visitsDone' : 'doctor.visitsToday')}
          routeName={ROUTES.DOCTOR_APPOINTMENTS}
        />
        <Statistic
          value={requestCount}
          label={t('doctor.homeRequests', { count: requestCount ?? 0 })}
          routeName={ROUTES.DOCTOR_APPOINTMENTS}
          params={{ scope: 'upcoming' }}
        />
        <Statistic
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

const styles = StyleSheet.create({ statistic: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE } });
