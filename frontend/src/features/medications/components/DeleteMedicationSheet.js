import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components';
import { showToast } from '@/services/toasts';

import { formatMedicationName } from '../medicationText';

export function DeleteMedicationSheet({ medication, mutation, isOpen, onClose }) {
  const { t } = useTranslation('medications');
  const navigation = useNavigation();

  function leaveIfDeleted() {
    if (!mutation.isSuccess) return;
    showToast(t('delete.done'));
    navigation.goBack();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={leaveIfDeleted}
      title={t('delete.title')}
      message={t('delete.message', { name: formatMedicationName(medication) })}
      confirmLabel={t('common:actions.delete')}
      isLoading={mutation.isPending}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: onClose })}
    />
  );
}
