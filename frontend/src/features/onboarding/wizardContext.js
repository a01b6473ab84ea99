import { createContext, use, useEffect } from 'react';
import { useStore } from 'zustand';

/** The result of `openDraftStore`, with the wizard's `mode`, `commitHandlers` and `uploadStates`. */
export const WizardContext = createContext(null);

export function useWizard() {
  return use(WizardContext);
}

export function useDraft(selectValue) {
  return useStore(useWizard().draft, selectValue);
}

/** Like `useState`, for whether a section has a picked file that is not in the draft yet. */
export function useUploadState(sectionName) {
  const { uploadStates } = useWizard();
  const isUploading = useStore(uploadStates, (states) => Boolean(states[sectionName]));
  return [isUploading, (value) => uploadStates.setState({ [sectionName]: value })];
}

export function useHasPendingUpload() {
  return useStore(useWizard().uploadStates, (states) => Object.values(states).includes(true));
}

/**
 * Registers what Continue runs for a section. `commitSection` stores the section's pending input,
 * and resolves to false when the user has to stay on its step.
 */
export function useCommitHandler(sectionName, commitSection) {
  const { commitHandlers } = useWizard();
  useEffect(() => {
    commitHandlers.set(sectionName, commitSection);
    return () => commitHandlers.delete(sectionName);
  });
}
