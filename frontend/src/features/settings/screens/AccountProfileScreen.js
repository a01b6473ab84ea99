import BadgeCheck from 'lucide-react-native/icons/badge-check';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Badge,
  Card,
  DetailRow,
  Divider,
  FormScreen,
  PhoneField,
  Stack,
  TextField,
} from '@/components';
import { useUpdateCurrentUserMutation } from '@/features/auth/api/authQueries';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { formatDate, formatPhone } from '@/i18n/format';
import { useCurrentUser } from '@/services/currentUser';
import { showToast } from '@/services/toasts';
import { toPakistanDate } from '@/utils/dates';
import { personNameSchema, phoneSchema, yup } from '@/utils/schemas';
import { normalizeDigits } from '@/utils/typedInput';

const schema = yup.object({ name: personNameSchema, phone: phoneSchema });

export function AccountProfileScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const user = useCurrentUser();
  const updateUser = useUpdateCurrentUserMutation();
  const isNameVerified = ['doctor', 'pharmacist'].includes(user.role);
  const form = useValidatedForm({
    schema,
    // normalizeDigits removes the direction marks that formatPhone adds in Urdu.
    defaultValues: { name: user.name, phone: normalizeDigits(formatPhone(user.phone)) },
    async onSubmit(values) {
      await updateUser.mutateAsync(values);
      showToast(t('profile.saved'));
      navigation.goBack();
    },
  });
  const nameProps = isNameVerified
    ? { icon: BadgeCheck, hint: t('profile.verifiedNameHint'), readOnly: true }
    : { icon: User, hint: user.role === 'patient' && t('profile.patientNameHint') };

  return (
    <FormScreen form={form} title={t('profile.title')}>
      <Card>
        <Stack align="center" gap="sm">
          <Avatar name={user.name} size={72} />
          <Badge tone="primary" label={t(`common:roles.${user.role}`)} />
        </Stack>
        <Divider />
        <DetailRow label={t('common:fields.email')} value={user.email} />
        <DetailRow
          label={t('profile.memberSince')}
          value={formatDate(toPakistanDate(user.createdAt))}
        />
      </Card>
      <Card gap="lg">
        <TextField
          form={form}
          name="name"
          label={t('common:fields.name')}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          nextField="phone"
          {...nameProps}
        />
        <PhoneField form={form} returnKeyType="done" onSubmitEditing={form.submit} />
      </Card>
    </FormScreen>
  );
}
