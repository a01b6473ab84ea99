import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { Card, FormScreen, IconButton, QueryScreen, SkeletonForm } from '@/components';
import { DeleteRecordSheet } from '@/features/medicalHistory/components/DeleteRecordSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { selectActivePatient, useActivePatientId } from '@/services/activePatient';
import { useCurrentUser } from '@/services/currentUser';
import { showToast } from '@/services/toasts';

import {
  useDeletePatientMutation,
  usePatientQuery,
  useUpdatePatientMutation,
} from '../api/patientQueries';
import { DemographicsFields } from '../components/DemographicsFields';
import { demographicsSchema, getDemographicsFormValues } from '../demographicsForm';

function PatientEditor({ patient, isDeleted, onDelete }) {
  const { t } = useTranslation('patients');
  const navigation = useNavigation();
  const isFamilyMember = patient.ownerUserId === useCurrentUser().id && !patient.isAccountHolder;
  const updatePatient = useUpdatePatientMutation(patient.id);
  const form = useValidatedForm({
    schema: demographicsSchema,
    values: getDemographicsFormValues(patient),
    resetOptions: { keepDirtyValues: true },
    async onSubmit(demographics) {
      await updatePatient.mutateAsync(demographics);
      showToast(t('editor.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('editor.title')}
      action={
        isFamilyMember && <IconButton icon={Trash2} label={t('editor.delete')} onPress={onDelete} />
      }
      hasUnsavedChanges={form.hasUnsavedChanges && !isDeleted}
    >
      <Card gap="lg">
        <DemographicsFields form={form} />
      </Card>
    </FormScreen>
  );
}

export function PatientEditorScreen({ navigation, route }) {
  const { t } = useTranslation('patients');
  const { patientId } = route.params;
  const isActivePatient = useActivePatientId() === patientId;
  const deletePatient = useDeletePatientMutation(patientId, () => {
    if (isActivePatient) selectActivePatient(null);
  });
  // A refetch would show "Not found" while the sheet and the screen close.
  const query = usePatientQuery(patientId, {
    enabled: !deletePatient.isPending && !deletePatient.isSuccess,
  });
  const deleteSheet = useDisclosure();

  // The sheet is outside QueryScreen, because the Health tab can still refetch the same query.
  return (
    <>
      <QueryScreen query={query} title={t('editor.title')} skeleton={<SkeletonForm />}>
        {(patient) => (
          <PatientEditor
            patient={patient}
            isDeleted={deletePatient.isSuccess}
            onDelete={deleteSheet.open}
          />
        )}
      </QueryScreen>
      <DeleteRecordSheet
        textPrefix="patients:editor"
        mutation={deletePatient}
        isOpen={deleteSheet.isOpen}
        onClose={deleteSheet.close}
        onDeleted={navigation.goBack}
      />
    </>
  );
}
