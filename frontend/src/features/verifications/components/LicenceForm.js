import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, FieldError, FormScreen, Notice, SectionHeader, Text } from '@/components';
import { FileAttachments } from '@/features/files/components/FileAttachments';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { useCurrentUser } from '@/services/currentUser';
import { showToast } from '@/services/toasts';

import { LicenceFields } from './LicenceFields';
import { useSubmitVerificationMutation } from '../api/verificationQueries';
import { getLicenceFormValues, LICENCE_SCHEMA_BY_ROLE } from '../licenceForm';

/** A whole screen. A verified professional confirms first, because sending pauses their account. */
export function LicenceForm({ title, verification, onSent, children }) {
  const { t } = useTranslation('verifications');
  const user = useCurrentUser();
  const isVerified = user.status === 'active';
  const submitVerification = useSubmitVerificationMutation();
  const confirmation = useDisclosure();
  const [isUploading, setIsUploading] = useState(false);

  async function sendLicence({ files, ...licence }) {
    await submitVerification.mutateAsync({ ...licence, licenceFileId: files[0].id });
    showToast(t('form.sent'));
    if (!isVerified) onSent?.();
  }

  // The document's own error can be scrolled out of view.
  function reportInvalidFields() {
    const hasDocument = form.getValues('files').length > 0;
    showToast(t(hasDocument ? 'errors:invalid_fields' : 'form.documentRequired'), 'danger');
  }

  const form = useValidatedForm({
    schema: LICENCE_SCHEMA_BY_ROLE[user.role],
    defaultValues: getLicenceFormValues(user, verification),
    onSubmit: sendLicence,
    onInvalid: reportInvalidFields,
  });
  const { field: files, fieldState: filesState } = useController({
    control: form.control,
    name: 'files',
  });

  async function confirmIfValid() {
    if (await form.trigger(undefined, { shouldFocus: true })) confirmation.open();
    else reportInvalidFields();
  }

  return (
    <FormScreen
      form={isVerified ? { ...form, submit: confirmIfValid } : form}
      title={title}
      submitLabel={t('form.send')}
      isSubmitDisabled={isUploading || (isVerified && !form.formState.isDirty)}
    >
      <StatusNotice submission={verification.submission} />
      <LicenceFields form={form} role={user.role} />
      <SectionHeader title={t('fields.document')} />
      <Text variant="small" color="secondary">
        {t('form.documentHint')}
      </Text>
      <FileAttachments
        label={t('form.addDocument')}
        maxCount={1}
        value={files.value}
        onChange={files.onChange}
        onBusyChange={setIsUploading}
      />
      <FieldError error={filesState.error} />
      {children}
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        title={t('form.confirmTitle')}
        message={t(`form.confirmMessage.${user.role}`)}
        confirmLabel={t('form.confirm')}
        isLoading={form.isSubmitting}
        // It also closes after a refusal, because it would cover the fields' errors.
        onConfirm={() => form.submit().then(confirmation.close)}
        onClose={confirmation.close}
      />
    </FormScreen>
  );
}

function StatusNotice({ submission }) {
  const { t } = useTranslation('verifications');
  if (submission?.status === 'approved') {
    return (
      <Notice tone="success" title={t('form.verifiedTitle')} message={t('form.verifiedMessage')} />
    );
  }
  if (submission?.status === 'rejected') {
    return (
      <Notice
        tone="warning"
        title={t('form.correctionTitle')}
        message={submission.rejectionReason}
      />
    );
  }
  return <Notice tone="primary" icon={ShieldCheck} message={t('form.introduction')} />;
}
