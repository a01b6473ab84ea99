import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Pill from 'lucide-react-native/icons/pill';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import User from 'lucide-react-native/icons/user';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  EmailField,
  Notice,
  PasswordField,
  PhoneField,
  Screen,
  SelectField,
  TextField,
  UnsavedChangesGuard,
} from '@/components';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import {
  emailSchema,
  newPasswordSchema,
  personNameSchema,
  phoneSchema,
  yup,
} from '@/utils/schemas';

import { useSignUpMutation } from '../api/authQueries';

const ICON_BY_ROLE = { patient: HeartPulse, doctor: Stethoscope, pharmacist: Pill };

const schema = yup.object({
  role: yup.string().required(),
  name: personNameSchema,
  email: emailSchema,
  phone: phoneSchema,
  password: newPasswordSchema,
});

export function SignUpScreen() {
  const { t } = useTranslation('auth');
  const signUp = useSignUpMutation();
  const form = useValidatedForm({
    schema,
    defaultValues: { role: 'patient', name: '', email: '', phone: '', password: '' },
    fieldByErrorCode: { email_taken: 'email' },
    onSubmit: signUp.mutateAsync,
  });
  const role = useWatch({ control: form.control, name: 'role' });
  const roleOptions = Object.keys(ICON_BY_ROLE).map((value) => ({
    value,
    label: t(`common:roles.${value}`),
  }));

  return (
    <Screen
      title={t('signUp.title')}
      footer={
        <Button
          size="large"
          label={t('signUp.action')}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Card>
        <SelectField form={form} name="role" label={t('signUp.role')} options={roleOptions} />
        <Notice tone="primary" icon={ICON_BY_ROLE[role]} message={t(`signUp.roleHints.${role}`)} />
      </Card>
      <Card gap="lg">
        <TextField
          form={form}
          name="name"
          label={t('common:fields.name')}
          icon={User}
          autoComplete="name"
          autoCapitalize="words"
          nextField="email"
        />
        <EmailField form={form} nextField="phone" />
        <PhoneField form={form} nextField="password" />
        <PasswordField
          form={form}
          hint={t('passwordHint')}
          autoComplete="new-password"
          returnKeyType="go"
          onSubmitEditing={form.submit}
        />
      </Card>
      <UnsavedChangesGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}
