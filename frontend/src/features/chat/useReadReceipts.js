import { useIsFocused } from '@react-navigation/native';
import { focusManager, noop } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { muteTarget } from '@/features/notifications/presentation';
import { useCurrentUser } from '@/services/currentUser';
import { useIsSocketConnected } from '@/services/socket';

import { sendReadReceipt } from './api/chatRequests';

/** While the thread is in view, marks its `messages` (newest first) read and mutes its pushes. */
export function useReadReceipts(threadId, messages) {
  const user = useCurrentUser();
  const isConnected = useIsSocketConnected();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isInView = useIsFocused() && isAppActive;
  const newestReceived = messages.find((message) => message.senderId !== user.id);
  const unreadSequence = newestReceived?.readBy.length === 0 ? newestReceived.sequence : null;

  useEffect(() => (isInView ? muteTarget(threadId) : undefined), [isInView, threadId]);

  // A lost receipt is sent again on the next connection.
  useEffect(() => {
    if (isInView && isConnected && unreadSequence) {
      sendReadReceipt({ threadId, sequence: unreadSequence }).catch(noop);
    }
  }, [isInView, isConnected, threadId, unreadSequence]);
}
