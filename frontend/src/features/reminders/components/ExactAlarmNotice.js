import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import { useNotificationPermission } from '@/features/notifications/notificationPermission';
import { getAdapters } from '@/services/adapters';
import { updatePreferences, usePreferences } from '@/services/preferences';

const dismissNotice = () => updatePreferences({ hasSeenExactAlarmNotice: true });

export async function openExactAlarmSetting() {
  await dismissNotice();
  await getAdapters().reminderScheduler.openExactAlarmSetting();
}

/** The app cannot read Android's exact-alarm setting, so this shows until it is used once. */
export function ExactAlarmNotice() {
  const { t } = useTranslation('reminders');
  const permission = useNotificationPermission();
  const hasSeenNotice = usePreferences((preferences) => preferences.hasSeenExactAlarmNotice);
  const { hasExactAlarmSetting } = getAdapters().reminderScheduler;
  if (!hasExactAlarmSetting || hasSeenNotice || permission !== 'granted') return null;
  return (
    <Notice
      icon={AlarmClock}
      title={t('exactAlarm.title')}
      message={t('exactAlarm.message')}
      action={{ label: t('common:actions.openSettings'), onPress: openExactAlarmSetting }}
      onDismiss={dismissNotice}
    />
  );
}
