import { invalidateQueries, invalidateRecordTypes } from '@/services/queryClient';
import { socket } from '@/services/socket';

// One transaction can publish dozens of changes. They cause one refetch.
const BATCH_WINDOW_MS = 50;

/** Refetches what the server reports as changed. Returns the function that stops it. */
export function startLiveUpdates() {
  const changedTypes = new Set();
  let batchTimeout;

  function flushChanges() {
    invalidateRecordTypes([...changedTypes]);
    changedTypes.clear();
  }

  /** @param {import('@/services/apiTypes').RecordChanged} change */
  function addChange({ recordType }) {
    if (changedTypes.size === 0) batchTimeout = setTimeout(flushChanges, BATCH_WINDOW_MS);
    changedTypes.add(recordType);
  }

  // Events are not replayed, so any record may have changed before the connection.
  function invalidateAllRecords() {
    invalidateQueries({ predicate: (query) => query.meta?.recordTypes?.length > 0 });
  }

  const unsubscribeFromChanges = socket.subscribe('record:changed', addChange);
  const unsubscribeFromConnection = socket.subscribe('connected', invalidateAllRecords);
  return () => {
    unsubscribeFromChanges();
    unsubscribeFromConnection();
    clearTimeout(batchTimeout);
  };
}
