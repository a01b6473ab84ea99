import { useApiListQuery, useApiMutation, useApiQuery } from '@/services/apiHooks';
import { storeRecord } from '@/services/recordCache';

const OWN_PHARMACY_PATH = '/me/pharmacy-profile';

export function usePharmaciesQuery(query) {
  return useApiListQuery({ path: '/pharmacies', params: { query }, recordTypes: ['pharmacy'] });
}

export function useOwnPharmacyQuery() {
  return useApiQuery({
    path: OWN_PHARMACY_PATH,
    recordTypes: ['pharmacy', 'user'],
    meta: { offlineRoles: ['pharmacist'] },
  });
}

export function useUpdatePharmacyMutation() {
  return useApiMutation({
    /** @param {import('@/services/apiTypes').UpdatePharmacyRequest} changes */
    buildRequest: (changes) => ({ method: 'put', url: OWN_PHARMACY_PATH, data: changes }),
    recordTypes: ['pharmacy'],
    onSuccess: (pharmacy) => storeRecord(OWN_PHARMACY_PATH, pharmacy),
  });
}
