import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  ChipGroupField,
  EmergencyNotice,
  IconText,
  Screen,
  Text,
  TextField,
  UnsavedChangesGuard,
} from '@/components';
import { ParticipantsCard } from '@/features/appointments/components/ParticipantsCard';
import { PriceBar } from '@/features/appointments/components/PriceBar';
import { formatTimeRange } from '@/features/appointments/formatAppointment';
import { useNow } from '@/hooks/useNow';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { formatRelativeDate } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';
import { useActivePatientId } from '@/services/activePatient';
import { showToast } from '@/services/toasts';
import { createTextSchema, yup } from '@/utils/schemas';

import { useRequestHomeVisitMutation } from '../api/homeVisitQueries';
import { listRequestDates, listWindows } from '../visitWindows';

function findWindow({ date, startTime }, now) {
  return listWindows(date, now).find((window) => window.startTime === startTime);
}

const schema = yup.object({
  address: createTextSchema(300).required(),
  date: yup.string().required(),
  startTime: yup
    .string()
    .nullable()
    .test('isOffered', 'homeVisits:request.chooseWindow', (_, { parent, options }) =>
      Boolean(findWindow(parent, options.context.now)),
    ),
  reason: createTextSchema(500).required(),
});

function NextStepsCard() {
  const { t } = useTranslation('homeVisits');
  return (
    <Card>
      <Text variant="bodyStrong">{t('steps.title')}</Text>
      <IconText icon={Clock} iconColor="primary" text={t('steps.answer')} />
      <IconText icon={Wallet} iconColor="primary" text={t('steps.payment')} />
      <IconText icon={LockKeyhole} iconColor="primary" text={t('steps.sharing')} />
    </Card>
  );
}

export function HomeVisitRequestForm({ doctor, initialValues }) {
  const { t } = useTranslation('homeVisits');
  const navigation = useNavigation();
  const now = useNow();
  const dates = listRequestDates(now);
  const activePatientId = useActivePatientId();
  const [patientId, setPatientId] = useState(initialValues.patientId ?? activePatientId);
  const requestHomeVisit = useRequestHomeVisitMutation();
  const form = useValidatedForm({
    schema,
    context: { now },
    defaultValues: {
      address: initialValues.address ?? '',
      date: dates[0],
      startTime: null,
      reason: initialValues.reason ?? '',
    },
    async onSubmit({ address, reason, ...choice }) {
      const { windowStart, windowEnd } = findWindow(choice, now);
      const request = { patientId, doctorId: doctor.id, address, reason, windowStart, windowEnd };
      const appointment = await requestHomeVisit.mutateAsync(request);
      showToast(t('request.done'));
      navigation.replace(ROUTES.APPOINTMENT_DETAIL, { appointmentId: appointment.id });
    },
  });
  const date = useWatch({ control: form.control, name: 'date' });
  const windowOptions = listWindows(date, now).map(({ startTime, windowStart, windowEnd }) => ({
    value: startTime,
    label: formatTimeRange(windowStart, windowEnd),
  }));

  return (
    <Screen
      title={t('title')}
      offlineMessage={t('appointments:booking.offline')}
      footer={
        <PriceBar
          amountPkr={doctor.homeVisitFee}
          caption={t('request.payLater')}
          label={t('request.submit')}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <ParticipantsCard doctor={doctor} patientId={patientId} onPatientChange={setPatientId} />
      <EmergencyNotice />
      <Card gap="lg">
        <TextField
          form={form}
          name="address"
          label={t('request.address')}
          placeholder={t('request.addressHint')}
          autoComplete="street-address"
          nextField="reason"
          multiline
        />
        <TextField
          form={form}
          name="reason"
          label={t('appointments:booking.reason')}
          placeholder={t('request.reasonHint')}
          multiline
        />
        <ChipGroupField
          form={form}
          name="date"
          label={t('appointments:slots.day')}
          options={dates.map((value) => ({ value, label: formatRelativeDate(value) }))}
        />
        <ChipGroupField
          form={form}
          name="startTime"
          label={t('appointments:detail.preferredWindow')}
          options={windowOptions}
        />
      </Card>
      <NextStepsCard />
      <UnsavedChangesGuard
        hasUnsavedChanges={form.hasUnsavedChanges}
        isSubmitting={form.isSubmitting}
      />
    </Screen>
  );
}
