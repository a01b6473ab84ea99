import { create } from 'zustand';

export const useToastStore = create(() => ({ toast: null }));

/** @param {'success' | 'danger' | 'info'} tone */
export function showToast(message, tone = 'success') {
  useToastStore.setState({ toast: { message, tone } });
}

export function dismissToast() {
  useToastStore.setState({ toast: null });
}

export function dismissErrorToast() {
  if (useToastStore.getState().toast?.tone === 'danger') dismissToast();
}
