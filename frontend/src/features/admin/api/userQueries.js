import { keepPreviousData } from '@tanstack/react-query';

import { useApiListQuery, useApiMutation, useApiQuery } from '@/services/apiHooks';
import { resetRecord } from '@/services/recordCache';

/** @param {import('@/services/apiTypes').UserSearchRequest} search */
export function useUserSearchQuery(search) {
  return useApiListQuery({
    path: '/user-searches',
    body: search,
    recordTypes: ['user'],
    placeholderData: keepPreviousData,
  });
}

export function useUserDetailQuery(userId) {
  return useApiQuery({ path: `/users/${userId}`, recordTypes: ['user'] });
}

export function useChangeUserStatusMutation(userId) {
  return useApiMutation({
    /** @param {{ action: 'suspend' | 'restore', reason: string }} change */
    buildRequest: ({ action, reason }) => ({
      method: 'post',
      url: `/users/${userId}/${action}`,
      data: { reason },
    }),
    recordTypes: ['user', 'verification'],
    // The reply is empty, and only the server knows which status a restored account returns to.
    onSuccess: () => resetRecord(`/users/${userId}`),
  });
}

export function useCreateAdminMutation() {
  return useApiMutation({
    /** @param {import('@/services/apiTypes').NewAdminRequest} admin */
    buildRequest: (admin) => ({ method: 'post', url: '/admins', data: admin }),
    recordTypes: ['user'],
  });
}
