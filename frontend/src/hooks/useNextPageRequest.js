import { useEffect, useState } from 'react';

/**
 * Returns the `onEndReached` handler of a `useApiListQuery`. A list reports its end only once, and
 * a page fetch and a refetch cancel each other, so the request is kept until the items arrive.
 */
export function useNextPageRequest(query) {
  const { data, fetchStatus, hasNextPage, isFetchNextPageError, fetchNextPage } = query;
  const itemCount = data?.items.length;
  const [itemCountAtRequest, setItemCountAtRequest] = useState(null);
  if (itemCountAtRequest !== null && itemCountAtRequest !== itemCount) setItemCountAtRequest(null);

  const canFetch = hasNextPage && fetchStatus === 'idle' && !isFetchNextPageError;
  const shouldFetch = canFetch && itemCountAtRequest === itemCount;
  useEffect(() => {
    if (shouldFetch) fetchNextPage({ cancelRefetch: false });
  }, [shouldFetch, fetchNextPage, query.dataUpdatedAt]);

  return () => setItemCountAtRequest(itemCount);
}
