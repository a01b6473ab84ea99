/** Views of the server's `DoseLog`. */
import {
  addDaysToDate,
  countDaysBetween,
  HOUR_MS,
  toPakistanDate,
  toPakistanTime,
} from '@/utils/dates';

const EARLY_DOSE_MS = HOUR_MS;
const LATE_DOSE_MS = 6 * HOUR_MS;

export function getDoseKey({ medicationId, date, slot }) {
  return `${medicationId} ${date} ${slot}`;
}

export function setDoseStatus(log, recordedDose, status) {
  const doses = log.doses.map((dose) =>
    getDoseKey(dose) === getDoseKey(recordedDose) ? { ...dose, status } : dose,
  );
  return { ...log, doses };
}

/** The period of the day that the dose's time falls in. */
export function getDosePeriod({ scheduledAt }) {
  const time = toPakistanTime(scheduledAt);
  if (time < '04:00' || time >= '20:00') return 'night';
  if (time < '12:00') return 'morning';
  return time < '16:00' ? 'noon' : 'evening';
}

/**
 * `upcoming`, `due` or `overdue`. A dose is overdue from halfway to the medication's next one, so
 * two doses of a medication are never due together.
 */
function getDoseTiming(dose, doses, now) {
  const scheduledMs = Date.parse(dose.scheduledAt);
  const halfGapsMs = doses
    .filter((other) => other.medicationId === dose.medicationId)
    .map((other) => (Date.parse(other.scheduledAt) - scheduledMs) / 2);
  const delayMs = now - scheduledMs;
  if (delayMs < Math.max(-EARLY_DOSE_MS, ...halfGapsMs.filter((gap) => gap < 0))) return 'upcoming';
  return delayMs < Math.min(LATE_DOSE_MS, ...halfGapsMs.filter((gap) => gap > 0))
    ? 'due'
    : 'overdue';
}

function wasEndedEarly({ discontinuedAt, patientStoppedAt }) {
  return Boolean(discontinuedAt ?? patientStoppedAt);
}

/**
 * Today's `doses`, after those of yesterday that are recent enough to take, each with its
 * `medication` and `timing`. A medication that was ended early keeps only its recorded doses.
 * `otherMedications` are ongoing but have no dose today.
 */
export function selectTodaysDoses(log, now) {
  const today = toPakistanDate(now);
  const doses = log.doses
    .filter((dose) => dose.date === today || now - Date.parse(dose.scheduledAt) < LATE_DOSE_MS)
    .map((dose) => ({
      ...dose,
      medication: log.medications.find(({ id }) => id === dose.medicationId),
      timing: getDoseTiming(dose, log.doses, now),
    }))
    .filter(({ status, medication }) => status || !wasEndedEarly(medication));
  const otherMedications = log.medications.filter(
    ({ id, status, startDate, stopDate }) =>
      // A cached log can be days old, so its status alone is not enough.
      status !== 'stopped' &&
      startDate <= today &&
      (!stopDate || stopDate >= today) &&
      !doses.some((dose) => dose.medicationId === id),
  );
  return { doses, otherMedications };
}

/** A dose that is still ahead and has no record is not counted. */
export function countDoses(doses, now) {
  const counts = { taken: 0, skipped: 0, unrecorded: 0, total: 0 };
  for (const dose of doses) {
    if (!dose.status && Date.parse(dose.scheduledAt) > now.getTime()) continue;
    counts[dose.status ?? 'unrecorded'] += 1;
    counts.total += 1;
  }
  return counts;
}

/** Each medication that had a dose, with its `counts` overall and for each of the log's `days`. */
export function summarizeAdherence(log, now) {
  const dayCount = countDaysBetween(log.fromDate, log.toDate) + 1;
  const dates = Array.from({ length: dayCount }, (_, index) => addDaysToDate(log.fromDate, index));
  return log.medications
    .map((medication) => {
      const doses = log.doses.filter((dose) => dose.medicationId === medication.id);
      const countDosesOn = (date) =>
        countDoses(
          doses.filter((dose) => dose.date === date),
          now,
        );
      const days = dates.map((date) => ({ date, counts: countDosesOn(date) }));
      return { medication, counts: countDoses(doses, now), days };
    })
    .filter(({ counts }) => counts.total > 0);
}
