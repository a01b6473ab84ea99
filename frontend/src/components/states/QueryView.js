import { ApiError } from '@/services/apiError';

import { Card } from '../Card';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './Skeleton';

const OFFLINE_ERROR = new ApiError({ code: 'network' });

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

  const error = query.isPaused ? OFFLINE_ERROR : query.error;
  if (!error || query.isFetching) return skeleton;
  const errorState = <ErrorState error={error} onRetry={query.refetch} isCompact={isCompact} />;
  return isCompact ? <Card>{errorState}</Card> : errorState;
}
