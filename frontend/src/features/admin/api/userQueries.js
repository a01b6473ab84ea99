import { keepPreviousData } from '@tanstack/react-query';

import { useApiListQuery, useApiMutation, useApiQuery } from '@/services/apiHooks';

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
  });
}

export function useCreateAdminMutation() {
  return useApiMutation({
    /** @param {import('@/services/apiTypes').NewAdminRequest} admin */
    buildRequest: (admin) => ({ method: 'post', url: '/admins', data: admin }),
    recordTypes: ['user'],
  });
}
