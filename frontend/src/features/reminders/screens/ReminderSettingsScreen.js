import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileHeart from 'lucide-react-native/icons/file-heart';
import Pill from 'lucide-react-native/icons/pill';
import { useTranslation } from 'react-i18next';

import {
  Card,
  EmptyState,
  ListCard,
  ListItem,
  QueryView,
  Screen,
  SectionHeader,
  SkeletonList,
  SwitchRow,
  Text,
} from '@/components';
import { NotificationPermissionBanner } from '@/features/notifications/components/NotificationPermissionBanner';
import { usePatientsQuery } from '@/features/patients/api/patientQueries';
import { useNow } from '@/hooks/useNow';
import { formatDateTime, joinDetails } from '@/i18n/format';
import { getAdapters } from '@/services/adapters';
import { useCurrentUser } from '@/services/currentUser';
import { updatePreferences, usePreferences } from '@/services/preferences';

import { useRemindersQuery } from '../api/reminderQueries';
import { openExactAlarmSetting } from '../components/ExactAlarmNotice';
import { planReminderWindow, selectEnabledPages } from '../reminderWindow';

const PREVIEW_COUNT = 3;
const TOGGLES = {
  appointment: { preference: 'appointmentReminders', icon: CalendarClock, tone: 'info' },
  medication: { preference: 'medicationReminders', icon: Pill, tone: 'primary' },
  update: { preference: 'updateReminders', icon: FileHeart, tone: 'accent' },
};
const KINDS_BY_ROLE = {
  patient: ['appointment', 'medication', 'update'],
  doctor: ['appointment', 'update'],
  pharmacist: ['update'],
};

function MedicationReminderSubtitle({ patientId }) {
  const { t } = useTranslation('reminders');
  const patient = usePatientsQuery().data?.items.find(({ id }) => id === patientId);
  return (
    <Text variant="small" color="secondary">
      {joinDetails(t('settings.medicationTitle'), patient?.name)}
    </Text>
  );
}

function NextReminders({ pages }) {
  const { t } = useTranslation('reminders');
  const reminders = planReminderWindow(pages, useNow().getTime())
    .filter(({ kind }) => kind in TOGGLES)
    .sort((first, second) => Date.parse(first.fireAt) - Date.parse(second.fireAt))
    .slice(0, PREVIEW_COUNT);
  if (reminders.length === 0) {
    return (
      <Card>
        <EmptyState
          icon={AlarmClock}
          title={t('settings.emptyTitle')}
          message={t('settings.emptyMessage')}
          isCompact
        />
      </Card>
    );
  }
  return (
    <ListCard>
      {reminders.map((reminder) => (
        <ListItem
          key={reminder.id}
          icon={TOGGLES[reminder.kind].icon}
          tone={TOGGLES[reminder.kind].tone}
          title={formatDateTime(reminder.fireAt)}
        >
          {reminder.kind === 'medication' ? (
            <MedicationReminderSubtitle patientId={reminder.refId} />
          ) : (
            <Text variant="small" color="secondary">
              {t('settings.appointmentAt', { time: formatDateTime(reminder.dueAt) })}
            </Text>
          )}
        </ListItem>
      ))}
    </ListCard>
  );
}

function ScheduledReminders() {
  const { t } = useTranslation('reminders');
  const preferences = usePreferences();
  const query = useRemindersQuery();
  return (
    <>
      {getAdapters().reminderScheduler.hasExactAlarmSetting && (
        <ListCard>
          <ListItem
            icon={AlarmClock}
            tone="warning"
            title={t('exactAlarm.title')}
            subtitle={t('exactAlarm.message')}
            onPress={openExactAlarmSetting}
          />
        </ListCard>
      )}
      <SectionHeader title={t('settings.next')} />
      <QueryView query={query} skeleton={<SkeletonList count={2} />} isCompact>
        {(pageByKind) => <NextReminders pages={selectEnabledPages(pageByKind, preferences)} />}
      </QueryView>
      <Text variant="caption" color="secondary" isCentered>
        {t('settings.note')}
      </Text>
    </>
  );
}

export function ReminderSettingsScreen() {
  const { t } = useTranslation('reminders');
  const { role } = useCurrentUser();
  const preferences = usePreferences();
  const toggles = KINDS_BY_ROLE[role].map((kind) => [kind, TOGGLES[kind]]);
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
            subtitle={t(`settings.${kind}Message`, { context: role })}
            value={preferences[preference]}
            onChange={(isEnabled) => updatePreferences({ [preference]: isEnabled })}
          />
        ))}
      </ListCard>
      {role !== 'pharmacist' && <ScheduledReminders />}
    </Screen>
  );
}
