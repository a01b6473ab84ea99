import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  Card,
  DetailRow,
  Divider,
  getVisibleData,
  ListItem,
  Notice,
  QueryView,
  Screen,
  SectionHeader,
  SkeletonList,
  Touchable,
} from '@/components';
import { FileImage } from '@/features/files/components/FileImage';
import { FileRow } from '@/features/files/components/FileRow';
import { formatPhone } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';

import { useVerificationReviewQuery } from '../api/verificationQueries';
import { DecisionButtons } from '../components/DecisionButtons';
import { SubmissionDetails } from '../components/SubmissionDetails';

export function VerificationReviewScreen({ navigation, route }) {
  const { t } = useTranslation('verifications');
  const query = useVerificationReviewQuery(route.params.userId);
  const review = getVisibleData(query);
  // The key closes an open sheet when the professional replaces their submission.
  const footer = review?.user.status === 'pending' && (
    <DecisionButtons
      key={review.submission.version}
      review={review}
      onDecided={navigation.goBack}
    />
  );
  return (
    <Screen title={t('review.title')} onRefresh={query.refetch} footer={footer}>
      <QueryView query={query} skeleton={<SkeletonList count={2} bodyHeight={160} />}>
        {() => <ReviewDetails review={review} />}
      </QueryView>
    </Screen>
  );
}

function ReviewDetails({ review: { user, submission, licenceFile, isDuplicateLicence } }) {
  const { t } = useTranslation('verifications');
  return (
    <>
      {submission.status === 'approved' && <Notice tone="success" message={t('approve.done')} />}
      {submission.status === 'rejected' && (
        <Notice tone="danger" title={t('reject.done')} message={submission.rejectionReason} />
      )}
      {isDuplicateLicence && <Notice tone="warning" message={t('review.duplicate')} />}
      <Card>
        <ListItem
          isFlush
          leading={<Avatar name={user.name} />}
          title={user.name}
          subtitle={t(`common:roles.${user.role}`)}
        />
        <Divider />
        <SubmissionDetails submission={submission} />
        <DetailRow label={t('common:fields.email')} value={user.email} />
        <DetailRow label={t('common:fields.phone')} value={formatPhone(user.phone)} />
      </Card>
      {licenceFile && <LicenceDocument file={licenceFile} />}
    </>
  );
}

function LicenceDocument({ file }) {
  const { t } = useTranslation('verifications');
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t('fields.document')} />
      <Card>
        {file.mime.startsWith('image/') && (
          <Touchable
            aria-label={t('review.openDocument')}
            onPress={() => navigation.navigate(ROUTES.FILE_VIEWER, { file })}
          >
            <FileImage fileId={file.id} label={t('fields.document')} style={styles.preview} />
          </Touchable>
        )}
        <FileRow file={file} isFlush />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ preview: { width: '100%', aspectRatio: 1.4 } });
