import { useNavigation, useRoute } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { Notice } from '@/components';
import { useNotificationPermission } from '@/features/notifications/notificationPermission';
import { useNow } from '@/hooks/useNow';
import { formatDateTime } from '@/i18n/format';
import { useCurrentUser } from '@/services/currentUser';
import { usePreferences } from '@/services/preferences';

import { hasReminders, useRemindersQuery } from '../api/reminderQueries';
import { buildReminderContent } from '../reminderContent';
import { listDueReminders, selectEnabledPages } from '../reminderWindow';

const useDismissals = create(() => ({ reminderIds: [] }));

function DueReminderNotice({ style }) {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const route = useRoute();
  const now = useNow();
  const preferences = usePreferences();
  const dismissedIds = useDismissals((dismissals) => dismissals.reminderIds);
  const { data } = useRemindersQuery();

  const pages = data ? selectEnabledPages(data, preferences) : [];
  const reminder = listDueReminders(pages, now.getTime()).find(
    ({ id }) => !dismissedIds.includes(id),
  );
  if (!reminder) return null;

  const { title, data: target } = buildReminderContent(reminder);
  if (route.name === target.routeName) return null;
  return (
    <Notice
      tone="accent"
      icon={AlarmClock}
      title={title}
      message={formatDateTime(reminder.dueAt)}
      action={{
        label: t(`banner.${reminder.kind}`),
        onPress: () => navigation.navigate(target.routeName, target.params),
      }}
      onDismiss={() => useDismissals.setState({ reminderIds: [...dismissedIds, reminder.id] })}
      style={style}
    />
  );
}

/** The in-app reminder, for a phone that does not allow notifications. */
export function DueReminderBanner({ style }) {
  const user = useCurrentUser();
  const permission = useNotificationPermission();
  if (!hasReminders(user) || !permission || permission === 'granted') return null;
  return <DueReminderNotice style={style} />;
}
