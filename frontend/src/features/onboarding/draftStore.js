import { createStore } from 'zustand';

import { encryptedStorage } from '@/services/encryptedStorage';

import { createDraft } from './draft';

/**
 * Loads the encrypted draft of a wizard `mode`, or starts one for `name`. Every change is written
 * at once, because Android can end the app without notice while the camera is open.
 */
export async function openDraftStore(mode, name) {
  const storageKey = `wizardDraft:${mode}`;
  // An unreadable draft must not lock a new account out of onboarding.
  const storedDraft = await encryptedStorage.getItem(storageKey).catch(() => null);
  const draft = createStore(() =>
    storedDraft ? { ...storedDraft, isRestored: true } : createDraft(name),
  );
  const saveStatus = createStore(() => (storedDraft ? 'saved' : 'unchanged'));

  const stopSaving = draft.subscribe((state) =>
    encryptedStorage.setItem(storageKey, state).then(
      () => saveStatus.setState('saved'),
      () => saveStatus.setState('failed'),
    ),
  );

  function deleteDraft() {
    stopSaving();
    return encryptedStorage.removeItem(storageKey);
  }

  return { draft, saveStatus, deleteDraft };
}
