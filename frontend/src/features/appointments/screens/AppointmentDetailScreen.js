import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueryScreen, Screen, SectionHeader } from '@/components';
import { isCallOpen } from '@/features/calls/callWindow';
import { JoinCallButton } from '@/features/calls/components/JoinCallButton';
import { AnswerButtons } from '@/features/homeVisits/components/AnswerButtons';
import { usePaymentQuery } from '@/features/payments/api/paymentQueries';
import { PaymentCard } from '@/features/payments/components/PaymentCard';
import { AppointmentPrescriptionsSection } from '@/features/prescriptions/components/AppointmentPrescriptionsSection';
import { RatingCard } from '@/features/ratings/components/RatingCard';
import { VisitNoteSection } from '@/features/visitNotes/components/VisitNoteSection';
import { useNow } from '@/hooks/useNow';
import { ROUTES } from '@/navigation/routes';
import { useCurrentUser } from '@/services/currentUser';

import { useAppointmentQuery } from '../api/appointmentQueries';
import { getAvailableActions } from '../appointmentRules';
import { AppointmentNotice } from '../components/AppointmentNotice';
import { AppointmentStatusBadge } from '../components/AppointmentStatusBadge';
import { AppointmentSummary } from '../components/AppointmentSummary';
import { ContactButtons } from '../components/ContactButtons';
import { ManageActionsCard } from '../components/ManageActionsCard';
import { PayButton } from '../components/PayButton';
import { PaymentTerms } from '../components/PaymentTerms';
import { RefundTerms } from '../components/RefundTerms';
import { TransitionSheets } from '../components/TransitionSheets';

const RENDER_INTERVAL_MS = 5000;

function PaymentSection({ appointment }) {
  const { t } = useTranslation('payments');
  const { data: payment } = usePaymentQuery(appointment.paymentId);
  if (!payment?.paidAt) return null;
  return (
    <>
      <SectionHeader title={t('checkout.title')} />
      <PaymentCard payment={payment} title={t('receipt.title')}>
        {appointment.status === 'confirmed' && (
          <RefundTerms deadline={appointment.refundableUntil} />
        )}
      </PaymentCard>
    </>
  );
}

function AppointmentDetail({ appointment, navigation, onRefresh }) {
  const { t } = useTranslation('appointments');
  const { role } = useCurrentUser();
  const now = useNow(RENDER_INTERVAL_MS);
  const [openTransition, setOpenTransition] = useState(null);
  const actions = getAvailableActions(appointment, role, now);
  const canJoinCall = isCallOpen(appointment, now);

  function bookAgain() {
    const { doctorId, patientId, mode } = appointment;
    navigation.navigate(mode === 'home' ? ROUTES.HOME_VISIT_REQUEST : ROUTES.BOOKING, {
      doctorId,
      patientId,
      mode,
    });
  }

  function renderFooter() {
    if (actions.canAnswer)
      return <AnswerButtons appointment={appointment} size="large" variant="primary" />;
    if (actions.canBookAgain)
      return <Button size="large" label={t('detail.bookAgain')} onPress={bookAgain} />;
    if (actions.canPay) {
      return (
        <>
          <PaymentTerms start={appointment.start} />
          <PayButton appointment={appointment} size="large" />
        </>
      );
    }
    if (!canJoinCall && !actions.canComplete) return null;
    return (
      <>
        {canJoinCall && <JoinCallButton appointment={appointment} size="large" />}
        {actions.canComplete && (
          <Button
            size="large"
            variant={canJoinCall ? 'tonal' : 'primary'}
            icon={Check}
            label={t('complete.confirm')}
            onPress={() => setOpenTransition('complete')}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      title={t('detail.title')}
      action={<AppointmentStatusBadge appointment={appointment} />}
      onRefresh={onRefresh}
      footer={renderFooter()}
    >
      <AppointmentNotice appointment={appointment} now={now} />
      <AppointmentSummary appointment={appointment}>
        {!canJoinCall && <JoinCallButton appointment={appointment} />}
        {actions.canChat && (
          <ContactButtons appointment={appointment} canOpenRecord={actions.canOpenRecord} />
        )}
      </AppointmentSummary>
      <RatingCard appointment={appointment} />
      <VisitNoteSection appointment={appointment} />
      <AppointmentPrescriptionsSection appointment={appointment} />
      {role === 'patient' && appointment.paymentId && <PaymentSection appointment={appointment} />}
      <ManageActionsCard
        appointment={appointment}
        actions={actions}
        onTransition={setOpenTransition}
      />
      <TransitionSheets
        appointment={appointment}
        now={now}
        openTransition={openTransition}
        onClose={() => setOpenTransition(null)}
      />
    </Screen>
  );
}

export function AppointmentDetailScreen({ navigation, route }) {
  const { t } = useTranslation('appointments');
  const query = useAppointmentQuery(route.params.appointmentId);
  return (
    <QueryScreen query={query} title={t('detail.title')}>
      {(appointment) => (
        <AppointmentDetail
          appointment={appointment}
          navigation={navigation}
          onRefresh={query.refetch}
        />
      )}
    </QueryScreen>
  );
}
