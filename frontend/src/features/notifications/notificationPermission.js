import { create } from 'zustand';

import { getAdapters } from '@/services/adapters';

const usePermissionStore = create(() => ({ status: null }));

function storeStatus(status) {
  usePermissionStore.setState({ status });
  return status;
}

/** @returns {'granted' | 'denied' | 'undetermined' | null} Null until it has been read. */
export function useNotificationPermission() {
  return usePermissionStore((store) => store.status);
}

export async function refreshNotificationPermission() {
  return storeStatus(await getAdapters().notifications.getPermission());
}

export async function requestNotificationPermission() {
  return storeStatus(await getAdapters().notifications.requestPermission());
}
