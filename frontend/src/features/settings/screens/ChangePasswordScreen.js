import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { Card, FormScreen, Notice, PasswordField } from '@/components';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { showToast } from '@/services/toasts';
import { newPasswordSchema, yup } from '@/utils/schemas';

import { useChangePasswordMutation } from '../api/accountQueries';

const schema = yup.object({
  currentPassword: yup.string().required(),
  newPassword: newPasswordSchema.test(
    'isDifferent',
    'settings:password.unchanged',
    (value, { parent }) => !value || value !== parent.currentPassword,
  ),
});

export function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const changePassword = useChangePasswordMutation();
  const form = useValidatedForm({
    schema,
    defaultValues: { currentPassword: '', newPassword: '' },
    async onSubmit(values) {
      await changePassword.mutateAsync(values);
      showToast(t('password.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={t('password.title')} submitLabel={t('password.action')}>
      <Card gap="lg">
        <PasswordField
          form={form}
          name="currentPassword"
          label={t('password.current')}
          nextField="newPassword"
          dependentField="newPassword"
        />
        <PasswordField
          form={form}
          name="newPassword"
          label={t('auth:reset.newPassword')}
          hint={t('auth:passwordHint')}
          autoComplete="new-password"
          returnKeyType="go"
          onSubmitEditing={form.submit}
        />
      </Card>
      <Notice icon={ShieldCheck} message={t('password.notice')} />
    </FormScreen>
  );
}
