import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import { endCall } from '../activeCall';
import { selectIsJoined, useCallStore } from '../callStore';

function KeepAwake() {
  useKeepAwake('call', { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the screen awake during a call, and ends the call with the session. */
export function CallLifecycle() {
  const isJoined = useCallStore(selectIsJoined);
  useEffect(() => () => endCall(), []);
  return isJoined ? <KeepAwake /> : null;
}
