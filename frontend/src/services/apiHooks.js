/**
 * The base of every feature's query hooks. A query lists the `recordTypes` that it shows and a
 * mutation lists those that it changes. A mutation or a live update refetches matching queries.
 */
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { apiClient } from './apiClient';
import { getErrorMessage } from './apiError';
import { invalidateRecordTypes } from './queryClient';
import { dismissErrorToast, showToast } from './toasts';

/** Search terms that must stay out of the URL go in `body`, which makes the request a POST. */
async function fetchJson({ path, params, body, signal }) {
  const method = body ? 'post' : 'get';
  return (await apiClient.request({ method, url: path, params, data: body, signal })).data;
}

export function buildQueryOptions({ path, params, body, recordTypes, meta, ...options }) {
  return {
    queryKey: ['record', path, { ...params, ...body }],
    queryFn: ({ signal }) => fetchJson({ path, params, body, signal }),
    meta: { ...meta, recordTypes },
    ...options,
  };
}

export function useApiQuery(options) {
  return useQuery(buildQueryOptions(options));
}

function flattenPages({ pages }) {
  return { ...pages[0], items: pages.flatMap((page) => page.items) };
}

/** A paginated list. `data` is the first page, with the `items` of every loaded page. */
export function useApiListQuery({ path, params, body, recordTypes, meta, ...options }) {
  return useInfiniteQuery({
    queryKey: ['list', path, { ...params, ...body }],
    queryFn: ({ pageParam: cursor, signal }) =>
      fetchJson({ path, params: { ...params, cursor }, body, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    meta: { ...meta, recordTypes },
    ...options,
  });
}

/**
 * A failure shows a toast, unless the screen shows it itself (`hasInlineError`).
 * @param {{ buildRequest: (variables) => import('axios').AxiosRequestConfig }} options
 */
export function useApiMutation({
  buildRequest,
  recordTypes = [],
  hasInlineError = false,
  onSuccess,
}) {
  const unconfirmedAttempt = useRef(null);

  async function sendRequest(variables) {
    const request = buildRequest(variables);
    if (unconfirmedAttempt.current) dismissErrorToast();
    // Sending the same request again after a failure reuses its key: the first may have arrived.
    const fingerprint = JSON.stringify([request.url, request.data]);
    if (unconfirmedAttempt.current?.fingerprint !== fingerprint) {
      unconfirmedAttempt.current = { fingerprint, idempotencyKey: randomUUID() };
    }
    const headers = {
      'Idempotency-Key': unconfirmedAttempt.current.idempotencyKey,
      ...request.headers,
    };
    const response = await apiClient.request({ ...request, headers });
    unconfirmedAttempt.current = null;
    return response.data;
  }

  return useMutation({
    mutationFn: sendRequest,
    async onSuccess(data, variables) {
      await onSuccess?.(data, variables);
      invalidateRecordTypes(recordTypes);
    },
    onError(error) {
      // A conflict means that the screen shows stale data.
      if (error.status === 409) invalidateRecordTypes(recordTypes);
      if (!hasInlineError) showToast(getErrorMessage(error), 'danger');
    },
  });
}
