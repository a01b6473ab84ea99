import { i18n } from '@/i18n';
import { formatDate, formatDayAndMonth, formatNumber } from '@/i18n/format';

import { listDosePeriods } from './doseSchedule';

/** A sentence is in one language throughout, so its parts need no direction marks. */
function createTranslator(language) {
  return (key, values) =>
    i18n.t(key, {
      ...values,
      lng: language,
      ns: 'medications',
      interpolation: { escapeValue: false },
    });
}

function joinWithConjunction(items, t) {
  if (items.length === 1) return items[0];
  const first = items.slice(0, -1).join(t('common:format.listSeparator'));
  return t('sentence.conjunction', { first, last: items.at(-1) });
}

/** `Metformin 500 mg`, with a no-break space between a number and its unit. */
export function formatMedicationName({ drug, dose }) {
  const hasDoseInName = drug.toLowerCase().endsWith(` ${dose.toLowerCase()}`);
  const name = !dose || hasDoseInName ? drug : `${drug} ${dose}`;
  return name.replace(/(\d) (?=[a-z]{1,3}\b)/gi, '$1\u00A0');
}

/** `0.5 tablet` or `60 tablets`. */
export function formatDoseAmount(amount, doseUnit, language = i18n.language) {
  return createTranslator(language)(`amounts.${doseUnit ?? 'tablet'}`, {
    count: Math.max(amount, 1),
    amount: formatNumber(amount),
  });
}

function formatDosesOfDay({ schedule, doseUnit }, language) {
  if (!schedule.amounts) return formatDoseAmount(schedule.amount, doseUnit, language);

  const t = createTranslator(language);
  const periods = listDosePeriods(schedule);
  const amounts = periods.map((period) =>
    formatDoseAmount(schedule.amounts[period], doseUnit, language),
  );
  if (periods.length > 1 && new Set(amounts).size === 1) {
    const periodNames = periods.map((period) => t(`sentence.periods.${period}`));
    return t('sentence.equalDoses', {
      amount: amounts[0],
      periods: joinWithConjunction(periodNames, t),
    });
  }
  const doses = periods.map((period, index) =>
    t(`sentence.doseAt.${period}`, { amount: amounts[index] }),
  );
  return joinWithConjunction(doses, t);
}

/**
 * `1 tablet morning and night, daily, after food.` Without a schedule it is the `frequency` text
 * as typed, with the meal timing.
 */
export function formatDoseSchedule(medication, language = i18n.language) {
  const t = createTranslator(language);
  const { schedule, frequency, mealTiming } = medication;
  const addMealTiming = (text) =>
    [text, mealTiming && t(`sentence.mealTimings.${mealTiming}`)]
      .filter(Boolean)
      .join(t('common:format.listSeparator'));
  if (!schedule) return addMealTiming(frequency);

  const weekdayNames = [...new Set(schedule.weekdays)]
    .sort()
    .map((weekday) => t(`common:format.weekdays.long.${weekday}`));
  const text = t(`sentence.types.${schedule.type}`, {
    doses: formatDosesOfDay(medication, language),
    weekdays: schedule.weekdays && joinWithConjunction(weekdayNames, t),
    count: schedule.intervalDays ?? schedule.intervalHours,
  });
  return t('sentence.complete', { text: addMealTiming(text) });
}

/** `4 Jan to 3 Apr 2027` or `From 4 Jan 2027, no stop date`. */
export function formatCourseDates({ startDate, stopDate }) {
  if (!stopDate) return i18n.t('medications:course.openEnded', { start: formatDate(startDate) });
  if (stopDate === startDate) return formatDate(startDate);
  const isSameYear = startDate.slice(0, 4) === stopDate.slice(0, 4);
  return i18n.t('medications:course.range', {
    start: isSameYear ? formatDayAndMonth(startDate) : formatDate(startDate),
    stop: formatDate(stopDate),
  });
}
