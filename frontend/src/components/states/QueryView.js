import { Card } from '../Card';
import { ErrorState, OfflineState } from './ErrorState';
import { SkeletonList } from './Skeleton';

/** Loaded data stays on screen through a failed refetch, unless access to it has ended. */
export function getVisibleData(query) {
  return query.error?.hasAccessEnded ? undefined : query.data;
}

/**
 * Renders `children(data)`, or the query's loading, offline, "not allowed" or failed state.
 * `isCompact` shows a failure as a card, for one section of a screen.
 */
export function QueryView({ query, skeleton = <SkeletonList />, isCompact, children }) {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);

  if (!query.isPaused && (!query.error || query.isFetching)) return skeleton;
  const state = query.isPaused ? (
    <OfflineState isCompact={isCompact} />
  ) : (
    <ErrorState error={query.error} onRetry={query.refetch} isCompact={isCompact} />
  );
  return isCompact ? <Card>{state}</Card> : state;
}
