import Eye from 'lucide-react-native/icons/eye';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ChipGroup,
  DateTimeField,
  getVisibleData,
  Notice,
  QueryView,
  Screen,
  SkeletonList,
  TextField,
  UnsavedChangesGuard,
} from '@/components';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { formatDateTime, joinDetails } from '@/i18n/format';
import { showToast } from '@/services/toasts';
import { addDaysToDate, toPakistanDate } from '@/utils/dates';
import { createTextSchema, yup } from '@/utils/schemas';

import { useSaveVisitNoteMutation, useVisitNoteQuery } from '../api/visitNoteQueries';

const EMPTY_NOTE = { complaint: '', diagnosis: '', advice: '', followUpDate: null };
const FOLLOW_UP_DAY_COUNTS = [7, 14, 30, 90];

const schema = yup.object({
  complaint: createTextSchema(2000).required(),
  diagnosis: createTextSchema(2000),
  advice: createTextSchema(4000),
  followUpDate: yup.string().nullable(),
});

function FollowUpCard({ form, appointmentDate }) {
  const { t } = useTranslation('visitNotes');
  const { field } = useController({ control: form.control, name: 'followUpDate' });
  const shortcuts = FOLLOW_UP_DAY_COUNTS.map((dayCount) => ({
    value: addDaysToDate(appointmentDate, dayCount),
    label: t(`followUpIn.${dayCount}`),
  }));
  return (
    <Card>
      <DateTimeField
        form={form}
        name="followUpDate"
        label={t('fields.followUpDate')}
        placeholder={t('fields.noFollowUp')}
        minimumDate={appointmentDate}
        isClearable
      />
      <ChipGroup
        label={t('fields.followUpDate')}
        options={shortcuts}
        value={field.value}
        onChange={field.onChange}
      />
    </Card>
  );
}

export function VisitNoteEditorScreen({ navigation, route }) {
  const { t } = useTranslation('visitNotes');
  const { appointmentId } = route.params;
  const query = useVisitNoteQuery(appointmentId);
  const summary = getVisibleData(query);
  const saveNote = useSaveVisitNoteMutation(appointmentId);
  const form = useValidatedForm({
    schema,
    values: summary?.note ?? EMPTY_NOTE,
    resetOptions: { keepDirtyValues: true },
    async onSubmit(note) {
      await saveNote.mutateAsync(note);
      showToast(t('saved'));
      navigation.goBack();
    },
  });

  return (
    <Screen
      title={t('title')}
      subtitle={summary && joinDetails(summary.patientName, formatDateTime(summary.start))}
      footer={
        summary && (
          <Button
            size="large"
            label={t('save')}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<SkeletonList count={2} bodyHeight={160} />}>
        {({ start }) => (
          <>
            <Notice icon={Eye} message={t('writeHint')} />
            <Card gap="lg">
              <TextField form={form} name="complaint" label={t('fields.complaint')} multiline />
              <TextField
                form={form}
                name="diagnosis"
                label={t('fields.diagnosis')}
                nextField="advice"
              />
              <TextField form={form} name="advice" label={t('fields.advice')} multiline />
            </Card>
            <FollowUpCard form={form} appointmentDate={toPakistanDate(start)} />
          </>
        )}
      </QueryView>
      <UnsavedChangesGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}
