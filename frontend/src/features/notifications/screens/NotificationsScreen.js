import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';

import { IconButton, QueryList, Screen, Stack, Text } from '@/components';
import { formatRelativeDate } from '@/i18n/format';
import { useCurrentUser } from '@/services/currentUser';
import { showToast } from '@/services/toasts';
import { toPakistanDate } from '@/utils/dates';

import {
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
  useNotificationsQuery,
  useUnreadNotificationCount,
} from '../api/notificationQueries';
import { NotificationCard } from '../components/NotificationCard';
import { NotificationPermissionBanner } from '../components/NotificationPermissionBanner';
import { getNotificationTarget } from '../notificationKinds';
import { useNotificationPermission } from '../notificationPermission';
import { openTarget } from '../openTarget';

export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation('notifications');
  const { role } = useCurrentUser();
  const query = useNotificationsQuery();
  const unreadCount = useUnreadNotificationCount();
  const permission = useNotificationPermission();
  const markRead = useMarkNotificationReadMutation();
  const markAllRead = useMarkAllNotificationsReadMutation();

  function openNotification(notification) {
    if (!notification.isRead) markRead.mutate(notification.id);
    openTarget(getNotificationTarget(notification));
  }

  function renderNotification(notification, index) {
    const date = toPakistanDate(notification.createdAt);
    const previous = query.data.items[index - 1];
    return (
      <Stack gap="sm">
        {(!previous || toPakistanDate(previous.createdAt) !== date) && (
          <Text role="heading" variant="smallStrong" color="secondary">
            {formatRelativeDate(date)}
          </Text>
        )}
        <NotificationCard
          notification={notification}
          onPress={() => openNotification(notification)}
        />
      </Stack>
    );
  }

  const markAllButton = unreadCount > 0 && (
    <IconButton
      icon={CheckCheck}
      variant="tonal"
      label={t('markAllRead')}
      isBusy={markAllRead.isPending}
      onPress={() => markAllRead.mutate(null, { onSuccess: () => showToast(t('allRead')) })}
    />
  );
  return (
    <Screen title={t('title')} action={markAllButton} isScrollable={false}>
      <QueryList
        query={query}
        header={permission !== 'granted' && <NotificationPermissionBanner />}
        renderItem={renderNotification}
        emptyState={{
          icon: Bell,
          title: t('empty.title'),
          message: t(`empty.${role}`),
          action: { label: t('empty.action'), variant: 'tonal', onPress: navigation.goBack },
        }}
      />
    </Screen>
  );
}
