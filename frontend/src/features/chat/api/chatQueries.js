import { useQuery } from '@tanstack/react-query';

import { loadPickedFile } from '@/features/files/storedFiles';
import { apiClient } from '@/services/apiClient';
import { useApiListQuery, useApiQuery } from '@/services/apiHooks';
import { queryClient } from '@/services/queryClient';

const MESSAGE_PAGE_SIZE = 100;
// An appointment or an order decides whether a thread is open.
const THREAD_RECORD_TYPES = ['thread', 'appointment', 'order'];

const meta = { offlineRoles: ['patient', 'doctor', 'pharmacist'] };

export const chatKeys = {
  summaries: ['chat', 'summaries'],
  threads: ['chat', 'summaries', 'threads'],
  unreadCount: ['chat', 'summaries', 'unreadCount'],
  messages: (threadId) => ['chat', 'messages', threadId],
};

export function useThreadsQuery() {
  return useApiListQuery({
    queryKey: chatKeys.threads,
    path: '/threads',
    recordTypes: THREAD_RECORD_TYPES,
    meta,
  });
}

export function useUnreadMessageCount() {
  const { data } = useApiQuery({
    queryKey: chatKeys.unreadCount,
    path: '/threads/unread-count',
    recordTypes: ['thread'],
    meta,
  });
  return data?.count ?? 0;
}

function findListedThread(threadId) {
  const pages = queryClient.getQueryData(chatKeys.threads)?.pages ?? [];
  return pages.flatMap((page) => page.items).find((thread) => thread.id === threadId);
}

/** Once its id is known it is read by id, because the POST refuses an empty thread that has closed. */
async function fetchThreadOf(request, knownThread) {
  const response = knownThread
    ? await apiClient.get(`/threads/${knownThread.id}`)
    : await apiClient.post('/threads', request);
  return response.data;
}

/** Takes one of the three ids. The thread of an appointment or an order is created on first use. */
export function useThreadQuery({ threadId, appointmentId, orderId }) {
  const source = threadId
    ? { path: `/threads/${threadId}`, placeholderData: () => findListedThread(threadId) }
    : {
        queryKey: ['chat', 'threadOf', appointmentId ?? orderId],
        queryFn: ({ queryKey }) =>
          fetchThreadOf({ appointmentId, orderId }, queryClient.getQueryData(queryKey)),
      };
  return useApiQuery({ ...source, recordTypes: THREAD_RECORD_TYPES, meta });
}

/** Newest first. */
export function useMessagesQuery(threadId) {
  return useApiListQuery({
    queryKey: chatKeys.messages(threadId),
    path: `/threads/${threadId}/messages`,
    params: { limit: MESSAGE_PAGE_SIZE },
    recordTypes: ['thread'],
    meta,
  });
}

/** The picked file of an image that waits in the send queue. */
export function useQueuedImageQuery(imageId) {
  return useQuery({
    queryKey: ['chat', 'queuedImage', imageId],
    queryFn: () => loadPickedFile(imageId),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
}
