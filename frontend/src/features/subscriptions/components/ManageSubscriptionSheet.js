import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FormSheet,
  Notice,
  NumberField,
  SegmentedField,
  SubmitButton,
  TextField,
} from '@/components';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { showToast } from '@/services/toasts';
import { createTextSchema, numberSchema, yup } from '@/utils/schemas';

import { SubscriptionItem } from './SubscriptionItem';
import { useManageSubscriptionMutation } from '../api/subscriptionQueries';

const schema = yup.object({
  action: yup.string(),
  dayCount: yup
    .mixed()
    .when('action', ([action], dayCount) =>
      action === 'extend' ? numberSchema.required().integer().min(1).max(365) : dayCount.strip(),
    ),
  reason: createTextSchema(500).required(),
});

/** Lets an admin add free days to a subscription, or cancel it. */
export function ManageSubscriptionSheet({ subscription, onClose, ...sheetProps }) {
  const { t } = useTranslation('subscriptions');
  const manageSubscription = useManageSubscriptionMutation(subscription.id);
  const form = useValidatedForm({
    schema,
    defaultValues: { action: 'extend', dayCount: '', reason: '' },
    async onSubmit(change) {
      await manageSubscription.mutateAsync(change);
      onClose();
      showToast(t('manage.done'));
    },
  });
  const isExtension = useWatch({ control: form.control, name: 'action' }) === 'extend';
  const actionOptions = [
    { value: 'extend', label: t('manage.extend') },
    { value: 'cancel', label: t('cancel.confirm') },
  ];
  const footer = (
    <SubmitButton
      form={form}
      variant={isExtension ? 'primary' : 'danger'}
      label={t(isExtension ? 'manage.extend' : 'cancel.confirm')}
    />
  );
  return (
    <FormSheet
      title={subscription.userName}
      form={form}
      onClose={onClose}
      footer={footer}
      {...sheetProps}
    >
      <SubscriptionItem subscription={subscription} title={subscription.planName} />
      {subscription.status === 'active' && (
        <SegmentedField
          form={form}
          name="action"
          label={t('manage.action')}
          options={actionOptions}
        />
      )}
      {isExtension ? (
        <NumberField
          form={form}
          name="dayCount"
          label={t('manage.dayCount')}
          inputMode="numeric"
          nextField="reason"
        />
      ) : (
        <Notice tone="warning" message={t('manage.cancelNotice')} />
      )}
      <TextField
        form={form}
        name="reason"
        label={t('common:fields.reason')}
        hint={t('manage.reasonHint')}
        returnKeyType="done"
      />
    </FormSheet>
  );
}
