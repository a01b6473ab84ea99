import { useTranslation } from 'react-i18next';

import { Button, Chip, ConfirmSheet, FormSheet, Row, TextField } from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { showToast } from '@/services/toasts';
import { createTextSchema, yup } from '@/utils/schemas';

import { useDecideVerificationMutation } from '../api/verificationQueries';

const COMMON_REASONS = ['unreadable', 'mismatch', 'expired'];
const rejectionSchema = yup.object({ reason: createTextSchema(500).required().min(3) });

export function DecisionButtons({ review, onDecided }) {
  return (
    <Row gap="sm">
      <RejectButton review={review} onDecided={onDecided} />
      <ApproveButton review={review} onDecided={onDecided} />
    </Row>
  );
}

function ApproveButton({ review: { user, submission }, onDecided }) {
  const { t } = useTranslation('verifications');
  const sheet = useDisclosure();
  const approve = useDecideVerificationMutation(user.id, 'approve', () => {
    sheet.close();
    showToast(t('review.approved'));
    onDecided();
  });

  return (
    <>
      <Button fill size="large" label={t('approve.action')} onPress={sheet.open} />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        isDestructive={false}
        title={t('approve.title', { name: user.name })}
        message={t(`approve.message.${user.role}`, { licenceNo: submission.licenceNo })}
        confirmLabel={t('approve.confirm')}
        isLoading={approve.isPending}
        onConfirm={() => approve.mutate({ version: submission.version })}
        onClose={sheet.close}
      />
    </>
  );
}

function RejectButton({ review: { user, submission }, onDecided }) {
  const { t } = useTranslation('verifications');
  const sheet = useDisclosure();
  const reject = useDecideVerificationMutation(user.id, 'reject', () => {
    sheet.close();
    showToast(t('review.rejected'));
    onDecided();
  });
  const form = useValidatedForm({
    schema: rejectionSchema,
    defaultValues: { reason: '' },
    onSubmit: ({ reason }) => reject.mutateAsync({ version: submission.version, reason }),
  });

  function fillReason(name) {
    const reason = t(`reject.reasons.${name}.text`, { lng: user.language });
    form.setValue('reason', reason, { shouldValidate: true });
  }

  return (
    <>
      <Button fill size="large" variant="danger" label={t('reject.action')} onPress={sheet.open} />
      <FormSheet
        isOpen={sheet.isOpen}
        title={t('reject.title', { name: user.name })}
        hasUnsavedChanges={form.hasUnsavedChanges}
        onClose={sheet.close}
        onClosed={() => form.reset()}
        footer={
          <Button
            variant="danger"
            label={t('reject.confirm')}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        }
      >
        <Row gap="sm" wrap>
          {COMMON_REASONS.map((name) => (
            <Chip
              key={name}
              label={t(`reject.reasons.${name}.label`)}
              onPress={() => fillReason(name)}
            />
          ))}
        </Row>
        <TextField
          form={form}
          name="reason"
          label={t('common:fields.reason')}
          hint={t('reject.hint')}
          multiline
        />
      </FormSheet>
    </>
  );
}
