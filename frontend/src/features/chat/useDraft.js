import { noop } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { encryptedStorage } from '@/services/encryptedStorage';

/** A thread's unsent text. It survives leaving the screen and restarting the app. */
export function useDraft(threadId) {
  const storageKey = `messageDraft:${threadId}`;
  const [draft, setDraft] = useState(null);

  useEffect(() => {
    encryptedStorage
      .getItem(storageKey)
      .then((storedDraft) => setDraft((typedDraft) => typedDraft ?? storedDraft), noop);
  }, [storageKey]);

  function updateDraft(text) {
    setDraft(text);
    if (text) encryptedStorage.setItem(storageKey, text).catch(noop);
    else encryptedStorage.removeItem(storageKey).catch(noop);
  }

  return [draft ?? '', updateDraft];
}
