import { useTranslation } from 'react-i18next';

import { Button, FormSheet, Text, TextField } from '@/components';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { createTextSchema, yup } from '@/utils/schemas';

const schema = yup.object({ reason: createTextSchema(500).required() });

/** Confirms an admin action with the reason that the audit log keeps. `onSubmit` gets the reason. */
export function ReasonSheet({ message, confirmLabel, isDestructive, onSubmit, ...sheetProps }) {
  const { t } = useTranslation('admin');
  const form = useValidatedForm({
    schema,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await onSubmit(reason);
      sheetProps.onClose();
    },
  });
  return (
    <FormSheet
      hasUnsavedChanges={form.hasUnsavedChanges}
      onClosed={() => form.reset()}
      footer={
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
      {...sheetProps}
    >
      <Text color="secondary">{message}</Text>
      <TextField
        form={form}
        name="reason"
        label={t('common:fields.reason')}
        hint={t('reasonHint')}
        multiline
      />
    </FormSheet>
  );
}
