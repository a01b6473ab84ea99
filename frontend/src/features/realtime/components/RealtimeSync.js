import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getAdapters } from '@/services/adapters';
import { useConnectivity } from '@/services/connectivity';
import { expireSession, useSession } from '@/services/session';
import { socket } from '@/services/socket';

import { startLiveUpdates } from '../liveUpdates';

function checkConnectionOnResume(hasResumed) {
  if (hasResumed) socket.checkConnection();
}

/** Keeps the session's socket open while the phone has a network. */
export function RealtimeSync() {
  const token = useSession((session) => session.token);
  const hasNetwork = useConnectivity((connectivity) => connectivity.hasNetwork);

  useEffect(() => {
    if (!token || !hasNetwork) return undefined;
    const url = getAdapters().apiUrl.replace(/^http/, 'ws').replace(/\/?$/, '/socket');
    socket.start({ url, token });
    return () => socket.stop();
  }, [token, hasNetwork]);

  useEffect(() => startLiveUpdates(), []);
  useEffect(() => socket.subscribe('sessionEnded', expireSession), []);
  useEffect(() => focusManager.subscribe(checkConnectionOnResume), []);
  useEffect(() => onlineManager.subscribe(checkConnectionOnResume), []);

  return null;
}
