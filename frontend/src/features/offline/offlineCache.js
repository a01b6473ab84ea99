import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import { noop } from '@tanstack/react-query';
import Constants from 'expo-constants';

import { queryClient } from '@/services/queryClient';
import { DAY_MS } from '@/utils/dates';

import { createQueryStorage, evictOldestQueries, KEY_PREFIX } from './queryStorage';

const MAX_AGE_MS = 30 * DAY_MS;
// Eviction decrypts every row, so it waits until the launch is over.
const EVICTION_DELAY_MS = 20_000;

function keepFirstPage({ state: { data, dataUpdatedAt }, ...row }) {
  const firstPageData = data?.pageParams
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
  return { ...row, state: { data: firstPageData, dataUpdatedAt } };
}

/**
 * Stores each query whose `meta.offlineRoles` has the user's role, and restores it when a screen
 * first observes it. Returns the function that stops the cache.
 */
export function startOfflineCache(user) {
  const queryCache = queryClient.getQueryCache();
  const isCacheable = (query) => query.meta?.offlineRoles?.includes(user.role);
  const persister = createQueryPersister({
    storage: createQueryStorage(user.id),
    prefix: KEY_PREFIX,
    // Another version of the app can expect other fields.
    buster: Constants.expoConfig?.version,
    maxAge: MAX_AGE_MS,
    serialize: keepFirstPage,
    deserialize: (row) => row,
  });

  async function restoreQuery(query) {
    if (query.state.data !== undefined) return;
    await persister.retrieveQuery(query.queryHash, ({ state }) => {
      // Unlike setQueryData, setState does not count as a fetch and leaves a running one alone.
      if (query.state.data === undefined && !query.state.error?.hasAccessEnded) {
        query.setState({ ...state, status: 'success' });
      }
    });
  }

  async function handleCacheEvent({ type, action, query }) {
    if (type === 'observerAdded') {
      await restoreQuery(query);
    } else if (action?.type === 'success') {
      await persister.persistQuery(query);
    } else if (action?.type === 'error' && action.error.hasAccessEnded) {
      await persister.removeQueries({ queryKey: query.queryKey, exact: true });
    }
  }

  // The first screen mounts before the cache starts.
  queryCache.getAll().filter(isCacheable).forEach(restoreQuery);
  // A storage failure loses only a copy of what the server holds.
  const unsubscribe = queryCache.subscribe((event) => {
    if (isCacheable(event.query)) handleCacheEvent(event).catch(noop);
  });
  const evictionTimeout = setTimeout(
    () => persister.persisterGc().then(evictOldestQueries).catch(noop),
    EVICTION_DELAY_MS,
  );
  return () => {
    unsubscribe();
    clearTimeout(evictionTimeout);
  };
}
