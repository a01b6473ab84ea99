import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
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
import { joinDetails } from '@/i18n/format';
import { showToast } from '@/services/toasts';

import { useLabOrderQuery, useSaveLabResultMutation } from '../api/labQueries';
import { LabResultFields } from '../components/LabResultFields';
import { getLabResultFormValues, labResultSchema, toLabResultRequest } from '../labResultForm';

function LabResultEditor({ patientId, labOrder }) {
  const { t } = useTranslation('labs');
  const navigation = useNavigation();
  const [isUploading, setIsUploading] = useState(false);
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
    <Screen
      title={t('result.title')}
      subtitle={labOrder && joinDetails(labOrder.testName, labOrder.patientName)}
      footer={
        <Button
          size="large"
          label={t('result.save')}
          isDisabled={isUploading}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Card>
        <LabResultFields
          form={form}
          isNameFixed={Boolean(labOrder?.doctorId)}
          onBusyChange={setIsUploading}
        />
      </Card>
      <UnsavedChangesGuard hasUnsavedChanges={form.hasUnsavedChanges || isUploading} />
    </Screen>
  );
}

function ExistingOrderEditor({ labOrderId }) {
  const { t } = useTranslation('labs');
  const query = useLabOrderQuery(labOrderId);
  const labOrder = getVisibleData(query);
  if (labOrder) return <LabResultEditor patientId={labOrder.patientId} labOrder={labOrder} />;
  return (
    <Screen title={t('result.title')}>
      <QueryView query={query} skeleton={<SkeletonList count={1} bodyHeight={320} />} />
    </Screen>
  );
}

export function LabResultEditorScreen({ route }) {
  const { patientId, labOrderId } = route.params;
  return labOrderId ? (
    <ExistingOrderEditor labOrderId={labOrderId} />
  ) : (
    <LabResultEditor patientId={patientId} />
  );
}
