import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, ProgressSteps, Row, Text, Touchable } from '@/components';
import { useAppointmentsQuery } from '@/features/appointments/api/appointmentQueries';
import { useEarningsQuery } from '@/features/earnings/api/earningsQueries';
import { formatMoney } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';

const UNKNOWN_VALUE = '–';
const PAISA_PER_RUPEE = 100;

function Statistic({ value, label, routeName }) {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate(routeName)} style={styles.statistic}>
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
  const homeVisits = useAppointmentsQuery({ scope: 'home_requests' }).data?.items;
  const requestCount = homeVisits?.filter((visit) => visit.requestExpiresAt).length;
  const total = todaysAppointments?.length;
  const done = todaysAppointments?.filter(({ status }) => status !== 'confirmed').length;

  return (
    <Card>
      <Row gap="sm" align="flex-start">
        <Statistic
          value={todaysAppointments && t('doctor.progress', { done, total })}
          label={t('doctor.visitsDone')}
          routeName={ROUTES.DOCTOR_APPOINTMENTS}
        />
        <Statistic
          value={requestCount}
          label={t('doctor.homeRequests', { count: requestCount ?? 0 })}
          routeName={ROUTES.DOCTOR_APPOINTMENTS}
        />
        <Statistic
          value={earnings && formatMoney(Math.floor(earnings.netPaisa / PAISA_PER_RUPEE))}
          label={t('doctor.thisMonth')}
          routeName={ROUTES.EARNINGS}
        />
      </Row>
      {total > 0 && (
        <ProgressSteps label={t('doctor.visitsDone')} stepCount={total} completedCount={done} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ statistic: { flexGrow: 1, flexShrink: 1 } });
