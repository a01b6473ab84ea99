import { buildQueryOptions, useApiMutation, useApiQuery } from '@/services/apiHooks';
import { queryClient } from '@/services/queryClient';

function getGrowthOptions(patientId) {
  return {
    path: `/patients/${patientId}/growth`,
    recordTypes: ['growth_entry', 'milestone'],
    meta: { offlineRoles: ['patient'] },
  };
}

/** Keeps a checkbox from reverting between the reply and the refetch. */
function updateCachedMilestones(patientId, update) {
  const { queryKey } = buildQueryOptions(getGrowthOptions(patientId));
  queryClient.setQueryData(
    queryKey,
    (record) => record && { ...record, milestones: update(record.milestones) },
  );
}

export function useGrowthRecordQuery(patientId) {
  return useApiQuery(getGrowthOptions(patientId));
}

export function useCreateMilestoneMutation(patientId) {
  return useApiMutation({
    buildRequest: (name) => ({
      method: 'POST',
      url: `/patients/${patientId}/milestones`,
      data: { name },
    }),
    recordTypes: ['milestone'],
    onSuccess: (milestone) =>
      updateCachedMilestones(patientId, (milestones) => [...milestones, milestone]),
  });
}

export function useDeleteMilestoneMutation(patientId) {
  return useApiMutation({
    buildRequest: (milestoneId) => ({
      method: 'DELETE',
      url: `/patients/${patientId}/milestones/${milestoneId}`,
    }),
    recordTypes: ['milestone'],
    onSuccess: (_, milestoneId) =>
      updateCachedMilestones(patientId, (milestones) =>
        milestones.filter(({ id }) => id !== milestoneId),
      ),
  });
}
