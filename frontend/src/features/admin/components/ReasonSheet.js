import { useTranslation } from 'react-i18next';

import { Chip, FormSheet, Row, SubmitButton, Text, TextField } from '@/components';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { createTextSchema, yup } from '@/utils/schemas';

const schema = yup.object({ reason: createTextSchema(500).required().min(3) });

/**
 * Confirms an admin action with the reason that the audit log keeps. `onSubmit` gets the reason.
 * Each of `suggestions` (`{ label, text }`) is a chip that adds its text to the reason.
 */
export function ReasonSheet({
  message,
  hint,
  suggestions,
  confirmLabel,
  isDestructive,
  onSubmit,
  ...sheetProps
}) {
  const { t } = useTranslation('admin');
  const form = useValidatedForm({
    schema,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await onSubmit(reason);
      sheetProps.onClose();
    },
  });

  function appendReason(text) {
    const reason = form.getValues('reason');
    if (reason.includes(text)) return;
    form.setValue('reason', `${reason} ${text}`.trim(), { shouldValidate: true });
  }

  return (
    <FormSheet
      form={form}
      onClosed={() => form.reset()}
      footer={
        <SubmitButton
          form={form}
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
        />
      }
      {...sheetProps}
    >
      <Text color="secondary">{message}</Text>
      {suggestions && (
        <Row gap="sm" wrap>
          {suggestions.map(({ label, text }) => (
            <Chip key={text} label={label} onPress={() => appendReason(text)} />
          ))}
        </Row>
      )}
      <TextField
        form={form}
        name="reason"
        label={t('common:fields.reason')}
        hint={hint ?? t('reasonHint')}
        multiline
      />
    </FormSheet>
  );
}
