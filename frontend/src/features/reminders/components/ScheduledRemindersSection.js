import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useTranslation } from 'react-i18next';

import {
  Card,
  EmptyState,
  ListCard,
  ListItem,
  QueryView,
  SectionHeader,
  SkeletonList,
  Text,
} from '@/components';
import { usePatientsQuery } from '@/features/patients/api/patientQueries';
import { useNow } from '@/hooks/useNow';
import { formatDateTime, joinDetails } from '@/i18n/format';
import { getAdapters } from '@/services/adapters';
import { usePreferences } from '@/services/preferences';

import { useRemindersQuery } from '../api/reminderQueries';
import { REMINDER_KINDS } from '../reminderKinds';
import { planReminderWindow, selectEnabledPages } from '../reminderWindow';
import { openExactAlarmSetting } from './ExactAlarmNotice';

const PREVIEW_COUNT = 3;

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
    .filter(({ kind }) => kind in REMINDER_KINDS)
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
          icon={REMINDER_KINDS[reminder.kind].icon}
          tone={REMINDER_KINDS[reminder.kind].tone}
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

export function ScheduledRemindersSection() {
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
