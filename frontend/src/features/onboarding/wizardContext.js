import { createContext, use, useEffect } from 'react';
import { useStore } from 'zustand';

/** The result of `openDraftStore`, with the wizard's `mode`, `defaultName` and `commitHandlers`. */
export const WizardContext = createContext(null);

export function useWizard() {
  return use(WizardContext);
}

export function useDraft(selectValue) {
  return useStore(useWizard().draft, selectValue);
}

/**
 * Registers what Continue and Save run for a section. `commitSection(resubmit)` stores the
 * section's pending input, and resolves to false when the user has to stay on its step. It can call
 * `resubmit` later, to repeat the action that it stopped.
 */
export function useCommitHandler(sectionName, commitSection) {
  const { commitHandlers } = useWizard();
  useEffect(() => {
    commitHandlers.set(sectionName, commitSection);
    return () => commitHandlers.delete(sectionName);
  });
}
