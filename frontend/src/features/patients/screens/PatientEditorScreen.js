import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  getVisibleData,
  IconButton,
  QueryView,
  Screen,
  SkeletonList,
  UnsavedChangesGuard,
} from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { useCurrentUser } from '@/services/currentUser';
import { showToast } from '@/services/toasts';

import { usePatientQuery, useUpdatePatientMutation } from '../api/patientQueries';
import { DeletePatientSheet } from '../components/DeletePatientSheet';
import { DemographicsFields } from '../components/DemographicsFields';
import { demographicsSchema, getDemographicsFormValues } from '../demographicsForm';

export function PatientEditorScreen({ navigation, route }) {
  const { t } = useTranslation('patients');
  const { patientId } = route.params;
  const query = usePatientQuery(patientId);
  const patient = getVisibleData(query);
  const user = useCurrentUser();
  const isFamilyMember = patient?.ownerUserId === user.id && !patient.isAccountHolder;
  const deleteSheet = useDisclosure();
  const [isDeleted, setIsDeleted] = useState(false);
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
      action={
        isFamilyMember && (
          <IconButton icon={Trash2} label={t('delete.action')} onPress={deleteSheet.open} />
        )
      }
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
      <DeletePatientSheet
        patientId={patientId}
        isOpen={deleteSheet.isOpen}
        onClose={deleteSheet.close}
        onDeleted={() => setIsDeleted(true)}
      />
      <UnsavedChangesGuard hasUnsavedChanges={form.hasUnsavedChanges && !isDeleted} />
    </Screen>
  );
}
