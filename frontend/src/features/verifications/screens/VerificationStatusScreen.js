import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Divider,
  EmptyState,
  HeroHeading,
  HeroScreen,
  Notice,
  QueryView,
  SkeletonList,
  Stack,
} from '@/components';
import { LanguageSwitch } from '@/features/auth/components/LanguageSwitch';
import { SignOutButton } from '@/features/auth/components/SignOutButton';
import { FileRow } from '@/features/files/components/FileRow';
import { formatUserName } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';
import { useCurrentUser } from '@/services/currentUser';
import { invalidateRecordTypes } from '@/services/queryClient';

import { useOwnVerificationQuery } from '../api/verificationQueries';
import { LicenceForm } from '../components/LicenceForm';
import { SubmissionDetails } from '../components/SubmissionDetails';

/** Onboarding and then the waiting screen. Approval replaces it, through the session's user. */
export function VerificationStatusScreen() {
  const { t } = useTranslation('verifications');
  const user = useCurrentUser();
  const query = useOwnVerificationQuery();

  if (query.data?.submission === null) {
    return (
      <LicenceForm title={t('form.onboardingTitle')} verification={query.data}>
        <Divider />
        <AccountActions />
      </LicenceForm>
    );
  }
  return (
    <HeroScreen
      hero={<HeroHeading caption={t('status.welcome')} title={formatUserName(user)} />}
      onRefresh={() => invalidateRecordTypes(['user'])}
    >
      <QueryView query={query} skeleton={<SkeletonList count={1} bodyHeight={280} />} isCompact>
        {(verification) => <StatusCard verification={verification} />}
      </QueryView>
      <LanguageSwitch />
      <AccountActions />
    </HeroScreen>
  );
}

function StatusCard({ verification: { submission, licenceFile } }) {
  const { t } = useTranslation('verifications');
  const navigation = useNavigation();
  const isRejected = submission.status === 'rejected';
  const textKey = isRejected ? 'status.rejected' : 'status.pending';
  return (
    <Card>
      <EmptyState
        isCompact
        icon={isRejected ? FileX : Hourglass}
        tone={isRejected ? 'danger' : 'warning'}
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`)}
      />
      {isRejected && (
        <Notice
          tone="danger"
          title={t('common:fields.reason')}
          message={submission.rejectionReason}
        />
      )}
      <Button
        variant={isRejected ? 'primary' : 'tonal'}
        label={t(`${textKey}.action`)}
        onPress={() => navigation.navigate(ROUTES.VERIFICATION_FORM)}
      />
      <Divider />
      <SubmissionDetails submission={submission} />
      {licenceFile && <FileRow file={licenceFile} isFlush />}
    </Card>
  );
}

function AccountActions() {
  const { t } = useTranslation('verifications');
  const navigation = useNavigation();
  return (
    <Stack gap="none">
      <SignOutButton variant="plain" />
      <Button
        variant="plain"
        icon={Trash2}
        label={t('deletions:request.title')}
        onPress={() => navigation.navigate(ROUTES.DELETION_REQUEST)}
      />
    </Stack>
  );
}
