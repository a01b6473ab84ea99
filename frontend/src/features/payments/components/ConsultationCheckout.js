import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueryView, SkeletonList } from '@/components';
import { useAppointmentQuery } from '@/features/appointments/api/appointmentQueries';
import { getDisplayStatus } from '@/features/appointments/appointmentRules';
import { AppointmentSummary } from '@/features/appointments/components/AppointmentSummary';
import { PayButton } from '@/features/appointments/components/PayButton';
import { ROUTES } from '@/navigation/routes';

import { CheckoutLayout } from './CheckoutLayout';
import { isPendingState } from '../checkoutState';

function NextStepButton({ appointment, isRefetching, payment, checkout }) {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const { id: appointmentId, doctorId, patientId, start, mode, reason } = appointment;
  const status = getDisplayStatus(appointment, checkout.now);

  /** Going back from the visit must not return to the search or to this checkout. */
  function openAppointment() {
    navigation.popTo(ROUTES.TABS, { screen: ROUTES.APPOINTMENTS });
    navigation.navigate(ROUTES.APPOINTMENT_DETAIL, { appointmentId });
  }

  if (isPendingState(checkout.state)) {
    return (
      <PayButton
        appointment={appointment}
        size="large"
        variant="tonal"
        label={t('checkout.reopen')}
      />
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
  return (
    <Button
      size="large"
      label={t('appointments:viewVisit')}
      // Until the refetch ends, the visit would ask for the payment again.
      isLoading={isRefetching && status === 'awaitingPayment'}
      onPress={openAppointment}
    />
  );
}

export function ConsultationCheckout({ payment, checkout }) {
  const navigation = useNavigation();
  const query = useAppointmentQuery(payment.refId);
  const appointment = query.data;
  // Another attempt replaced this one: an earlier one was paid, or a later one's reply was lost.
  const isSuperseded = payment.status === 'expired' && appointment?.paymentId !== payment.id;
  const replacementId = isSuperseded ? appointment?.paymentId : null;

  useEffect(() => {
    if (replacementId) navigation.setParams({ paymentId: replacementId });
  }, [replacementId, navigation]);

  return (
    <CheckoutLayout
      payment={payment}
      checkout={checkout}
      action={
        appointment && (
          <NextStepButton
            appointment={appointment}
            isRefetching={query.isRefetching}
            payment={payment}
            checkout={checkout}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<SkeletonList count={1} bodyHeight={112} />} isCompact>
        {() => <AppointmentSummary appointment={appointment} />}
      </QueryView>
    </CheckoutLayout>
  );
}
