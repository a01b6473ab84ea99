import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, FormScreen, QueryScreen, SkeletonForm } from '@/components';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { showToast } from '@/services/toasts';

import { useMedicationQuery, useSaveMedicationMutation } from '../api/medicationQueries';
import { MedicationFields } from '../components/MedicationFields';
import { createMedicationValues, medicationSchema, toMedicationRequest } from '../medicationForm';

function MedicationEditor({ patientId, medication }) {
  const { t } = useTranslation('medications');
  const navigation = useNavigation();
  const mutation = useSaveMedicationMutation(patientId, medication?.id);
  const form = useValidatedForm({
    schema: medicationSchema,
    defaultValues: createMedicationValues(medication),
    async onSubmit(values) {
      await mutation.mutateAsync(toMedicationRequest(values));
      showToast(t('editor.saved'));
      navigation.goBack();
    },
    // The invalid field can be scrolled out of view.
    onInvalid: () => showToast(t('errors:invalid_fields'), 'danger'),
  });

  return (
    <FormScreen
      form={form}
      title={t(medication ? 'editor.editTitle' : 'editor.addTitle')}
      submitLabel={t('editor.save')}
    >
      <Card>
        <MedicationFields form={form} />
      </Card>
    </FormScreen>
  );
}

function ExistingMedicationEditor({ patientId, medicationId }) {
  const { t } = useTranslation('medications');
  const query = useMedicationQuery(patientId, medicationId);
  return (
    <QueryScreen
      query={query}
      title={t('editor.editTitle')}
      skeleton={<SkeletonForm fieldCount={6} />}
    >
      {(medication) => <MedicationEditor patientId={patientId} medication={medication} />}
    </QueryScreen>
  );
}

export function MedicationEditorScreen({ route }) {
  const { patientId, medicationId } = route.params;
  if (!medicationId) return <MedicationEditor patientId={patientId} />;
  return <ExistingMedicationEditor patientId={patientId} medicationId={medicationId} />;
}
