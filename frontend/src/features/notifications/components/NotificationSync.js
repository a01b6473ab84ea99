import { focusManager, noop } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getAdapters } from '@/services/adapters';
import { registerLocalDataCleaner } from '@/services/session';
import { socket } from '@/services/socket';

import { registerPushDevice, useMarkNotificationReadMutation } from '../api/notificationQueries';
import { refreshNotificationPermission } from '../notificationPermission';
import { openTarget } from '../openTarget';
import { presentNotification } from '../presentation';

registerLocalDataCleaner(() => getAdapters().backgroundTask.unregisterTask());

export function NotificationSync() {
  const { mutate: markRead } = useMarkNotificationReadMutation();

  useEffect(() => socket.subscribe('notification:push', presentNotification), []);

  // Each new connection tries to register, until one attempt succeeds.
  useEffect(() => {
    const unsubscribe = socket.subscribe('connected', () =>
      registerPushDevice().then(unsubscribe, noop),
    );
    return unsubscribe;
  }, []);

  useEffect(() => {
    getAdapters().backgroundTask.registerTask();
  }, []);

  // The user can change the permission in the system's settings while the app is in the background.
  useEffect(() => {
    refreshNotificationPermission();
    return focusManager.subscribe(refreshNotificationPermission);
  }, []);

  useEffect(
    () =>
      getAdapters().notifications.subscribeToPresses(({ notificationId, ...target }) => {
        // On a cold start the press arrives while the navigators are still mounting.
        setTimeout(() => openTarget(target));
        if (notificationId) markRead(notificationId);
      }),
    [markRead],
  );

  return null;
}
