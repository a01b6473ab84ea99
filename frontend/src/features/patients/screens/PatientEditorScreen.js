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

import { usePatientQuery, useUpdatePatientMutation } from '../api/patientQueries';
import { DemographicsFields } from '../components/DemographicsFields';
import { demographicsSchema, getDemographicsFormValues } from '../demographicsForm';

export function PatientEditorScreen({ navigation, route }) {
  const { t } = useTranslation('patients');
  const { patientId } = route.params;
  const query = usePatientQuery(patientId);
  const patient = getVisibleData(query);
  const updatePatient = useUpdatePatientMutation(patientId);
  const form = useValidatedForm({
    schema: demographicsSchema,
    values: getDemographicsFormValues(patient ?? {}),
    resetOptions: { keepDirtyValues: true },
    async onSubmit(demographics) {
      await updatePatient.mutateAsync(demographics);
      showToast(t('editor.saved'));
      navigation.goBack();
    },
  });

  return (
    <Screen
      title={t('editor.title')}
      footer={
        patient && (
          <Button
            size="large"
            label={t('common:actions.save')}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<SkeletonList count={1} bodyHeight={280} />}>
        {() => (
          <Card gap="lg">
            <DemographicsFields form={form} />
          </Card>
        )}
      </QueryView>
      <UnsavedChangesGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}
