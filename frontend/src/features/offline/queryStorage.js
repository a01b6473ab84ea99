/** The persister's storage: one encrypted row for each query. */
import { encryptedStorage } from '@/services/encryptedStorage';
import { useSession } from '@/services/session';

export const KEY_PREFIX = 'query';

// Android limits AsyncStorage to 6 MB in all, and drafts and unsent messages need room too.
const MAX_TOTAL_CHARACTERS = 1_500_000;
const MAX_ROW_CHARACTERS = 400_000;

const countCharacters = (value) => JSON.stringify(value).length;

/** Reads one row at a time, so that a screen's own read does not wait behind all of them. */
async function listEntries() {
  const entries = [];
  for (const key of await encryptedStorage.listKeys()) {
    if (key.startsWith(`${KEY_PREFIX}-`)) entries.push([key, await encryptedStorage.getItem(key)]);
  }
  return entries.filter(([, row]) => row !== null);
}

export function createQueryStorage(userId) {
  return {
    getItem: encryptedStorage.getItem,
    removeItem: encryptedStorage.removeItem,
    entries: listEntries,
    async setItem(key, row) {
      // A reply that arrives during sign-out must not be written after the storage is cleared.
      if (useSession.getState().user?.id !== userId) return;
      if (countCharacters(row) <= MAX_ROW_CHARACTERS) await encryptedStorage.setItem(key, row);
    },
  };
}

/** Deletes the least recently updated rows beyond the size limit. */
export async function evictOldestQueries() {
  const entries = await listEntries();
  entries.sort(([, first], [, second]) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  let characterCount = 0;
  for (const [key, row] of entries) {
    characterCount += countCharacters(row);
    if (characterCount > MAX_TOTAL_CHARACTERS) await encryptedStorage.removeItem(key);
  }
}
