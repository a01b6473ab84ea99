import { i18n } from '@/i18n';
import { countDaysBetween, getToday, toPakistanDate } from '@/utils/dates';

const DUE_SOON_DAY_COUNT = 7;

export function formatDueDate(dueAt, today = getToday()) {
  const dayCount = countDaysBetween(today, toPakistanDate(dueAt));
  if (dayCount === 0) return i18n.t('deletions:due.today');
  return i18n.t(`deletions:due.${dayCount > 0 ? 'future' : 'overdue'}`, {
    count: Math.abs(dayCount),
  });
}

export function getDueDateTone(dueAt) {
  const dayCount = countDaysBetween(getToday(), toPakistanDate(dueAt));
  if (dayCount <= 0) return 'danger';
  return dayCount <= DUE_SOON_DAY_COUNT ? 'warning' : 'neutral';
}
