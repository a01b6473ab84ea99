import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { Card, DateTimeInput, ListItem, SectionHeader, Text } from '@/components';
import { showToast } from '@/services/toasts';

import { useSetReminderTimesMutation } from '../api/medicationQueries';
import { listDosePeriods } from '../doseSchedule';
import { FieldRow } from './FieldRow';

/** The patient's own times for a medication. Each change is saved at once. */
export function ReminderTimesSection({ medication }) {
  const { t } = useTranslation('medications');
  const mutation = useSetReminderTimesMutation(medication, {
    onSuccess: () => showToast(t('reminderTimes.saved')),
  });
  const times = mutation.isPending ? mutation.variables : medication.reminderTimes;
  const isHourly = medication.schedule?.type === 'every_n_hours';
  const periods = isHourly ? ['morning'] : listDosePeriods(medication.schedule);

  if (periods.length === 0) {
    const subtitle = t(medication.schedule ? 'reminderTimes.asNeeded' : 'reminderTimes.noSchedule');
    return (
      <Card>
        <ListItem
          icon={BellOff}
          tone="neutral"
          title={t('noReminder')}
          subtitle={subtitle}
          isFlush
        />
      </Card>
    );
  }
  return (
    <>
      <SectionHeader title={t('reminderTimes.title')} />
      <Card>
        <FieldRow minFieldWidth={136}>
          {periods.map((period) => (
            <DateTimeInput
              key={period}
              mode="time"
              label={t(isHourly ? 'reminderTimes.hourlyOrigin' : `periods.${period}`)}
              value={times[period]}
              onChange={(time) => mutation.mutate({ ...times, [period]: time })}
            />
          ))}
        </FieldRow>
        <Text variant="caption" color="secondary">
          {t('reminderTimes.hint')}
        </Text>
      </Card>
    </>
  );
}
