import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import IdCard from 'lucide-react-native/icons/id-card';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { ListCard, ListItem } from '@/components';
import { formatDueDate } from '@/features/deletions/dueDates';
import { useNow } from '@/hooks/useNow';
import { i18n } from '@/i18n';
import { ROUTES } from '@/navigation/routes';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/dates';

const QUEUES = [
  { name: 'verifications', icon: IdCard, tone: 'warning', routeName: ROUTES.VERIFICATION_QUEUE },
  { name: 'deletions', icon: Trash2, tone: 'danger', routeName: ROUTES.ADMIN_DELETIONS },
  { name: 'reports', icon: CalendarX, tone: 'info', routeName: ROUTES.ADMIN_REPORTED_APPOINTMENTS },
  { name: 'failingJobs', icon: RefreshCw, tone: 'accent', routeName: ROUTES.ADMIN_FAILING_JOBS },
];

function formatDuration(durationMs) {
  if (durationMs >= 2 * DAY_MS)
    return i18n.t('format.days', { count: Math.floor(durationMs / DAY_MS) });
  if (durationMs >= HOUR_MS)
    return i18n.t('format.hours', { count: Math.floor(durationMs / HOUR_MS) });
  return i18n.t('format.minutes', { count: Math.max(1, Math.floor(durationMs / MINUTE_MS)) });
}

/** @param {{ summary: import('@/services/apiTypes').AttentionSummary }} props */
export function AttentionList({ summary }) {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const now = useNow();
  const queues = QUEUES.filter(({ name }) => summary[name].count > 0);

  function describeUrgency(name) {
    if (name === 'deletions') return formatDueDate(summary.deletions.nextDueAt);
    const { count, oldestAt } = summary[name];
    return t('attention.waiting', { count, duration: formatDuration(now - new Date(oldestAt)) });
  }

  return (
    <ListCard>
      {queues.length === 0 && (
        <ListItem
          icon={CircleCheck}
          tone="success"
          title={t('attention.none')}
          subtitle={t('attention.noneMessage')}
        />
      )}
      {queues.map(({ name, icon, tone, routeName }) => (
        <ListItem
          key={name}
          icon={icon}
          tone={tone}
          title={t(`attention.${name}`, { count: summary[name].count })}
          subtitle={describeUrgency(name)}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </ListCard>
  );
}
