import { i18n } from '@/i18n';
import { calculateAge, countDaysBetween } from '@/utils/dates';

/** `9 months`, `2 years` or `2 years 6 months`. */
export function formatMonthCount(monthCount) {
  const formatMonths = (count) => i18n.t('format.monthCount', { count });
  if (monthCount < 24) return formatMonths(monthCount);
  const years = i18n.t('format.years', { count: Math.floor(monthCount / 12) });
  return monthCount % 12 === 0 ? years : `${years} ${formatMonths(monthCount % 12)}`;
}

/** `At birth`, `12 days`, or as `formatMonthCount`. */
export function formatChildAge(dob, onDate) {
  const { months } = calculateAge(dob, onDate);
  if (months > 0) return formatMonthCount(months);
  const dayCount = countDaysBetween(dob, onDate);
  return dayCount === 0 ? i18n.t('growth:atBirth') : i18n.t('format.days', { count: dayCount });
}
