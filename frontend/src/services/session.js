import { create } from 'zustand';

import { getAdapters } from './adapters';
import { encryptedStorage } from './encryptedStorage';
import { queryClient } from './queryClient';

const SESSION_KEY = 'session';
const DATA_OWNER_KEY = 'dataOwnerId';
const SIGNED_OUT = { token: null, user: null, hasExpired: false };

const localDataCleaners = new Set();

export const useSession = create(() => SIGNED_OUT);

/**
 * Registers a function that deletes a feature's files, reminders or in-memory state. It runs at
 * sign-out, and when another user signs in after a session expired. Encrypted storage and the
 * query cache are cleared without one.
 */
export function registerLocalDataCleaner(deleteLocalData) {
  localDataCleaners.add(deleteLocalData);
}

async function deleteAllLocalData() {
  queryClient.clear();
  await Promise.allSettled(
    [...localDataCleaners].map(async (deleteLocalData) => deleteLocalData()),
  );
  await encryptedStorage.clear();
}

async function storeSession({ token, user }) {
  useSession.setState({ token, user, hasExpired: false });
  await getAdapters().secureStore.setItem(SESSION_KEY, JSON.stringify({ token, user }));
}

export async function restoreSession() {
  const storedSession = await getAdapters().secureStore.getItem(SESSION_KEY);
  useSession.setState({ ...SIGNED_OUT, ...JSON.parse(storedSession) });
}

/** @param {import('./apiTypes').AuthResponse} session */
export async function startSession(session) {
  const { secureStore } = getAdapters();
  if ((await secureStore.getItem(DATA_OWNER_KEY)) !== session.user.id) {
    await deleteAllLocalData();
    await secureStore.setItem(DATA_OWNER_KEY, session.user.id);
  }
  await storeSession(session);
}

export async function updateSessionUser(user) {
  const session = useSession.getState();
  if (session.user?.id === user.id) await storeSession({ token: session.token, user });
}

/** After a 401. Drafts and queued messages stay, for the same user to sign in again. */
export async function expireSession() {
  useSession.setState({ ...SIGNED_OUT, hasExpired: true });
  await getAdapters().secureStore.deleteItem(SESSION_KEY);
}

export async function endSession() {
  useSession.setState(SIGNED_OUT);
  const { secureStore } = getAdapters();
  await secureStore.deleteItem(SESSION_KEY);
  await secureStore.deleteItem(DATA_OWNER_KEY);
  await deleteAllLocalData();
}
