import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Text } from '../Text';
import { Sheet } from './Sheet';

/** Asks before an action. `message` names the consequence. It also takes the props of `Sheet`. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = true,
  isLoading,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('actions.cancel')}
        variant="neutral"
        onPress={sheetProps.onClose}
      />
    </>
  );
  return (
    <Sheet footer={footer} {...sheetProps}>
      {Boolean(message) && <Text color="secondary">{message}</Text>}
      {children}
    </Sheet>
  );
}
