import { getVisibleData } from '@/components';
import { useVitalsQuery } from '@/features/vitals/api/vitalQueries';
import { useApiMutation, useApiQuery } from '@/services/apiHooks';
import { invalidateRecordTypes } from '@/services/queryClient';
import { updateCachedRecord } from '@/services/recordCache';

import { convertVitalsToEntries } from '../vitalEntries';

const MAX_CHARTED_VITAL_COUNT = 100;

const getGrowthPath = (patientId) => `/patients/${patientId}/growth`;

/** Keeps a checkbox from reverting between the reply and the refetch. */
function updateCachedMilestones(patientId, update) {
  updateCachedRecord(getGrowthPath(patientId), (record) => ({
    ...record,
    milestones: update(record.milestones),
  }));
}

export function useGrowthRecordQuery(patientId) {
  return useApiQuery({
    path: getGrowthPath(patientId),
    recordTypes: ['growth_entry', 'milestone'],
    meta: { offlineRoles: ['patient'] },
  });
}

export function refetchGrowth() {
  return invalidateRecordTypes(['growth_entry', 'vital']);
}

/** The latest weight and height vitals, as growth entries. */
export function useVitalEntries(patientId) {
  const queries = [
    useVitalsQuery(patientId, 'weight', MAX_CHARTED_VITAL_COUNT),
    useVitalsQuery(patientId, 'height', MAX_CHARTED_VITAL_COUNT),
  ];
  return convertVitalsToEntries(queries.flatMap((query) => getVisibleData(query)?.items ?? []));
}

export function useCreateMilestoneMutation(patientId) {
  return useApiMutation({
    buildRequest: (name) => ({
      method: 'post',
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
      method: 'delete',
      url: `/patients/${patientId}/milestones/${milestoneId}`,
    }),
    recordTypes: ['milestone'],
    onSuccess: (_, milestoneId) =>
      updateCachedMilestones(patientId, (milestones) =>
        milestones.filter(({ id }) => id !== milestoneId),
      ),
  });
}
