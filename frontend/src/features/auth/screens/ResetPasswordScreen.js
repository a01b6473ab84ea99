import Hash from 'lucide-react-native/icons/hash';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';

import { Button, Card, EmptyState, FormScreen, PasswordField, Text, TextField } from '@/components';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { showToast } from '@/services/toasts';
import { newPasswordSchema, yup } from '@/utils/schemas';
import { normalizeDigits } from '@/utils/typedInput';

import {
  useRequestResetCodeMutation,
  useResetPasswordMutation,
  useSignInMutation,
} from '../api/authQueries';

const schema = yup.object({
  code: yup
    .string()
    .transform((code) => normalizeDigits(code).replace(/\D/g, ''))
    .length(6, 'auth:reset.codeLength'),
  password: newPasswordSchema,
});

export function ResetPasswordScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const { email } = route.params;
  const requestCode = useRequestResetCodeMutation();
  const resetPassword = useResetPasswordMutation();
  const signIn = useSignInMutation();
  const form = useValidatedForm({
    schema,
    defaultValues: { code: '', password: '' },
    async onSubmit({ code, password }) {
      // An attempt whose reply was lost may have spent the code and set the password.
      if (resetPassword.error?.isConnectionFailure && (await trySignIn(password))) return;
      await resetPassword.mutateAsync({ email, code, password });
      showToast(t('reset.done'));
      // The code is spent, so a failed sign-in continues on the sign-in screen.
      if (!(await trySignIn(password))) navigation.popToTop();
    },
  });

  function trySignIn(password) {
    return signIn.mutateAsync({ email, password }).catch(() => null);
  }

  function resendCode() {
    requestCode.mutate(email, { onSuccess: () => showToast(t('reset.codeResent')) });
  }

  return (
    <FormScreen
      form={form}
      title={t('reset.title')}
      submitLabel={t('reset.action')}
      hasUnsavedChanges={false}
    >
      <Card gap="lg">
        <EmptyState
          isCompact
          icon={MailCheck}
          title={t('reset.sentTitle')}
          message={t('reset.sentMessage')}
        />
        <Text variant="smallStrong" isCentered>
          {email}
        </Text>
        <TextField
          form={form}
          name="code"
          label={t('reset.code')}
          icon={Hash}
          inputMode="numeric"
          autoComplete="one-time-code"
          nextField="password"
        />
        <PasswordField
          form={form}
          label={t('reset.newPassword')}
          hint={t('passwordHint')}
          autoComplete="new-password"
          returnKeyType="go"
          onSubmitEditing={form.submit}
        />
      </Card>
      <Button
        variant="link"
        size="small"
        label={t('reset.resendCode')}
        isLoading={requestCode.isPending}
        onPress={resendCode}
      />
    </FormScreen>
  );
}
