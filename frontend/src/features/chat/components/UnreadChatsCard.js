import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import { ListCard, ListItem } from '@/components';
import { joinList } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';

import { useThreadsQuery, useUnreadMessageCount } from '../api/chatQueries';
import { formatPeerName } from '../threadLabels';

const MAX_NAMES = 3;

/** For a dashboard tab. It renders nothing while every message is read. */
export function UnreadChatsCard() {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const count = useUnreadMessageCount();
  const threads = useThreadsQuery().data?.items.filter((thread) => thread.unreadCount > 0) ?? [];
  if (count === 0) return null;

  function openUnreadMessages() {
    if (threads[0]?.unreadCount === count) {
      navigation.navigate(ROUTES.THREAD, { threadId: threads[0].id });
    } else {
      navigation.navigate(ROUTES.THREADS);
    }
  }

  return (
    <ListCard>
      <ListItem
        icon={MessageCircle}
        tone="info"
        title={t('unread', { count })}
        subtitle={joinList(threads.slice(0, MAX_NAMES).map(({ peer }) => formatPeerName(peer)))}
        onPress={openUnreadMessages}
      />
    </ListCard>
  );
}
