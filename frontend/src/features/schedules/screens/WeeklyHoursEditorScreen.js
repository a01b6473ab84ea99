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
  SubmitButton,
  UnsavedChangesGuard,
} from '@/components';
import { useOwnDoctorProfileQuery } from '@/features/doctors/api/doctorQueries';
import { listSlotModes } from '@/features/doctors/appointmentModes';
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
  const offeredModes = profile ? listSlotModes(profile) : [];
  const form = useValidatedForm({
    schema: createDaySchema(weeklyHours, weekday),
    defaultValues: {
      periods:
        weeklyHours.length > 0
          ? listPeriods(weeklyHours, weekday)
          : [createDefaultPeriod([], offeredModes)],
      copyWeekdays: [],
    },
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

  function addPeriod() {
    append(createDefaultPeriod(form.getValues('periods'), offeredModes));
  }

  return (
    <Screen
      title={title}
      footer={
        <>
          <FieldError error={form.formState.errors.periods} />
          <SubmitButton form={form} size="large" />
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
        <Button variant="tonal" icon={Plus} label={t('editor.add')} onPress={addPeriod} />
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
      <UnsavedChangesGuard
        hasUnsavedChanges={form.hasUnsavedChanges}
        isSubmitting={form.isSubmitting}
      />
    </Screen>
  );
}
