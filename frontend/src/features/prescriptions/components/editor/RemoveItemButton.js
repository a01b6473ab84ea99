import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, IconButton } from '@/components';

import { isBlankItem } from '../../prescriptionForm';

/** Asks first, unless nothing was typed in the item. */
export function RemoveItemButton({ form, index, onRemove }) {
  const { t } = useTranslation('prescriptions');
  const [confirmation, setConfirmation] = useState('hidden');

  function requestRemoval() {
    if (isBlankItem(form.getValues(`items.${index}`))) onRemove();
    else setConfirmation('open');
  }

  return (
    <>
      <IconButton
        icon={Trash}
        variant="danger"
        label={t('editor.removal.action')}
        onPress={requestRemoval}
      />
      <ConfirmSheet
        isOpen={confirmation === 'open'}
        title={t('editor.removal.title')}
        message={t('editor.removal.message')}
        confirmLabel={t('editor.removal.confirm')}
        onConfirm={() => setConfirmation('confirmed')}
        onClose={() => setConfirmation('hidden')}
        onClosed={() => confirmation === 'confirmed' && onRemove()}
      />
    </>
  );
}
