import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { showToast } from '@/services/toasts';
import { getToday } from '@/utils/dates';

import { useResumeMedicationMutation, useStopMedicationMutation } from '../api/medicationQueries';

function canResume({ patientStoppedAt, discontinuedAt, stopDate }) {
  return Boolean(patientStoppedAt) && !discontinuedAt && (!stopDate || stopDate >= getToday());
}

/** Records that the patient stopped taking a medication, or that they started again. */
export function StopMedicationButton({ medication }) {
  const { t } = useTranslation('medications');
  const sheet = useDisclosure();
  const stopMutation = useStopMedicationMutation(medication, {
    onSuccess() {
      sheet.close();
      showToast(t('stop.done'));
    },
  });
  const resumeMutation = useResumeMedicationMutation(medication, {
    onSuccess: () => showToast(t('resume.done')),
  });

  return (
    <>
      {medication.status !== 'stopped' && (
        <Button
          variant="neutral"
          icon={CirclePause}
          label={t('stop.action')}
          onPress={sheet.open}
        />
      )}
      {canResume(medication) && (
        <Button
          variant="tonal"
          icon={CirclePlay}
          label={t('resume.action')}
          isLoading={resumeMutation.isPending}
          onPress={resumeMutation.mutate}
        />
      )}
      <ConfirmSheet
        isOpen={sheet.isOpen}
        title={t('stop.title')}
        message={t(medication.prescriptionId ? 'stop.prescribedMessage' : 'stop.message')}
        confirmLabel={t('stop.confirm')}
        isLoading={stopMutation.isPending}
        onConfirm={stopMutation.mutate}
        onClose={sheet.close}
      />
    </>
  );
}
