import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components';
import { showToast } from '@/services/toasts';

import { useDeletePrescriptionMutation } from '../api/prescriptionQueries';

export function DeletePrescriptionSheet({ prescriptionId, isOpen, onClose }) {
  const { t } = useTranslation('prescriptions');
  const navigation = useNavigation();
  const mutation = useDeletePrescriptionMutation(prescriptionId, {
    onSuccess() {
      onClose();
      showToast(t('deletion.done'));
    },
  });
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={() => mutation.isSuccess && navigation.goBack()}
      title={t('deletion.title')}
      message={t('deletion.message')}
      confirmLabel={t('deletion.confirm')}
      isLoading={mutation.isPending}
      onConfirm={mutation.mutate}
    />
  );
}
