/** Applies socket events to the cached pages of a thread, so that they need no refetch. */
import { invalidateQueries, queryClient } from '@/services/queryClient';

import { chatKeys } from './chatQueries';

const EMPTY_PAGES = { pages: [{ items: [] }], pageParams: [null] };

function updatePages(threadId, updateItems) {
  const queryKey = chatKeys.messages(threadId);
  const state = queryClient.getQueryState(queryKey);
  if (state?.data) {
    const pages = state.data.pages.map((page, index) => ({
      ...page,
      items: updateItems(page.items, index),
    }));
    queryClient.setQueryData(queryKey, { ...state.data, pages });
  }
  // A running fetch would overwrite the update, and setQueryData clears an earlier invalidation.
  if (state?.fetchStatus === 'fetching' || state?.isInvalidated) invalidateQueries({ queryKey });
  invalidateQueries({ queryKey: chatKeys.summaries });
}

/** @param {import('@/services/apiTypes').Message} message */
export function applyNewMessage(message) {
  const queryKey = chatKeys.messages(message.threadId);
  // A message that is sent while the history loads must not vanish when it leaves the queue.
  if (queryClient.getQueryState(queryKey)?.status === 'pending') {
    queryClient.setQueryData(queryKey, EMPTY_PAGES);
  }
  const newestItems = queryClient.getQueryData(queryKey)?.pages[0].items ?? [];
  if (newestItems.some(({ id }) => id === message.id)) return;

  updatePages(message.threadId, (items, pageIndex) =>
    pageIndex === 0
      ? [message, ...items].sort((first, second) => second.sequence - first.sequence)
      : items.filter(({ id }) => id !== message.id),
  );
  const expectedSequence = (newestItems[0]?.sequence ?? 0) + 1;
  if (message.sequence !== expectedSequence) invalidateQueries({ queryKey });
}

/** @param {import('@/services/apiTypes').ReadReceipt} receipt */
export function applyReadReceipt({ threadId, userId, sequence }) {
  const isCovered = (message) => message.senderId !== userId && message.sequence <= sequence;
  updatePages(threadId, (items) =>
    items.map((message) => (isCovered(message) ? { ...message, readBy: [userId] } : message)),
  );
}
