import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  getVisibleData,
  QueryView,
  Screen,
  SkeletonList,
  UnsavedChangesGuard,
} from '@/components';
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
    <Screen
      title={t(medication ? 'editor.editTitle' : 'editor.addTitle')}
      footer={
        <Button
          size="large"
          label={t('editor.save')}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Card>
        <MedicationFields form={form} />
      </Card>
      <UnsavedChangesGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}

function ExistingMedicationEditor({ patientId, medicationId }) {
  const { t } = useTranslation('medications');
  const query = useMedicationQuery(patientId, medicationId);
  const medication = getVisibleData(query);
  if (medication) return <MedicationEditor patientId={patientId} medication={medication} />;
  return (
    <Screen title={t('editor.editTitle')}>
      <QueryView query={query} skeleton={<SkeletonList count={1} bodyHeight={360} />} />
    </Screen>
  );
}

export function MedicationEditorScreen({ route }) {
  const { patientId, medicationId } = route.params;
  if (!medicationId) return <MedicationEditor patientId={patientId} />;
  return <ExistingMedicationEditor patientId={patientId} medicationId={medicationId} />;
}
