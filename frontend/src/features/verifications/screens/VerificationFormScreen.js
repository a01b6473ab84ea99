import { useTranslation } from 'react-i18next';

import { QueryView, Screen, SkeletonList } from '@/components';

import { useOwnVerificationQuery } from '../api/verificationQueries';
import { LicenceForm } from '../components/LicenceForm';

export function VerificationFormScreen({ navigation }) {
  const { t } = useTranslation('verifications');
  const query = useOwnVerificationQuery();
  if (query.data)
    return (
      <LicenceForm title={t('form.title')} verification={query.data} onSent={navigation.goBack} />
    );
  return (
    <Screen title={t('form.title')}>
      <QueryView query={query} skeleton={<SkeletonList count={2} bodyHeight={140} />} />
    </Screen>
  );
}
