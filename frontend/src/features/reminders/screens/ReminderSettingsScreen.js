import { useTranslation } from 'react-i18next';

import { ListCard, Screen, SwitchRow } from '@/components';
import { NotificationPermissionBanner } from '@/features/notifications/components/NotificationPermissionBanner';
import { useCurrentUser } from '@/services/currentUser';
import { updatePreferences, usePreferences } from '@/services/preferences';

import { hasReminders } from '../api/reminderQueries';
import { PharmacyNotificationsSection } from '../components/PharmacyNotificationsSection';
import { ScheduledRemindersSection } from '../components/ScheduledRemindersSection';
import { REMINDER_KINDS } from '../reminderKinds';

const KINDS_BY_ROLE = {
  patient: ['appointment', 'medication', 'update'],
  doctor: ['appointment', 'update'],
  pharmacist: ['update'],
};

export function ReminderSettingsScreen() {
  const { t } = useTranslation('reminders');
  const user = useCurrentUser();
  const preferences = usePreferences();
  const toggles = KINDS_BY_ROLE[user.role].map((kind) => [kind, REMINDER_KINDS[kind]]);
  return (
    <Screen title={t('settings.title')}>
      <NotificationPermissionBanner message={t('permissionPurpose')} />
      <ListCard>
        {toggles.map(([kind, { preference, icon, tone }]) => (
          <SwitchRow
            key={kind}
            icon={icon}
            tone={tone}
            title={t(`settings.${kind}Title`)}
            subtitle={t(`settings.${kind}Message`, { context: user.role })}
            value={preferences[preference]}
            onChange={(isEnabled) => updatePreferences({ [preference]: isEnabled })}
          />
        ))}
      </ListCard>
      {hasReminders(user) && <ScheduledRemindersSection />}
      {user.role === 'pharmacist' && <PharmacyNotificationsSection />}
    </Screen>
  );
}
