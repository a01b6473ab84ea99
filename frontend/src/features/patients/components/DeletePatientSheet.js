import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components';
import { selectActivePatient } from '@/services/activePatient';
import { showToast } from '@/services/toasts';

import { useDeletePatientMutation } from '../api/patientQueries';

/** Deletes the family member that the current screen shows, and then leaves that screen. */
export function DeletePatientSheet({ patientId, isOpen, onClose, onDeleted }) {
  const { t } = useTranslation('patients');
  const navigation = useNavigation();
  const deletePatient = useDeletePatientMutation(patientId, () => {
    selectActivePatient(null);
    onDeleted();
    onClose();
  });

  function leaveIfDeleted() {
    if (!deletePatient.isSuccess) return;
    showToast(t('delete.done'));
    navigation.goBack();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen || deletePatient.isPending}
      title={t('delete.title')}
      message={t('delete.message')}
      confirmLabel={t('common:actions.delete')}
      isLoading={deletePatient.isPending}
      onConfirm={deletePatient.mutate}
      onClose={onClose}
      onClosed={leaveIfDeleted}
    />
  );
}
