import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '@/hooks/useDisclosure';

import { ConfirmSheet } from './ConfirmSheet';

export function DiscardChangesSheet(props) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('unsavedChanges.discard')}
      cancelLabel={t('unsavedChanges.keepEditing')}
      {...props}
    />
  );
}

/** Asks before the back button or the back swipe leaves an edited form. */
export function UnsavedChangesGuard({ hasUnsavedChanges }) {
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    setBlockedAction(data.action);
    sheet.open();
  });

  function keepEditing() {
    setBlockedAction(null);
    sheet.close();
  }

  return (
    <DiscardChangesSheet
      isOpen={sheet.isOpen}
      onClose={keepEditing}
      onConfirm={sheet.close}
      onClosed={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
