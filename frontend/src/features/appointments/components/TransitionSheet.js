import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components';
import { showToast } from '@/services/toasts';

import { useAppointmentActionMutation } from '../api/appointmentQueries';

/**
 * Confirms and sends one transition, with `data` as its body and `params` as its query. It also
 * takes the props of `ConfirmSheet`.
 * @param {{ transition: 'cancel' | 'complete' | 'no-show' | 'report' }} props
 */
export function TransitionSheet({ appointment, transition, data, params, onClose, ...sheetProps }) {
  const { t } = useTranslation('appointments', { keyPrefix: transition });
  const mutation = useAppointmentActionMutation(appointment.id, transition, {
    params,
    onSuccess() {
      onClose();
      showToast(t('done'));
    },
  });
  return (
    <ConfirmSheet
      title={t('title')}
      confirmLabel={t('confirm')}
      cancelLabel={t('dismiss')}
      isLoading={mutation.isPending}
      onConfirm={() => mutation.mutate(data)}
      onClose={onClose}
      {...sheetProps}
    />
  );
}
