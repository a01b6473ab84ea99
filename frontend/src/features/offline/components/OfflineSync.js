import { useEffect } from 'react';

import { useCurrentUser } from '@/services/currentUser';

import { startOfflineCache } from '../offlineCache';
import { startReachabilityMonitor } from '../reachabilityMonitor';

export function OfflineSync() {
  const { id, role } = useCurrentUser();
  useEffect(() => startOfflineCache({ id, role }), [id, role]);
  useEffect(() => startReachabilityMonitor(), []);
  return null;
}
