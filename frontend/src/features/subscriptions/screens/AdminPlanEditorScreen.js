import { useNavigation } from '@react-navigation/native';
import HousePlus from 'lucide-react-native/icons/house-plus';
import Tag from 'lucide-react-native/icons/tag';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  FormScreen,
  ListCard,
  Notice,
  NumberField,
  QueryScreen,
  SkeletonForm,
  SwitchRow,
  TextField,
} from '@/components';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { showToast } from '@/services/toasts';
import { createTextSchema, numberSchema, yup } from '@/utils/schemas';

import { usePlanQuery, useSavePlanMutation } from '../api/subscriptionQueries';

const NEW_PLAN = {
  name: '',
  pricePkr: '',
  periodDays: 30,
  includesHomeVisit: true,
  isRetired: false,
};

const schema = yup.object({
  name: createTextSchema(60).required(),
  pricePkr: numberSchema.required().integer().min(1).max(500_000),
  periodDays: numberSchema.required().integer().min(1).max(730),
  includesHomeVisit: yup.boolean(),
  isOnSale: yup.boolean(),
});

function SwitchField({ form, name, ...rowProps }) {
  const { field } = useController({ control: form.control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />;
}

function PlanForm({ plan: { id, isRetired, ...details } }) {
  const { t } = useTranslation('subscriptions');
  const navigation = useNavigation();
  const savePlan = useSavePlanMutation(id);
  const form = useValidatedForm({
    schema,
    defaultValues: { ...details, isOnSale: !isRetired },
    async onSubmit({ isOnSale, ...values }) {
      await savePlan.mutateAsync({ ...values, isRetired: !isOnSale });
      showToast(t('editor.done'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} title={t(id ? 'editor.editTitle' : 'editor.newTitle')}>
      <Card gap="lg">
        <TextField
          form={form}
          name="name"
          label={t('editor.name')}
          autoCapitalize="words"
          nextField="pricePkr"
        />
        <NumberField
          form={form}
          name="pricePkr"
          label={t('editor.price')}
          inputMode="numeric"
          nextField="periodDays"
        />
        <NumberField form={form} name="periodDays" label={t('editor.period')} inputMode="numeric" />
      </Card>
      <ListCard>
        <SwitchField
          form={form}
          name="includesHomeVisit"
          icon={HousePlus}
          tone="accent"
          title={t('homeVisits:title')}
          subtitle={t('editor.homeVisitHint')}
        />
        <SwitchField
          form={form}
          name="isOnSale"
          icon={Tag}
          title={t('editor.onSale')}
          subtitle={t('editor.onSaleHint')}
        />
      </ListCard>
      {id && <Notice message={t('editor.notice')} />}
    </FormScreen>
  );
}

function ExistingPlanForm({ planId }) {
  const { t } = useTranslation('subscriptions');
  const query = usePlanQuery(planId);
  return (
    <QueryScreen query={query} title={t('editor.editTitle')} skeleton={<SkeletonForm />}>
      {(plan) => <PlanForm plan={plan} />}
    </QueryScreen>
  );
}

export function AdminPlanEditorScreen({ route }) {
  const planId = route.params?.planId;
  return planId ? <ExistingPlanForm planId={planId} /> : <PlanForm plan={NEW_PLAN} />;
}
