import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, QueryView, Screen, SkeletonList } from '@/components';
import { useAppointmentQuery } from '@/features/appointments/api/appointmentQueries';
import { getDisplayStatus } from '@/features/appointments/appointmentRules';
import { AppointmentSummary } from '@/features/appointments/components/AppointmentSummary';
import { PayButton } from '@/features/appointments/components/PayButton';
import { ROUTES } from '@/navigation/routes';

import { CheckoutStatus } from './CheckoutStatus';

function CheckoutActions({ appointment, payment, checkout }) {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const { id: appointmentId, doctorId, patientId, start, mode, reason } = appointment;
  const status = getDisplayStatus(appointment, checkout.now);

  /** Going back from the visit must not return to the search or to this checkout. */
  function openAppointment() {
    navigation.popTo(ROUTES.TABS, { screen: ROUTES.APPOINTMENTS });
    navigation.navigate(ROUTES.APPOINTMENT_DETAIL, { appointmentId });
  }

  if (checkout.state === 'waiting' || checkout.state === 'stillPending') {
    const isStillPending = checkout.state === 'stillPending';
    return (
      <>
        {isStillPending && (
          <Button size="large" label={t('checkout.checkAgain')} onPress={checkout.restartPolling} />
        )}
        <PayButton
          appointment={appointment}
          size="large"
          variant="tonal"
          label={t('checkout.reopen')}
        />
      </>
    );
  }
  if (payment.status !== 'paid' && status !== 'confirmed' && mode !== 'home') {
    const bookAgain = () =>
      navigation.replace(ROUTES.BOOKING, { doctorId, patientId, start, mode, reason });
    return <Button size="large" label={t('appointments:detail.bookAgain')} onPress={bookAgain} />;
  }
  if (checkout.state === 'failed' && status === 'awaitingPayment') {
    return <PayButton appointment={appointment} size="large" label={t('common:actions.retry')} />;
  }
  return <Button size="large" label={t('appointments:viewVisit')} onPress={openAppointment} />;
}

export function ConsultationCheckout({ payment, checkout }) {
  const { t } = useTranslation('payments');
  const query = useAppointmentQuery(payment.refId);
  return (
    <Screen
      title={t('checkout.title')}
      offlineMessage={t('checkout.offline')}
      footer={
        query.data && (
          <CheckoutActions appointment={query.data} payment={payment} checkout={checkout} />
        )
      }
    >
      <CheckoutStatus payment={payment} checkout={checkout} />
      <QueryView query={query} skeleton={<SkeletonList count={1} bodyHeight={112} />} isCompact>
        {(appointment) => <AppointmentSummary appointment={appointment} />}
      </QueryView>
    </Screen>
  );
}
