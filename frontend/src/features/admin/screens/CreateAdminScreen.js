import ShieldCheck from 'lucide-react-native/icons/shield-check';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  EmailField,
  Notice,
  PasswordField,
  PhoneField,
  Screen,
  TextField,
  UnsavedChangesGuard,
} from '@/components';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { showToast } from '@/services/toasts';
import {
  emailSchema,
  newPasswordSchema,
  personNameSchema,
  phoneSchema,
  yup,
} from '@/utils/schemas';

import { useCreateAdminMutation } from '../api/userQueries';

const schema = yup.object({
  name: personNameSchema,
  email: emailSchema,
  phone: phoneSchema,
  password: newPasswordSchema,
});

/** Autofill is off, because the details belong to another person. */
export function CreateAdminScreen({ navigation }) {
  const { t } = useTranslation('admin');
  const createAdmin = useCreateAdminMutation();
  const form = useValidatedForm({
    schema,
    defaultValues: { name: '', email: '', phone: '', password: '' },
    fieldByErrorCode: { email_taken: 'email' },
    async onSubmit(values) {
      const { name } = await createAdmin.mutateAsync(values);
      showToast(t('createAdmin.done', { name }));
      navigation.goBack();
    },
  });

  return (
    <Screen
      title={t('createAdmin.title')}
      footer={
        <Button
          size="large"
          label={t('createAdmin.action')}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Notice tone="warning" icon={ShieldCheck} message={t('createAdmin.notice')} />
      <Card gap="lg">
        <TextField
          form={form}
          name="name"
          label={t('common:fields.name')}
          icon={User}
          autoComplete="off"
          autoCapitalize="words"
          nextField="email"
        />
        <EmailField form={form} autoComplete="off" nextField="phone" />
        <PhoneField form={form} autoComplete="off" nextField="password" />
        <PasswordField
          form={form}
          hint={t('createAdmin.passwordHint')}
          autoComplete="off"
          returnKeyType="go"
          onSubmitEditing={form.submit}
        />
      </Card>
      <UnsavedChangesGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}
