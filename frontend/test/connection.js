import { setIsConnected } from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';

import { encryptedStorage } from '@/services/encryptedStorage';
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
export async function restartApp() {
  await screen.unmountAsync();
  queryClient.clear();
  await renderApp();
}

/** Every row of encrypted storage, decrypted. */
export async function readStoredJson() {
  const keys = await encryptedStorage.listKeys();
  return JSON.stringify(await Promise.all(keys.map(encryptedStorage.getItem)));
}
