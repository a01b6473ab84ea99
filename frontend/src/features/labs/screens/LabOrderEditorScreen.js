import { useTranslation } from 'react-i18next';

import { Card, FormScreen, TextField } from '@/components';
import { usePatientSubtitle } from '@/features/patients/usePatientSubtitle';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { showToast } from '@/services/toasts';
import { createTextSchema, yup } from '@/utils/schemas';

import { useCreateLabOrderMutation } from '../api/labQueries';
import { TestNameField } from '../components/TestNameField';
import { testNameSchema } from '../labResultForm';

const schema = yup.object({ testName: testNameSchema, instructions: createTextSchema(1000) });

export function LabOrderEditorScreen({ navigation, route }) {
  const { t } = useTranslation('labs');
  const { patientId } = route.params;
  const subtitle = usePatientSubtitle(patientId);
  const createLabOrder = useCreateLabOrderMutation(patientId);
  const form = useValidatedForm({
    schema,
    defaultValues: { testName: '', instructions: '' },
    async onSubmit(order) {
      await createLabOrder.mutateAsync(order);
      showToast(t('order.done'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('order.title')}
      subtitle={subtitle}
      submitLabel={t('order.action')}
    >
      <Card>
        <TestNameField form={form} />
        <TextField
          form={form}
          name="instructions"
          label={t('fields.instructions')}
          hint={t('common:fields.optional')}
          placeholder={t('fields.instructionsPlaceholder')}
          multiline
        />
      </Card>
    </FormScreen>
  );
}
