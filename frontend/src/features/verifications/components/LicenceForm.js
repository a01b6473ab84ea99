import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ConfirmSheet,
  FieldError,
  Notice,
  Screen,
  SectionHeader,
  Text,
  UnsavedChangesGuard,
} from '@/components';
import { useUpdateCurrentUserMutation } from '@/features/auth/api/authQueries';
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
  const updateUser = useUpdateCurrentUserMutation();
  const confirmation = useDisclosure();
  const [isUploading, setIsUploading] = useState(false);

  async function sendLicence({ name, files, ...licence }) {
    await submitVerification.mutateAsync({ ...licence, licenceFileId: files[0].id });
    // A verified name is fixed, so it can change only now that the account is pending.
    if (name !== user.name) await updateUser.mutateAsync({ name });
    confirmation.close();
    showToast(t('form.sent'));
    if (!isVerified) onSent?.();
  }

  const form = useValidatedForm({
    schema: LICENCE_SCHEMA_BY_ROLE[user.role],
    defaultValues: getLicenceFormValues(user, verification),
    onSubmit: sendLicence,
  });
  const { field: files, fieldState: filesState } = useController({
    control: form.control,
    name: 'files',
  });

  async function confirmIfValid() {
    if (await form.trigger()) confirmation.open();
  }

  return (
    <Screen
      title={title}
      footer={
        <Button
          size="large"
          label={t('form.send')}
          isDisabled={isUploading || (isVerified && !form.formState.isDirty)}
          isLoading={form.isSubmitting}
          onPress={isVerified ? confirmIfValid : form.submit}
        />
      }
    >
      {isVerified ? (
        <Notice
          tone="success"
          title={t('form.verifiedTitle')}
          message={t('form.verifiedMessage')}
        />
      ) : (
        <Notice tone="primary" icon={ShieldCheck} message={t('form.introduction')} />
      )}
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
      <UnsavedChangesGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}
