import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { Card, EmailField, EmptyState, FormScreen } from '@/components';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { ROUTES } from '@/navigation/routes';
import { emailSchema, yup } from '@/utils/schemas';

import { useRequestResetCodeMutation } from '../api/authQueries';

const schema = yup.object({ email: emailSchema });

export function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const requestCode = useRequestResetCodeMutation();
  const form = useValidatedForm({
    schema,
    defaultValues: { email: route.params.email },
    async onSubmit({ email }) {
      await requestCode.mutateAsync(email);
      navigation.navigate(ROUTES.RESET_PASSWORD, { email });
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('reset.title')}
      submitLabel={t('reset.sendCode')}
      hasUnsavedChanges={false}
    >
      <Card gap="lg">
        <EmptyState
          isCompact
          icon={KeyRound}
          title={t('reset.requestTitle')}
          message={t('reset.requestMessage')}
        />
        <EmailField form={form} returnKeyType="send" onSubmitEditing={form.submit} />
      </Card>
    </FormScreen>
  );
}
