import {
  addEventListener as addNetworkListener,
  configure as configureNetInfo,
} from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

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

/** @param {import('./apiTypes').RecordType[]} recordTypes */
export function invalidateRecordTypes(recordTypes) {
  return queryClient.invalidateQueries({
    predicate: (query) => recordTypes.some((type) => query.meta?.recordTypes?.includes(type)),
  });
}

// NetInfo's own reachability test would call a third party's server.
configureNetInfo({ reachabilityShouldRun: () => false });

onlineManager.setEventListener((setOnline) =>
  addNetworkListener((network) => setOnline(network.isConnected !== false)),
);

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
});
