import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { getVisibleData, QueryView, Screen, useBottomInset } from '@/components';
import { useCurrentUser } from '@/services/currentUser';

import { useThreadQuery } from '../api/chatQueries';
import { Conversation } from '../components/Conversation';
import { MessageListSkeleton } from '../components/MessageList';
import { PeerAvatar } from '../components/PeerAvatar';
import { formatAvailability, formatPeerName } from '../threadLabels';

export function ThreadScreen({ route }) {
  const { t } = useTranslation('chat');
  const user = useCurrentUser();
  const bottomInset = useBottomInset();
  const query = useThreadQuery(route.params);
  const thread = getVisibleData(query);

  return (
    // The keyboard covers the home bar, so the composer's own inset is subtracted.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <Screen
        title={thread ? formatPeerName(thread.peer) : t('chat')}
        subtitle={thread && formatAvailability(thread, user)}
        leading={thread && <PeerAvatar peer={thread.peer} size={40} />}
        offlineMessage={thread?.isOpen ? t('offline') : undefined}
        isScrollable={false}
      >
        <QueryView query={query} skeleton={<MessageListSkeleton />}>
          {() => <Conversation key={thread.id} thread={thread} />}
        </QueryView>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
