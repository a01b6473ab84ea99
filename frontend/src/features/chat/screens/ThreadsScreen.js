import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';

import { QueryList, Screen } from '@/components';
import { NotificationPermissionBanner } from '@/features/notifications/components/NotificationPermissionBanner';
import { useNotificationPermission } from '@/features/notifications/notificationPermission';
import { ROUTES } from '@/navigation/routes';
import { useCurrentUser } from '@/services/currentUser';

import { useThreadsQuery } from '../api/chatQueries';
import { ThreadCard } from '../components/ThreadCard';

const STARTING_ROUTE_BY_ROLE = {
  patient: ROUTES.APPOINTMENTS,
  doctor: ROUTES.DOCTOR_APPOINTMENTS,
  pharmacist: ROUTES.PHARMACY_ORDERS,
};

export function ThreadsScreen({ navigation }) {
  const { t } = useTranslation('chat');
  const { role } = useCurrentUser();
  const query = useThreadsQuery();
  const permission = useNotificationPermission();

  return (
    <Screen title={t('common:tabs.chats')} isScrollable={false}>
      <QueryList
        query={query}
        header={permission !== 'granted' && <NotificationPermissionBanner />}
        renderItem={(thread) => <ThreadCard thread={thread} />}
        emptyState={{
          icon: MessagesSquare,
          title: t('emptyList.title'),
          message: t(`emptyList.${role}.message`),
          action: {
            label: t(`emptyList.${role}.action`),
            onPress: () => navigation.navigate(STARTING_ROUTE_BY_ROLE[role]),
          },
        }}
      />
    </Screen>
  );
}
