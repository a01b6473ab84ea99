import { useNavigation } from '@react-navigation/native';
import Coffee from 'lucide-react-native/icons/coffee';
import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ChipGroupField,
  EmptyState,
  FieldError,
  QueryScreen,
  Screen,
  UnsavedChangesGuard,
} from '@/components';
import { useOwnDoctorProfileQuery } from '@/features/doctors/api/doctorQueries';
import { listSlotModes } from '@/features/doctors/visitModes';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { formatWeekday } from '@/i18n/format';
import { showToast } from '@/services/toasts';

import { useReplaceWeeklyHoursMutation, useWeeklyHoursQuery } from '../api/scheduleQueries';
import { PeriodFields } from '../components/PeriodFields';
import { listPeriods, replacePeriods, WEEKDAYS_FROM_MONDAY } from '../weeklyHours';
import { createDaySchema, createDefaultPeriod, MAX_PERIODS_PER_DAY } from '../weeklyHoursForm';

export function WeeklyHoursEditorScreen({ route }) {
  const { t } = useTranslation('schedules');
  const { weekday } = route.params;
  const query = useWeeklyHoursQuery();
  const title = t('editor.title', { weekday: formatWeekday(weekday) });
  return (
    <QueryScreen query={query} title={title}>
      {({ items }) => <DayForm title={title} weekday={weekday} weeklyHours={items} />}
    </QueryScreen>
  );
}

function DayForm({ title, weekday, weeklyHours }) {
  const { t } = useTranslation('schedules');
  const navigation = useNavigation();
  const { data: profile } = useOwnDoctorProfileQuery();
  const replaceHours = useReplaceWeeklyHoursMutation();
  const form = useValidatedForm({
    schema: createDaySchema(weeklyHours, weekday),
    defaultValues: { periods: listPeriods(weeklyHours, weekday), copyWeekdays: [] },
    async onSubmit({ periods, copyWeekdays }) {
      await replaceHours.mutateAsync(
        replacePeriods(weeklyHours, [weekday, ...copyWeekdays], periods),
      );
      showToast(t('editor.saved'));
      navigation.goBack();
    },
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'periods' });
  const otherWeekdays = WEEKDAYS_FROM_MONDAY.filter((other) => other !== weekday);

  return (
    <Screen
      title={title}
      footer={
        <>
          <FieldError error={form.formState.errors.periods} />
          <Button
            size="large"
            label={t('common:actions.save')}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      {fields.length === 0 && (
        <Card>
          <EmptyState
            isCompact
            icon={Coffee}
            title={t('hours.dayOff')}
            message={t('editor.dayOffMessage')}
          />
        </Card>
      )}
      {fields.map((field, index) => (
        <PeriodFields key={field.id} form={form} index={index} onRemove={() => remove(index)} />
      ))}
      {fields.length < MAX_PERIODS_PER_DAY && (
        <Button
          variant="tonal"
          icon={Plus}
          label={t('editor.add')}
          onPress={() =>
            append(createDefaultPeriod(fields.length, profile ? listSlotModes(profile) : []))
          }
        />
      )}
      <Card>
        <ChipGroupField
          form={form}
          name="copyWeekdays"
          label={t('editor.copy')}
          hint={t('editor.copyHint')}
          options={otherWeekdays.map((value) => ({ value, label: formatWeekday(value, 'short') }))}
        />
      </Card>
      <UnsavedChangesGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}
