import { useApiListQuery, useApiMutation, useApiQuery } from '@/services/apiHooks';

const MAX_PAGE_SIZE = 100;

export function usePlansQuery() {
  return useApiListQuery({
    path: '/plans',
    params: { limit: MAX_PAGE_SIZE },
    recordTypes: ['plan'],
  });
}

export function usePlanQuery(planId) {
  return useApiQuery({ path: `/admin/plans/${planId}`, recordTypes: ['plan'], gcTime: 0 });
}

/** Creates a plan when `planId` is undefined. */
export function useSavePlanMutation(planId) {
  return useApiMutation({
    /** @param {import('@/services/apiTypes').PlanDetails} data */
    buildRequest: (data) =>
      planId
        ? { method: 'put', url: `/admin/plans/${planId}`, data }
        : { method: 'post', url: '/admin/plans', data },
    recordTypes: ['plan', 'subscription'],
  });
}

export function usePurchasePlanMutation() {
  return useApiMutation({
    buildRequest: (planId) => ({ method: 'post', url: `/plans/${planId}/purchases` }),
    recordTypes: ['payment', 'plan'],
  });
}

/** An account has at most two: one with home visits and one without. */
export function useSubscriptionsQuery() {
  return useApiListQuery({
    path: '/subscriptions',
    recordTypes: ['subscription'],
    meta: { offlineRoles: ['patient'] },
  });
}

export function useCancelSubscriptionMutation(subscriptionId, options) {
  return useApiMutation({
    buildRequest: () => ({ method: 'post', url: `/subscriptions/${subscriptionId}/cancel` }),
    recordTypes: ['subscription'],
    ...options,
  });
}

export function useAllSubscriptionsQuery(status) {
  return useApiListQuery({
    path: '/admin/subscriptions',
    params: { status },
    recordTypes: ['subscription'],
  });
}

export function useManageSubscriptionMutation(subscriptionId) {
  return useApiMutation({
    /** @param {{ action: 'extend' | 'cancel', dayCount?: number, reason: string }} change */
    buildRequest: ({ action, ...data }) => ({
      method: 'post',
      url: `/admin/subscriptions/${subscriptionId}/${action}`,
      data,
    }),
    recordTypes: ['subscription'],
  });
}
