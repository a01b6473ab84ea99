import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, Notice } from '@/components';
import { useQueuedMessages } from '@/features/chat/outgoingMessages';
import { useDisclosure } from '@/hooks/useDisclosure';

import { signOut } from '../api/authQueries';

export function SignOutButton({ variant = 'danger' }) {
  const { t } = useTranslation('auth');
  const sheet = useDisclosure();
  const [isConfirmed, setIsConfirmed] = useState(false);
  const unsentCount = useQueuedMessages().length;
  return (
    <>
      <Button variant={variant} icon={LogOut} label={t('signOut.action')} onPress={sheet.open} />
      <ConfirmSheet
        isOpen={sheet.isOpen && !isConfirmed}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.action')}
        onConfirm={() => setIsConfirmed(true)}
        onClose={sheet.close}
        onClosed={() => isConfirmed && signOut()}
      >
        {unsentCount > 0 && (
          <Notice tone="warning" message={t('chat:signOutWarning', { count: unsentCount })} />
        )}
      </ConfirmSheet>
    </>
  );
}
