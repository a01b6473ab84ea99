import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Pill from 'lucide-react-native/icons/pill';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, FormScreen, Notice, SelectField } from '@/components';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { yup } from '@/utils/schemas';

import { accountSchema, EMPTY_ACCOUNT } from '../accountForm';
import { useSignUpMutation } from '../api/authQueries';
import { AccountFields } from '../components/AccountFields';

const ICON_BY_ROLE = { patient: HeartPulse, doctor: Stethoscope, pharmacist: Pill };

const schema = accountSchema.shape({ role: yup.string().required() });

export function SignUpScreen() {
  const { t } = useTranslation('auth');
  const signUp = useSignUpMutation();
  const form = useValidatedForm({
    schema,
    defaultValues: { role: 'patient', ...EMPTY_ACCOUNT },
    fieldByErrorCode: { email_taken: 'email' },
    onSubmit: signUp.mutateAsync,
  });
  const role = useWatch({ control: form.control, name: 'role' });
  const roleOptions = Object.keys(ICON_BY_ROLE).map((value) => ({
    value,
    label: t(`common:roles.${value}`),
  }));

  return (
    <FormScreen form={form} title={t('signUp.title')} submitLabel={t('signUp.action')}>
      <Card>
        <SelectField form={form} name="role" label={t('signUp.role')} options={roleOptions} />
        <Notice tone="primary" icon={ICON_BY_ROLE[role]} message={t(`signUp.roleHints.${role}`)} />
      </Card>
      <AccountFields form={form} passwordHint={t('passwordHint')} />
    </FormScreen>
  );
}
