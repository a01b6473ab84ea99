import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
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

/**
 * Asks before the back button or the back swipe leaves an edited form. While `isSubmitting`,
 * leaving waits for the outcome, so that a failed save keeps what was typed. It does not ask on the
 * way to `exemptRouteName`, which receives the changes. `sheetTexts` replace the texts
 * of the `ConfirmSheet`.
 */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
  isSubmitting = false,
  exemptRouteName,
  ...sheetTexts
}) {
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const [blockedAction, setBlockedAction] = useState(null);
  const deferredAction = useRef(null);

  usePreventRemove(hasUnsavedChanges || isSubmitting, ({ data }) => {
    if (isSubmitting) {
      deferredAction.current = data.action;
    } else if (exemptRouteName && data.action.payload?.name === exemptRouteName) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
      sheet.open();
    }
  });

  useEffect(() => {
    const action = deferredAction.current;
    if (isSubmitting || !action) return;
    deferredAction.current = null;
    if (!hasUnsavedChanges && navigation.isFocused()) navigation.dispatch(action);
  }, [isSubmitting, hasUnsavedChanges, navigation]);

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
      {...sheetTexts}
    />
  );
}
