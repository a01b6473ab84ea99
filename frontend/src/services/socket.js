import { useSyncExternalStore } from 'react';

import { SocketClient } from './socketClient';

/** The app's one socket. The realtime feature starts it for each session. */
export const socket = new SocketClient();

function subscribeToConnection(listener) {
  const subscriptions = ['connected', 'disconnected'].map((event) =>
    socket.subscribe(event, listener),
  );
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

export function useIsSocketConnected() {
  return useSyncExternalStore(subscribeToConnection, () => socket.isConnected());
}
