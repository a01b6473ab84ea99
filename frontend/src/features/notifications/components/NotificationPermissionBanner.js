import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Notice } from '@/components';

import {
  requestNotificationPermission,
  useNotificationPermission,
} from '../notificationPermission';

/** Asks for the permission, or leads to the settings once denied. `message` says what it is for. */
export function NotificationPermissionBanner({ message }) {
  const { t } = useTranslation('notifications');
  const permission = useNotificationPermission();

  if (permission === 'undetermined') {
    return (
      <Notice
        icon={BellRing}
        message={message ?? t('permission.purpose')}
        action={{ label: t('permission.turnOn'), onPress: requestNotificationPermission }}
      />
    );
  }
  if (permission !== 'denied') return null;
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      title={t('permission.deniedTitle')}
      message={t('permission.deniedMessage')}
      action={{ label: t('common:actions.openSettings'), onPress: () => Linking.openSettings() }}
    />
  );
}
