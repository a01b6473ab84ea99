import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components';
import { showToast } from '@/services/toasts';

import { useDeleteLabOrderMutation } from '../api/labQueries';

/** Deletes the lab order that the current screen shows, and then leaves that screen. */
export function DeleteLabOrderSheet({ labOrderId, isOpen, onClose }) {
  const { t } = useTranslation('labs');
  const navigation = useNavigation();
  const deleteLabOrder = useDeleteLabOrderMutation(labOrderId, onClose);

  function leaveIfDeleted() {
    if (!deleteLabOrder.isSuccess) return;
    showToast(t('delete.done'));
    navigation.goBack();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen || deleteLabOrder.isPending}
      title={t('delete.title')}
      message={t('delete.message')}
      confirmLabel={t('common:actions.delete')}
      isLoading={deleteLabOrder.isPending}
      onConfirm={deleteLabOrder.mutate}
      onClose={onClose}
      onClosed={leaveIfDeleted}
    />
  );
}
