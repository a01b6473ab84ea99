/** Direct reads and writes of the records that `apiHooks` caches. */
import { buildQueryOptions } from './apiHooks';
import { queryClient } from './queryClient';

/** Shows the reply to a write at once: on a slow link, the refetch takes another round trip. */
export function storeRecord(path, data) {
  queryClient.setQueryData(buildQueryOptions({ path }).queryKey, data);
}

/** Like `storeRecord`, for a change to the loaded records of `path`, whatever their params. */
export function updateCachedRecord(path, updateRecord) {
  queryClient.setQueriesData(
    { queryKey: ['record', path] },
    (record) => record && updateRecord(record),
  );
}

/** Hides a record that a write has outdated until its refetch, which it does not wait for. */
export function resetRecord(path) {
  queryClient.resetQueries({ queryKey: ['record', path] });
}

/** A record that a mounted list already shows. */
export function findListedRecord(path, id) {
  return queryClient
    .getQueriesData({ queryKey: ['list', path], type: 'active' })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((item) => item.id === id);
}

/** Takes the records that a write has settled out of the lists of `path`, before their refetch. */
export function removeListedRecords(path, isRemoved) {
  const filterPage = (page) => ({ ...page, items: page.items.filter((item) => !isRemoved(item)) });
  queryClient.setQueriesData(
    { queryKey: ['list', path] },
    (data) => data && { ...data, pages: data.pages.map(filterPage) },
  );
}
