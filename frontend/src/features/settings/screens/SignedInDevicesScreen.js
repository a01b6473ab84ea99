import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ConfirmSheet,
  IconButton,
  ListItem,
  QueryList,
  Screen,
  Text,
} from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { i18n } from '@/i18n';
import { formatDateTime } from '@/i18n/format';
import { showToast } from '@/services/toasts';

import { useEndSessionsMutation, useSessionsQuery } from '../api/accountQueries';

function formatDeviceName(session) {
  return session.deviceName || i18n.t('settings:devices.unknown');
}

export function SignedInDevicesScreen() {
  const { t } = useTranslation('settings');
  const query = useSessionsQuery();
  const endSessions = useEndSessionsMutation();
  const confirmation = useDisclosure();
  // Null stands for every other session.
  const [selectedSession, setSelectedSession] = useState(null);
  const hasOtherSessions = query.data?.items.some((session) => !session.isCurrent);

  function selectSession(session) {
    setSelectedSession(session);
    confirmation.open();
  }

  function finishSignOut() {
    confirmation.close();
    showToast(t('devices.done'));
  }

  return (
    <Screen
      title={t('devices.title')}
      isScrollable={false}
      footer={
        hasOtherSessions && (
          <Button
            size="large"
            variant="danger"
            label={t('devices.signOutOthers')}
            onPress={() => selectSession(null)}
          />
        )
      }
    >
      <QueryList
        query={query}
        header={
          <Text variant="small" color="secondary">
            {t('devices.introduction')}
          </Text>
        }
        renderItem={(session) => (
          <SessionCard session={session} onSignOut={() => selectSession(session)} />
        )}
      />
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        title={
          selectedSession
            ? t('devices.confirmOne', { name: formatDeviceName(selectedSession) })
            : t('devices.confirmOthers')
        }
        message={t('devices.confirmMessage')}
        confirmLabel={t('auth:signOut.action')}
        isLoading={endSessions.isPending}
        onConfirm={() => endSessions.mutate(selectedSession?.id, { onSuccess: finishSignOut })}
        onClose={confirmation.close}
      />
    </Screen>
  );
}

function SessionCard({ session, onSignOut }) {
  const { t } = useTranslation('settings');
  const name = formatDeviceName(session);
  const signOutButton = (
    <IconButton
      variant="danger"
      icon={LogOut}
      label={t('devices.signOut', { name })}
      onPress={onSignOut}
      isDirectional
    />
  );
  return (
    <Card>
      <ListItem
        isFlush
        icon={Smartphone}
        tone={session.isCurrent ? 'primary' : 'neutral'}
        title={name}
        subtitle={formatDateTime(session.createdAt)}
        trailing={!session.isCurrent && signOutButton}
      >
        {session.isCurrent && (
          <Text variant="smallStrong" color="success">
            {t('devices.current')}
          </Text>
        )}
      </ListItem>
    </Card>
  );
}
