import { useApiListQuery, useApiMutation, useApiQuery } from '@/services/apiHooks';
import { removeListedRecords, storeRecord } from '@/services/recordCache';

const RECORD_TYPES = ['feed_post'];

export function useFeedPostsQuery() {
  return useApiListQuery({ path: '/feed-posts', recordTypes: RECORD_TYPES });
}

export function useFeedPostQuery(postId) {
  return useApiQuery({
    path: `/feed-posts/${postId}`,
    recordTypes: RECORD_TYPES,
    enabled: Boolean(postId),
  });
}

/** Without a `postId` it publishes a new post. */
export function useSaveFeedPostMutation(postId) {
  return useApiMutation({
    /** @param {import('@/services/apiTypes').FeedPostRequest} post */
    buildRequest: (post) =>
      postId
        ? { method: 'put', url: `/feed-posts/${postId}`, data: post }
        : { method: 'post', url: '/feed-posts', data: post },
    recordTypes: RECORD_TYPES,
    onSuccess: (post) => storeRecord(`/feed-posts/${post.id}`, post),
  });
}

export function useDeleteFeedPostMutation() {
  return useApiMutation({
    buildRequest: (postId) => ({ method: 'delete', url: `/feed-posts/${postId}` }),
    recordTypes: RECORD_TYPES,
    onSuccess: (_, postId) => removeListedRecords('/feed-posts', ({ id }) => id === postId),
  });
}
