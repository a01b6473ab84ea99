import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import { getAdapters } from '@/services/adapters';
import { getErrorMessage } from '@/services/apiError';
import { openSupportEmail } from '@/services/links';

export function SignInErrorNotice({ error }) {
  const { t } = useTranslation('auth');
  if (error.code !== 'account_suspended')
    return <Notice tone="danger" message={getErrorMessage(error)} />;
  return (
    <Notice
      tone="danger"
      title={getErrorMessage(error)}
      message={t('signIn.suspendedMessage')}
      action={{ label: getAdapters().supportEmail, onPress: openSupportEmail }}
    />
  );
}
