import { toPakistanDate } from '@/utils/dates';

function getOutcome({ isDenied, action }) {
  if (isDenied) return 'denied';
  return action === 'read' ? 'viewed' : 'changed';
}

/**
 * One group for each professional and Pakistan day, with the record types of each outcome.
 * @param {import('@/services/apiTypes').RecordAccess[]} accesses Newest first.
 */
export function groupRecordAccesses(accesses) {
  const groups = new Map();
  for (const access of accesses) {
    const { actorId, actorRole, actorName, pharmacyName, recordType, at } = access;
    const id = `${actorId}:${toPakistanDate(at)}`;
    const group = groups.get(id) ?? {
      id,
      actor: { role: actorRole, name: actorName, pharmacyName },
      lastAt: at,
      recordTypes: { viewed: [], changed: [], denied: [] },
    };
    const recordTypes = group.recordTypes[getOutcome(access)];
    if (!recordTypes.includes(recordType)) recordTypes.push(recordType);
    groups.set(id, { ...group, firstAt: at });
  }
  return [...groups.values()];
}
