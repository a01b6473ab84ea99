import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  ChipGroup,
  DateTimeField,
  FormScreen,
  Notice,
  QueryScreen,
  SkeletonForm,
  TextField,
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

function VisitNoteEditor({ appointmentId, patientName, start, note }) {
  const { t } = useTranslation('visitNotes');
  const navigation = useNavigation();
  const saveNote = useSaveVisitNoteMutation(appointmentId);
  const form = useValidatedForm({
    schema,
    values: note ?? EMPTY_NOTE,
    resetOptions: { keepDirtyValues: true },
    async onSubmit(values) {
      await saveNote.mutateAsync(values);
      showToast(t('saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('title')}
      subtitle={joinDetails(patientName, formatDateTime(start))}
      submitLabel={t('save')}
    >
      <Notice icon={Eye} message={t('writeHint')} />
      <Card gap="lg">
        <TextField
          form={form}
          name="complaint"
          label={t('fields.complaint')}
          placeholder={t('fields.complaintPlaceholder')}
          multiline
        />
        <TextField
          form={form}
          name="diagnosis"
          label={t('fields.diagnosis')}
          placeholder={t('common:fields.optional')}
          multiline
        />
        <TextField
          form={form}
          name="advice"
          label={t('fields.advice')}
          placeholder={t('common:fields.optional')}
          multiline
        />
      </Card>
      <FollowUpCard form={form} appointmentDate={toPakistanDate(start)} />
    </FormScreen>
  );
}

export function VisitNoteEditorScreen({ route }) {
  const { t } = useTranslation('visitNotes');
  const { appointmentId } = route.params;
  const query = useVisitNoteQuery(appointmentId);
  return (
    <QueryScreen query={query} title={t('title')} skeleton={<SkeletonForm />}>
      {(summary) => <VisitNoteEditor {...summary} appointmentId={appointmentId} />}
    </QueryScreen>
  );
}
