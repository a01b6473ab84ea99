import { useTranslation } from 'react-i18next';

import { QueryScreen, SkeletonForm } from '@/components';

import { useOwnVerificationQuery } from '../api/verificationQueries';
import { LicenceForm } from '../components/LicenceForm';

export function VerificationFormScreen({ navigation }) {
  const { t } = useTranslation('verifications');
  const query = useOwnVerificationQuery();
  return (
    <QueryScreen query={query} title={t('form.title')} skeleton={<SkeletonForm />}>
      {(verification) => (
        <LicenceForm
          title={t('form.title')}
          verification={verification}
          onSent={navigation.goBack}
        />
      )}
    </QueryScreen>
  );
}
