import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, FieldError, FormScreen, Notice, SectionHeader, Text } from '@/components';
import { useUpdateCurrentUserMutation } from '@/features/auth/api/authQueries';
import { FileAttachments } from '@/features/files/components/FileAttachments';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { useCurrentUser } from '@/services/currentUser';
import { showToast } from '@/services/toasts';

import { LicenceFields } from './LicenceFields';
import { useSubmitVerificationMutation } from '../api/verificationQueries';
import { getLicenceFormValues, LICENCE_SCHEMA_BY_ROLE } from '../licenceForm';
import { setUnsentName, useUnsentName } from '../unsentName';

/** A whole screen. A verified professional confirms first, because sending pauses their account. */
export function LicenceForm({ title, verification, onSent, children }) {
  const { t } = useTranslation('verifications');
  const user = useCurrentUser();
  const isVerified = user.status === 'active';
  const submitVerification = useSubmitVerificationMutation();
  const updateUser = useUpdateCurrentUserMutation();
  const confirmation = useDisclosure();
  const [isUploading, setIsUploading] = useState(false);
  const unsentName = useUnsentName();

  async function sendLicence({ name, files, ...licence }) {
    // The submission replaces this form, so the name goes first, while a failure can be retried.
    // A verified name can change only after the submission has made the account pending.
    const isNameChanged = name !== user.name;
    if (isNameChanged && !isVerified) await updateUser.mutateAsync({ name });
    try {
      await submitVerification.mutateAsync({ ...licence, licenceFileId: files[0].id });
      if (isNameChanged && isVerified) await updateUser.mutateAsync({ name });
    } catch (error) {
      if (isNameChanged && isVerified) setUnsentName(name);
      throw error;
    }
    setUnsentName(null);
    confirmation.close();
    showToast(t('form.sent'));
    if (!isVerified) onSent?.();
  }

  const form = useValidatedForm({
    schema: LICENCE_SCHEMA_BY_ROLE[user.role],
    defaultValues: getLicenceFormValues({ ...user, name: unsentName ?? user.name }, verification),
    onSubmit: sendLicence,
    // The document's own error can be scrolled out of view.
    onInvalid: (errors) =>
      showToast(t(errors.files ? 'form.documentRequired' : 'errors:invalid_fields'), 'danger'),
  });
  const { field: files, fieldState: filesState } = useController({
    control: form.control,
    name: 'files',
  });

  async function confirmIfValid() {
    if (await form.trigger(undefined, { shouldFocus: true })) confirmation.open();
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
        onConfirm={form.submit}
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
