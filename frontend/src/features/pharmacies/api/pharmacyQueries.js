import { useApiListQuery, useApiMutation, useApiQuery } from '@/services/apiHooks';

export function usePharmaciesQuery({ query, city } = {}) {
  return useApiListQuery({
    path: '/pharmacies',
    params: { query, city },
    recordTypes: ['pharmacy'],
  });
}

export function useOwnPharmacyQuery() {
  return useApiQuery({ path: '/me/pharmacy-profile', recordTypes: ['pharmacy', 'user'] });
}

export function useUpdatePharmacyMutation() {
  return useApiMutation({
    /** @param {import('@/services/apiTypes').UpdatePharmacyRequest} changes */
    buildRequest: (changes) => ({ method: 'put', url: '/me/pharmacy-profile', data: changes }),
    recordTypes: ['pharmacy'],
  });
}
