import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { QueryScreen, Screen, useBottomInset } from '@/components';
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

  return (
    // The keyboard covers the home bar, so the composer's own inset is subtracted.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <QueryScreen query={query} title={t('chat')} skeleton={<MessageListSkeleton />}>
        {(thread) => (
          <Screen
            title={formatPeerName(thread.peer)}
            subtitle={formatAvailability(thread, user)}
            leading={<PeerAvatar peer={thread.peer} size={40} />}
            offlineMessage={thread.isOpen ? t('offline') : undefined}
            isScrollable={false}
          >
            <Conversation key={thread.id} thread={thread} />
          </Screen>
        )}
      </QueryScreen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
