import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, QueryScreen, Screen } from '@/components';
import { getCallPhase } from '@/features/calls/callWindow';
import { AnswerButtons } from '@/features/homeVisits/components/AnswerButtons';
import { AppointmentPrescriptionsSection } from '@/features/prescriptions/components/AppointmentPrescriptionsSection';
import { RatingCard } from '@/features/ratings/components/RatingCard';
import { VisitNoteSection } from '@/features/visitNotes/components/VisitNoteSection';
import { useNow } from '@/hooks/useNow';
import { useCurrentUser } from '@/services/currentUser';

import { useAppointmentQuery } from '../api/appointmentQueries';
import { getAvailableActions } from '../appointmentRules';
import { AppointmentNotice } from '../components/AppointmentNotice';
import { AppointmentStatusBadge } from '../components/AppointmentStatusBadge';
import { AppointmentSummary } from '../components/AppointmentSummary';
import { ContactButtons } from '../components/ContactButtons';
import { ManageActionsCard } from '../components/ManageActionsCard';
import { OngoingActions } from '../components/OngoingActions';
import { PayButton } from '../components/PayButton';
import { PaymentSection } from '../components/PaymentSection';
import { PaymentTerms } from '../components/PaymentTerms';
import { RebookingButtons } from '../components/RebookingButtons';
import { TransitionSheets } from '../components/TransitionSheets';

const RENDER_INTERVAL_MS = 5000;

function AppointmentDetail({ appointment, onRefresh }) {
  const { t } = useTranslation('appointments');
  const { role } = useCurrentUser();
  const now = useNow(RENDER_INTERVAL_MS);
  const [openTransition, setOpenTransition] = useState(null);
  const actions = getAvailableActions(appointment, role, now);
  const callPhase = getCallPhase(appointment, now);
  const canJoinCall = callPhase === 'open';

  function renderFooter() {
    if (actions.canAnswer)
      return <AnswerButtons appointment={appointment} size="large" variant="primary" />;
    if (actions.canBookAgain) return <RebookingButtons appointment={appointment} />;
    if (actions.canPay) {
      return (
        <>
          <PaymentTerms start={appointment.start} isPinned />
          <PayButton appointment={appointment} size="large" />
        </>
      );
    }
    if (!canJoinCall && !actions.canComplete) return null;
    return (
      <OngoingActions
        appointment={appointment}
        canJoinCall={canJoinCall}
        canComplete={actions.canComplete}
        onComplete={() => setOpenTransition('complete')}
      />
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
        {callPhase === 'upcoming' && (
          <Notice tone="neutral" icon={Video} message={t('calls:opensLater')} />
        )}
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
        actions={actions}
        now={now}
        openTransition={openTransition}
        onClose={() => setOpenTransition(null)}
      />
    </Screen>
  );
}

export function AppointmentDetailScreen({ route }) {
  const { t } = useTranslation('appointments');
  const query = useAppointmentQuery(route.params.appointmentId);
  return (
    <QueryScreen query={query} title={t('detail.title')}>
      {(appointment) => (
        <AppointmentDetail
          key={appointment.id}
          appointment={appointment}
          onRefresh={query.refetch}
        />
      )}
    </QueryScreen>
  );
}
