import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '@/components';
import { formatMedicationName } from '@/features/medications/medicationText';
import { useDisclosure } from '@/hooks/useDisclosure';
import { showToast } from '@/services/toasts';

import { useDiscontinueItemMutation } from '../api/prescriptionQueries';

export function DiscontinueButton({ prescriptionId, item }) {
  const { t } = useTranslation('prescriptions');
  const sheet = useDisclosure();
  const name = formatMedicationName(item);
  const mutation = useDiscontinueItemMutation(prescriptionId, {
    onSuccess() {
      sheet.close();
      showToast(t('discontinue.done', { name }));
    },
  });
  return (
    <>
      {item.status !== 'stopped' && (
        <Button
          variant="neutral"
          size="small"
          label={t('discontinue.action')}
          aria-label={t('discontinue.label', { name })}
          onPress={sheet.open}
        />
      )}
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('discontinue.title', { name })}
        message={t('discontinue.message')}
        confirmLabel={t('discontinue.action')}
        isLoading={mutation.isPending}
        onConfirm={() => mutation.mutate(item.id)}
      />
    </>
  );
}
