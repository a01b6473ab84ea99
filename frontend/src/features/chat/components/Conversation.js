import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import {
  EmergencyNotice,
  EmptyState,
  getVisibleData,
  QueryView,
  Stack,
  useBottomInset,
} from '@/components';
import { useCurrentUser } from '@/services/currentUser';
import { createStyles, spacing } from '@/theme';
import { getToday } from '@/utils/dates';

import { Composer } from './Composer';
import { MessageList, MessageListSkeleton } from './MessageList';
import { useMessagesQuery } from '../api/chatQueries';
import { buildMessageRows } from '../messageRows';
import { useQueuedMessages } from '../outgoingMessages';
import { formatPeerName } from '../threadLabels';
import { useReadReceipts } from '../useReadReceipts';

/** @param {{ thread: import('@/services/apiTypes').Thread }} props */
export function Conversation({ thread }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const user = useCurrentUser();
  const bottomInset = useBottomInset();
  const listRef = useRef(null);
  const query = useMessagesQuery(thread.id);
  const messages = getVisibleData(query)?.items ?? [];
  const queuedMessages = useQueuedMessages().filter(({ threadId }) => threadId === thread.id);
  const rows = buildMessageRows({ messages, queuedMessages, userId: user.id, today: getToday() });
  useReadReceipts(thread.id, messages);

  return (
    <>
      {user.role === 'patient' && (
        <View style={styles.emergencyBar}>
          <EmergencyNotice />
        </View>
      )}
      <Stack fill>
        {rows.length > 0 ? (
          <MessageList ref={listRef} rows={rows} query={query} />
        ) : (
          // Scrollable, so that it fits above the keyboard and a tap closes the keyboard.
          <ScrollView contentContainerStyle={styles.emptyContent}>
            <QueryView query={query} skeleton={<MessageListSkeleton />}>
              {() => (
                <EmptyState
                  icon={MessagesSquare}
                  title={t('emptyThread.title')}
                  message={
                    thread.isOpen && t('emptyThread.message', { name: formatPeerName(thread.peer) })
                  }
                />
              )}
            </QueryView>
          </ScrollView>
        )}
      </Stack>
      <View style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}>
        <Composer thread={thread} onSend={() => listRef.current?.scrollToOffset({ offset: 0 })} />
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  emergencyBar: { paddingHorizontal: spacing.lg, borderBottomWidth: 1, borderColor: colors.border },
  emptyContent: { flexGrow: 1, padding: spacing.lg },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
