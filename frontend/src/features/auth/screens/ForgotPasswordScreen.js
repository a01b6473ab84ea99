import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { Button, Card, EmailField, EmptyState, Screen } from '@/components';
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
    <Screen
      title={t('reset.title')}
      footer={
        <Button
          size="large"
          label={t('reset.sendCode')}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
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
    </Screen>
  );
}
