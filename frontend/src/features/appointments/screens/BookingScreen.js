import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  EmergencyNotice,
  IconText,
  QueryScreen,
  Screen,
  SegmentedControl,
  Text,
  TextField,
  UnsavedChangesGuard,
} from '@/components';
import { useDoctorQuery } from '@/features/doctors/api/doctorQueries';
import { listSlotModes } from '@/features/doctors/appointmentModes';
import { formatAddress, listModeOptions, MODE_ICONS } from '@/features/doctors/labels';
import { useOpenSlotsQuery } from '@/features/schedules/api/scheduleQueries';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { formatDateTime } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';
import { useActivePatientId } from '@/services/activePatient';
import { createTextSchema, yup } from '@/utils/schemas';

import { useCreateAppointmentMutation } from '../api/appointmentQueries';
import { HeldSlotNotice } from '../components/HeldSlotNotice';
import { ParticipantsCard } from '../components/ParticipantsCard';
import { PaymentTerms } from '../components/PaymentTerms';
import { PriceBar } from '../components/PriceBar';
import { SlotPicker } from '../components/SlotPicker';
import { SlotsSkeleton } from '../components/SlotsSkeleton';
import { useSlotHold } from '../useSlotHold';
import { useSlotSelection } from '../useSlotSelection';

const schema = yup.object({ reason: createTextSchema(500) });

function TermsCard() {
  const { t } = useTranslation('appointments');
  return (
    <Card>
      <Text variant="bodyStrong">{t('terms.title')}</Text>
      <IconText icon={LockKeyhole} iconColor="primary" text={t('terms.sharing')} />
      <IconText icon={ShieldCheck} iconColor="primary" text={t('terms.cancellation')} />
      <IconText icon={CalendarClock} iconColor="primary" text={t('terms.rescheduling')} />
    </Card>
  );
}

/** A booking whose reply was lost has already saved the typed reason, in `hold`. */
function UnsavedReasonGuard({ form, hold }) {
  const reason = useWatch({ control: form.control, name: 'reason' });
  return (
    <UnsavedChangesGuard
      hasUnsavedChanges={form.hasUnsavedChanges && reason.trim() !== hold?.reason}
      isSubmitting={form.isSubmitting}
      exemptRouteName={ROUTES.DOCTOR_SEARCH}
    />
  );
}

function BookingForm({ doctor, slotsQuery, navigation, params }) {
  const { t } = useTranslation('appointments');
  const modes = listSlotModes(doctor);
  const [mode, setMode] = useState(modes.includes(params.mode) ? params.mode : modes[0]);
  const activePatientId = useActivePatientId();
  const [patientId, setPatientId] = useState(params.patientId ?? activePatientId);
  const selection = useSlotSelection(slotsQuery, mode, params.start);
  const { slot } = selection;
  const hold = useSlotHold(doctor.id);
  const createAppointment = useCreateAppointmentMutation();
  const form = useValidatedForm({
    schema,
    defaultValues: { reason: params.reason ?? '' },
    async onSubmit({ reason }) {
      const booking = { patientId, doctorId: doctor.id, start: slot.start, mode, reason };
      const { paymentId } = await createAppointment.mutateAsync(booking);
      navigation.replace(ROUTES.CHECKOUT, { paymentId });
    },
  });

  const searchAction = {
    label: t('slots.findAnotherDoctor'),
    onPress: () =>
      navigation.popTo(ROUTES.DOCTOR_SEARCH, {
        specialty: doctor.specialty,
        appointmentDraft: { patientId, reason: form.getValues('reason') },
      }),
  };
  const footer = (
    <>
      {slot && <PaymentTerms start={slot.start} isPinned />}
      <PriceBar
        amountPkr={doctor.fee}
        caption={slot ? formatDateTime(slot.start) : t('slots.choose')}
        label={t('booking.submit')}
        isDisabled={!slot}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen title={t('booking.title')} offlineMessage={t('booking.offline')} footer={footer}>
      <ParticipantsCard doctor={doctor} patientId={patientId} onPatientChange={setPatientId} />
      {hold && <HeldSlotNotice hold={hold} />}
      {modes.length === 1 && (
        <IconText icon={MODE_ICONS[modes[0]]} text={t(`doctors:card.modes.${modes[0]}`)} />
      )}
      {modes.length > 1 && (
        <SegmentedControl
          label={t('booking.mode')}
          options={listModeOptions(modes)}
          value={mode}
          onChange={setMode}
        />
      )}
      {mode === 'clinic' && (
        <IconText
          icon={MODE_ICONS.clinic}
          text={formatAddress(doctor.clinicAddress, doctor.city)}
        />
      )}
      <SlotPicker key={mode} selection={selection} emptyAction={searchAction} />
      <TextField
        form={form}
        name="reason"
        label={t('booking.reason')}
        placeholder={t('common:fields.optional')}
        returnKeyType="done"
      />
      <EmergencyNotice />
      <TermsCard />
      <UnsavedReasonGuard form={form} hold={hold} />
    </Screen>
  );
}

export function BookingScreen({ navigation, route }) {
  const { t } = useTranslation('appointments');
  const query = useDoctorQuery(route.params.doctorId);
  const slotsQuery = useOpenSlotsQuery(route.params.doctorId);
  return (
    <QueryScreen
      query={query}
      title={t('booking.title')}
      offlineMessage={t('booking.offline')}
      skeleton={<SlotsSkeleton hasDoctorCard />}
    >
      {(doctor) => (
        <BookingForm
          doctor={doctor}
          slotsQuery={slotsQuery}
          navigation={navigation}
          params={route.params}
        />
      )}
    </QueryScreen>
  );
}
