import { create } from 'zustand';

import { useCurrentUser } from '@/services/currentUser';
import { registerLocalDataCleaner } from '@/services/session';

const useUnsentNameStore = create(() => ({ name: null }));

export function setUnsentName(name) {
  useUnsentNameStore.setState({ name });
}

/** A new name that did not reach the server although its submission did, or null. */
export function useUnsentName() {
  const user = useCurrentUser();
  const name = useUnsentNameStore((store) => store.name);
  return user.status === 'active' || name === user.name ? null : name;
}

registerLocalDataCleaner(() => setUnsentName(null));
