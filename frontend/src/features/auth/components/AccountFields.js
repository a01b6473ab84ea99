import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';

import { Card, EmailField, PasswordField, PhoneField, TextField } from '@/components';

/** The fields of `accountSchema`. Any other props go to every field. */
export function AccountFields({ form, passwordHint, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <Card gap="lg">
      <TextField
        form={form}
        name="name"
        label={t('fields.name')}
        icon={User}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        nextField="email"
        {...fieldProps}
      />
      {/* A password manager stores the password under the field that is marked `username`. */}
      <EmailField form={form} autoComplete="username" nextField="phone" {...fieldProps} />
      <PhoneField form={form} nextField="password" {...fieldProps} />
      <PasswordField
        form={form}
        hint={passwordHint}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
        {...fieldProps}
      />
    </Card>
  );
}
