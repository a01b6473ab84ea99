import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { endCall, setMediaState } from '../activeCall';
import { selectIsJoined, useCallStore } from '../callStore';

function KeepAwake() {
  useKeepAwake('call', { suppressDeactivateWarnings: true });
  return null;
}

function subscribeToAppState() {
  const subscription = AppState.addEventListener('change', (appState) =>
    setMediaState({ isInBackground: appState === 'background' }),
  );
  return () => subscription.remove();
}

/** Keeps a call's screen awake, pauses its camera in the background, and ends it at sign-out. */
export function CallLifecycle() {
  const isJoined = useCallStore(selectIsJoined);
  useEffect(() => subscribeToAppState(), []);
  useEffect(() => () => endCall(), []);
  return isJoined ? <KeepAwake /> : null;
}
