import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { showToast } from '@/services/toasts';

import { useDeleteDrugDataEditMutation } from '../api/drugQueries';

/** Deletes an added entry, or restores an edited one. */
export function RevertButton({ kind, entry }) {
  const { t } = useTranslation('drugs');
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const mutation = useDeleteDrugDataEditMutation(kind, entry.id);
  const getText = (key) => t(`admin.revert.${entry.origin}.${key}`);

  function leaveIfReverted() {
    if (!mutation.isSuccess) return;
    showToast(getText('done'));
    navigation.goBack();
  }

  return (
    <>
      <Button variant="danger" label={getText('action')} onPress={sheet.open} />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onClosed={leaveIfReverted}
        title={getText('title')}
        message={getText('message')}
        confirmLabel={getText('action')}
        isLoading={mutation.isPending}
        onConfirm={() => mutation.mutate(undefined, { onSuccess: sheet.close })}
      />
    </>
  );
}
