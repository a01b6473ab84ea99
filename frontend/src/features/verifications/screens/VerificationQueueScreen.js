import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import Pill from 'lucide-react-native/icons/pill';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Badge,
  Card,
  ListItem,
  QueryList,
  Row,
  Screen,
  SkeletonList,
  Text,
} from '@/components';
import { formatSpecialty } from '@/features/doctors/labels';
import { formatDateTime, joinDetails } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';

import { usePendingVerificationsQuery } from '../api/verificationQueries';

const BADGE_BY_ROLE = {
  doctor: { tone: 'info', icon: Stethoscope },
  pharmacist: { tone: 'accent', icon: Pill },
};

export function VerificationQueueScreen() {
  const { t } = useTranslation('verifications');
  const query = usePendingVerificationsQuery();
  return (
    <Screen title={t('queue.title')} isScrollable={false}>
      <QueryList
        query={query}
        header={
          query.data?.items.length > 0 && (
            <Text variant="small" color="secondary">
              {t('queue.count', { count: query.data.totalCount })}
            </Text>
          )
        }
        skeleton={<SkeletonList bodyHeight={24} />}
        renderItem={(verification) => <PendingVerificationCard verification={verification} />}
        emptyState={{
          icon: BadgeCheck,
          title: t('queue.emptyTitle'),
          message: t('queue.emptyMessage'),
        }}
      />
    </Screen>
  );
}

function PendingVerificationCard({ verification }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, role, specialty, pharmacyName, licenceNo, submittedAt } = verification;
  return (
    <Card onPress={() => navigation.navigate(ROUTES.VERIFICATION_REVIEW, { userId: id })}>
      <ListItem
        isFlush
        leading={<Avatar name={name} />}
        title={name}
        subtitle={joinDetails(pharmacyName ?? formatSpecialty(specialty), licenceNo)}
      />
      <Row gap="sm" wrap>
        <Badge {...BADGE_BY_ROLE[role]} label={t(`roles.${role}`)} />
        <Badge icon={Clock} label={formatDateTime(submittedAt)} />
      </Row>
    </Card>
  );
}
