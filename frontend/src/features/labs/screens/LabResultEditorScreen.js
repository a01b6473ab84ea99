import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, FormScreen, QueryScreen, SkeletonForm } from '@/components';
import { usePatientSubtitle } from '@/features/patients/usePatientSubtitle';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { showToast } from '@/services/toasts';

import { useLabOrderQuery, useSaveLabResultMutation } from '../api/labQueries';
import { LabResultFields } from '../components/LabResultFields';
import { getLabResultFormValues, labResultSchema, toLabResultRequest } from '../labResultForm';

function LabResultEditor({ patientId, patientName, labOrder }) {
  const { t } = useTranslation('labs');
  const navigation = useNavigation();
  const [isUploading, setIsUploading] = useState(false);
  const isNameFixed = Boolean(labOrder?.doctorId);
  const saveResult = useSaveLabResultMutation(patientId, labOrder?.id);
  const form = useValidatedForm({
    schema: labResultSchema,
    defaultValues: getLabResultFormValues(labOrder),
    async onSubmit(values) {
      await saveResult.mutateAsync(toLabResultRequest(values));
      showToast(t('result.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={isNameFixed ? labOrder.testName : t('result.title')}
      subtitle={patientName}
      submitLabel={t('result.save')}
      isSubmitDisabled={isUploading}
    >
      <Card>
        <LabResultFields form={form} isNameFixed={isNameFixed} onBusyChange={setIsUploading} />
      </Card>
    </FormScreen>
  );
}

function NewResultEditor({ patientId }) {
  return <LabResultEditor patientId={patientId} patientName={usePatientSubtitle(patientId)} />;
}

function ExistingOrderEditor({ labOrderId }) {
  const { t } = useTranslation('labs');
  const query = useLabOrderQuery(labOrderId);
  return (
    <QueryScreen query={query} title={t('result.title')} skeleton={<SkeletonForm />}>
      {(labOrder) => (
        <LabResultEditor
          patientId={labOrder.patientId}
          patientName={labOrder.patientName}
          labOrder={labOrder}
        />
      )}
    </QueryScreen>
  );
}

export function LabResultEditorScreen({ route }) {
  const { patientId, labOrderId } = route.params;
  return labOrderId ? (
    <ExistingOrderEditor labOrderId={labOrderId} />
  ) : (
    <NewResultEditor patientId={patientId} />
  );
}
