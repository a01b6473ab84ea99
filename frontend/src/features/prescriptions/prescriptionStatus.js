import { i18n } from '@/i18n';
import { formatDate, joinDetails } from '@/i18n/format';
import { toPakistanDate } from '@/utils/dates';

/** The items that the doctor has not discontinued. Their courses may have ended. */
export function listActiveItems(items) {
  return items.filter((item) => !item.discontinuedAt);
}

export function hasCurrentItem({ items }) {
  return items.some((item) => item.status !== 'stopped');
}

export function canBeFilled(prescription) {
  return prescription.remainingFillCount > 0 && hasCurrentItem(prescription);
}

/** False for a deleted prescription and for a version that a later one replaced. */
export function isInEffect({ deleted, version, latestVersion }) {
  return !deleted && version === latestVersion;
}

/** An item of a deleted or replaced version must never read as ongoing. */
export function getDisplayedStatus(prescription, { status }) {
  if (prescription.deleted || status === 'stopped') return 'stopped';
  return isInEffect(prescription) ? status : null;
}

/** `Issued 4 Jan 2027 · 1 refill left`. */
export function formatIssueDetails({ createdAt, refillCount, remainingFillCount }) {
  return joinDetails(
    i18n.t('prescriptions:issuedOn', { date: formatDate(toPakistanDate(createdAt)) }),
    refillCount > 0 &&
      i18n.t('prescriptions:refillsLeft', { count: Math.min(refillCount, remainingFillCount) }),
  );
}
