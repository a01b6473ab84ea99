import { useNavigation } from '@react-navigation/native';
import ImageIcon from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, CountBadge, Icon, Row, Stack, Text } from '@/components';
import { formatTimeOrDate, joinList } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';
import { useCurrentUser } from '@/services/currentUser';

import { PeerAvatar } from './PeerAvatar';
import { useQueuedMessages } from '../outgoingMessages';
import { formatPeerName, formatPreview } from '../threadLabels';

/** @param {{ thread: import('@/services/apiTypes').Thread }} props */
export function ThreadCard({ thread }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const unsentCount = useQueuedMessages().filter(({ threadId }) => threadId === thread.id).length;
  const { peer, unreadCount, isOpen } = thread;
  const preview = unsentCount ? t('unsent', { count: unsentCount }) : formatPreview(thread);
  const isOwnPreview = !unsentCount && thread.lastMessage?.senderId === user.id;
  const previewColor = unreadCount ? 'text' : 'secondary';
  const labelParts = [
    formatPeerName(peer),
    unreadCount && t('unread', { count: unreadCount }),
    isOwnPreview ? `${t('ownPrefix')} ${preview}` : preview,
    formatTimeOrDate(thread.lastMessageAt),
    !isOpen && t('availability.closed'),
  ];

  return (
    <Card
      aria-label={joinList(labelParts.filter(Boolean))}
      onPress={() => navigation.navigate(ROUTES.THREAD, { threadId: thread.id })}
    >
      <Row>
        <PeerAvatar peer={peer} size={48} />
        <Stack gap="xs" fill>
          <Row gap="sm">
            <Text variant="bodyStrong" numberOfLines={2} fill>
              {formatPeerName(peer)}
            </Text>
            <Text
              variant={unreadCount ? 'captionStrong' : 'caption'}
              color={unreadCount ? 'primary' : 'secondary'}
              maxFontSizeMultiplier={1.3}
              style={styles.fixedText}
            >
              {formatTimeOrDate(thread.lastMessageAt)}
            </Text>
          </Row>
          <Row gap="xs">
            {isOwnPreview && (
              <Text variant="small" color="secondary" style={styles.fixedText}>
                {t('ownPrefix')}
              </Text>
            )}
            {!unsentCount && thread.lastMessage?.text === null && (
              <Icon icon={ImageIcon} size={16} color={previewColor} />
            )}
            <Text
              variant={unreadCount ? 'smallMedium' : 'small'}
              color={unsentCount ? 'warning' : previewColor}
              numberOfLines={1}
              style={styles.preview}
            >
              {preview}
            </Text>
            <Stack fill />
            {!isOpen && <Icon icon={Lock} size={14} color="secondary" />}
            <CountBadge count={unreadCount} />
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  fixedText: { flexShrink: 0 },
  // Truncates at the end of the message's own direction.
  preview: { writingDirection: 'auto' },
});
