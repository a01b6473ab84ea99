import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, Notice } from '@/components';
import { formatMedicationName } from '@/features/medications/medicationText';
import { joinList } from '@/i18n/format';
import { showToast } from '@/services/toasts';

import { useDeletePrescriptionMutation } from '../api/prescriptionQueries';
import { listActiveItems } from '../prescriptionStatus';

export function DeletePrescriptionSheet({ prescriptionId, items = [], isOpen, onClose }) {
  const { t } = useTranslation('prescriptions');
  const navigation = useNavigation();
  const mutation = useDeletePrescriptionMutation(prescriptionId, {
    onSuccess() {
      onClose();
      showToast(t('deletion.done'));
    },
  });
  const renewalNames = listActiveItems(items)
    .filter((item) => item.renewalDate)
    .map(formatMedicationName);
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
    >
      {renewalNames.length > 0 && (
        <Notice tone="warning" message={t('deletion.renewal', { names: joinList(renewalNames) })} />
      )}
    </ConfirmSheet>
  );
}
