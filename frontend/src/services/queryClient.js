import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { useConnectivity } from './connectivity';

const STALE_TIME_MS = 15_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      retry: (failureCount, error) =>
        failureCount < 1 && (error.code === 'network' || error.status === 503),
    },
    // An edit made offline fails at once and says so. It is never queued to run unseen later.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Refetches the matching queries after their data has changed on the server. */
export async function invalidateQueries(filters) {
  // TanStack Query does not restart a first fetch, whose reply can be older than the change.
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' })
    .filter((query) => query.state.data === undefined);
  await queryClient.invalidateQueries(filters);
  await queryClient.invalidateQueries({ predicate: (query) => loadingQueries.includes(query) });
}

/** @param {import('./apiTypes').RecordType[]} recordTypes */
export function invalidateRecordTypes(recordTypes) {
  return invalidateQueries({
    predicate: (query) => recordTypes.some((type) => query.meta?.recordTypes?.includes(type)),
  });
}

onlineManager.setEventListener((setOnline) => {
  const applyState = ({ hasNetwork, isServerReachable }) =>
    setOnline(hasNetwork && isServerReachable);
  applyState(useConnectivity.getState());
  return useConnectivity.subscribe(applyState);
});

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
});
