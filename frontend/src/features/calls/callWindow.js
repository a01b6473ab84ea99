import { HOUR_MS, MINUTE_MS } from '@/utils/dates';

const OPEN_BEFORE_START_MS = 10 * MINUTE_MS;
const OPEN_AFTER_END_MS = HOUR_MS;

/** @returns {'upcoming' | 'open' | 'closed'} `closed` also for an appointment without a call. */
export function getCallPhase({ status, mode, start, end }, now) {
  if (status !== 'confirmed' || mode !== 'virtual') return 'closed';
  if (new Date(start) - now > OPEN_BEFORE_START_MS) return 'upcoming';
  return now - new Date(end) < OPEN_AFTER_END_MS ? 'open' : 'closed';
}
