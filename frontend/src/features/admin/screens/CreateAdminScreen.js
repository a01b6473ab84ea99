import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { FormScreen, Notice } from '@/components';
import { accountSchema, EMPTY_ACCOUNT } from '@/features/auth/accountForm';
import { AccountFields } from '@/features/auth/components/AccountFields';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { showToast } from '@/services/toasts';

import { useCreateAdminMutation } from '../api/userQueries';

/** Autofill is off, because the details belong to another person. */
export function CreateAdminScreen({ navigation }) {
  const { t } = useTranslation('admin');
  const createAdmin = useCreateAdminMutation();
  const form = useValidatedForm({
    schema: accountSchema,
    defaultValues: EMPTY_ACCOUNT,
    fieldByErrorCode: { email_taken: 'email' },
    async onSubmit(values) {
      const { name } = await createAdmin.mutateAsync(values);
      showToast(t('createAdmin.done', { name }));
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={t('createAdmin.title')} submitLabel={t('createAdmin.action')}>
      <Notice tone="warning" icon={ShieldCheck} message={t('createAdmin.notice')} />
      <AccountFields form={form} passwordHint={t('createAdmin.passwordHint')} autoComplete="off" />
    </FormScreen>
  );
}
