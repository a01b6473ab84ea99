import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, IconButton } from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { showToast } from '@/services/toasts';

import { useDeleteMedicationMutation } from '../api/medicationQueries';
import { formatMedicationName } from '../medicationText';

export function DeleteMedicationButton({ medication }) {
  const { t } = useTranslation('medications');
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const mutation = useDeleteMedicationMutation(medication, {
    onSuccess() {
      sheet.close();
      navigation.goBack();
      showToast(t('delete.done'));
    },
  });
  return (
    <>
      <IconButton icon={Trash} label={t('delete.action')} onPress={sheet.open} />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        title={t('delete.title')}
        message={t('delete.message', { name: formatMedicationName(medication) })}
        confirmLabel={t('common:actions.delete')}
        isLoading={mutation.isPending}
        onConfirm={mutation.mutate}
        onClose={sheet.close}
      />
    </>
  );
}
