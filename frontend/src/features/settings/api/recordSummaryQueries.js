import { apiClient } from '@/services/apiClient';
import { useApiQuery } from '@/services/apiHooks';

const RECENT_LAB_RESULT_COUNT = 10;
const MAX_PAGE_SIZE = 100;

async function fetchRecord(patientId, signal) {
  const fetchResource = async (path, params) =>
    (await apiClient.get(`/patients/${patientId}${path}`, { params, signal })).data;

  async function fetchAllItems(path, params) {
    const { items, nextCursor } = await fetchResource(path, { ...params, limit: MAX_PAGE_SIZE });
    if (!nextCursor) return items;
    return [...items, ...(await fetchAllItems(path, { ...params, cursor: nextCursor }))];
  }

  const [patient, allergySummary, medications, vitals, labOrders, familyHistory] =
    await Promise.all([
      fetchResource(''),
      fetchResource('/allergy-summary'),
      fetchAllItems('/medications', { status: 'ongoing' }),
      fetchResource('/vitals/latest'),
      fetchResource('/lab-orders', { status: 'resulted', limit: RECENT_LAB_RESULT_COUNT }),
      fetchAllItems('/family-history'),
    ]);
  return {
    patient,
    allergySummary,
    medications,
    vitals: vitals.items,
    labOrders: labOrders.items,
    familyHistory,
  };
}

/** One query for the whole summary, so that a failed part never prints as "Not recorded". */
export function useRecordSummaryQuery(patientId) {
  return useApiQuery({
    queryKey: ['recordSummary', patientId],
    queryFn: ({ signal }) => fetchRecord(patientId, signal),
    recordTypes: ['patient', 'allergy', 'medication', 'vital', 'lab_order', 'family_history'],
  });
}
