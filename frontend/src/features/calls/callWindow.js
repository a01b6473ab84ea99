import { HOUR_MS, MINUTE_MS } from '@/utils/dates';

const OPEN_BEFORE_START_MS = 10 * MINUTE_MS;
const OPEN_AFTER_END_MS = HOUR_MS;

/** When the call can be joined, or null for an appointment that has no call. */
export function getCallWindow({ status, mode, start, durationMin }) {
  if (status !== 'confirmed' || mode !== 'virtual') return null;
  const startMs = new Date(start).getTime();
  return {
    opensAt: new Date(startMs - OPEN_BEFORE_START_MS),
    closesAt: new Date(startMs + durationMin * MINUTE_MS + OPEN_AFTER_END_MS),
  };
}

export function isCallOpen(appointment, now) {
  const callWindow = getCallWindow(appointment);
  return callWindow !== null && now >= callWindow.opensAt && now < callWindow.closesAt;
}
