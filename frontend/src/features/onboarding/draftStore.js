import { createStore } from 'zustand';

import { createDraft } from './draft';
import { createDraftStorage } from './draftStorage';

/**
 * Loads the encrypted draft of a wizard `mode`, or starts one for `name`. Every change is written
 * at once, because Android can end the app without notice while the camera is open.
 */
export async function openDraftStore(mode, name) {
  const storage = createDraftStorage(`wizardDraft:${mode}`);
  // An unreadable draft must not lock a new account out of onboarding.
  const storedDraft = await storage.readDraft().catch(() => null);
  const draft = createStore(() =>
    storedDraft ? { ...storedDraft, restoredStepIndex: storedDraft.stepIndex } : createDraft(name),
  );
  const saveStatus = createStore(() => (storedDraft ? 'saved' : 'unchanged'));

  const stopSaving = draft.subscribe((state) =>
    storage.writeDraft(state).then(
      () => saveStatus.setState('saved'),
      () => saveStatus.setState('failed'),
    ),
  );

  function deleteDraft() {
    stopSaving();
    return storage.deleteDraft();
  }

  return { draft, saveStatus, deleteDraft };
}
