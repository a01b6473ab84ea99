import { keepPreviousData } from '@tanstack/react-query';

import { useApiListQuery, useApiMutation, useApiQuery } from '@/services/apiHooks';

const COLLECTION_PATHS = { rule: '/interaction-rules', brand: '/drug-brands' };
const RECORD_TYPES = ['interaction_rule', 'drug_brand'];

export function useDrugSuggestionsQuery(query, { enabled }) {
  return useApiQuery({
    path: '/drug-names/search',
    body: { query },
    recordTypes: RECORD_TYPES,
    placeholderData: keepPreviousData,
    enabled,
  });
}

export function useInteractionCheckQuery(drugs) {
  return useApiQuery({ path: '/interaction-checks', body: { drugs }, recordTypes: RECORD_TYPES });
}

export function useDrugClassesQuery() {
  return useApiListQuery({ path: '/drug-classes', params: { limit: 100 }, recordTypes: [] });
}

/** @param {keyof typeof COLLECTION_PATHS} kind */
export function useDrugDataSearchQuery(kind, query) {
  return useApiListQuery({
    path: `${COLLECTION_PATHS[kind]}/search`,
    body: { query },
    recordTypes: RECORD_TYPES,
  });
}

export function useDrugDataEntryQuery(kind, id) {
  // Never cached or refetched: a form takes its initial values from the first result.
  return useApiQuery({
    path: `${COLLECTION_PATHS[kind]}/${id}`,
    recordTypes: [],
    gcTime: 0,
    enabled: Boolean(id),
  });
}

/** Creates an entry when `id` is undefined. */
export function useSaveDrugDataMutation(kind, id) {
  const url = COLLECTION_PATHS[kind];
  return useApiMutation({
    buildRequest: (data) =>
      id ? { method: 'put', url: `${url}/${id}`, data } : { method: 'post', url, data },
    recordTypes: RECORD_TYPES,
  });
}

export function useDeleteDrugDataEditMutation(kind, id) {
  return useApiMutation({
    buildRequest: () => ({ method: 'delete', url: `${COLLECTION_PATHS[kind]}/${id}` }),
    recordTypes: RECORD_TYPES,
  });
}
