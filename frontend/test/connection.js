import { setIsConnected } from '@react-native-community/netinfo';
import { act, cleanup, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/services/queryClient';
import { socket } from '@/services/socket';

import { renderApp } from './renderApp';

beforeEach(() => setIsConnected(true));

export function setAirplaneMode(isOn) {
  return act(async () => setIsConnected(!isOn));
}

/** Waits until the socket is open and the refetch that follows has finished. */
export function waitForSynchronization() {
  return waitFor(() => expect(socket.isConnected() && !queryClient.isFetching()).toBe(true));
}

/** Only what the app has stored survives. */
export function closeApp() {
  cleanup();
  queryClient.clear();
}

export async function restartApp() {
  closeApp();
  await renderApp();
}
