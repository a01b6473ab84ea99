import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components';
import { showToast } from '@/services/toasts';

/**
 * Asks before it runs the delete `mutation`, and calls `onDeleted` once it has left the screen.
 * `textPrefix` is the catalogue key that holds `deleteTitle`, `deleteMessage` and `deleted`.
 */
export function DeleteRecordSheet({ textPrefix, mutation, isOpen, onClose, onDeleted }) {
  const { t } = useTranslation();

  function reportIfDeleted() {
    if (!mutation.isSuccess) return;
    onDeleted();
    showToast(t(`${textPrefix}.deleted`));
  }

  return (
    <ConfirmSheet
      isOpen={isOpen || mutation.isPending}
      title={t(`${textPrefix}.deleteTitle`)}
      message={t(`${textPrefix}.deleteMessage`)}
      confirmLabel={t('actions.delete')}
      isLoading={mutation.isPending}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
      onClosed={reportIfDeleted}
    />
  );
}
