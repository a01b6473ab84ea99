import { useNavigation } from '@react-navigation/native';
import IdCard from 'lucide-react-native/icons/id-card';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Card,
  DetailRow,
  Divider,
  ListCard,
  ListItem,
  Notice,
  Stack,
  Text,
} from '@/components';
import { formatDate, formatPhone, formatUserName } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';
import { toPakistanDate } from '@/utils/dates';

import { UserBadges } from './UserRow';

/** @param {{ user: import('@/services/apiTypes').UserDetail }} props */
export function UserDetails({ user }) {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();

  function openActivity() {
    const actor = { id: user.id, name: formatUserName(user) };
    navigation.popTo(ROUTES.TABS, { screen: ROUTES.AUDIT_LOG, params: { actor } });
  }

  return (
    <>
      {user.suspendedAt && (
        <Notice
          tone="warning"
          title={t('users.suspendedOn', { date: formatDate(toPakistanDate(user.suspendedAt)) })}
          message={user.suspensionReason}
        />
      )}
      <Card>
        <Stack align="center" gap="sm">
          <Avatar name={user.name} size={72} />
          <Text role="heading" variant="heading" isCentered>
            {formatUserName(user)}
          </Text>
          <UserBadges user={user} justify="center" />
        </Stack>
        <Divider />
        <DetailRow label={t('common:fields.email')} value={user.email} />
        <DetailRow label={t('common:fields.phone')} value={formatPhone(user.phone)} />
        {Boolean(user.pharmacyName) && (
          <DetailRow label={t('users.pharmacy')} value={user.pharmacyName} />
        )}
        {Boolean(user.licenceNo) && <DetailRow label={t('users.licence')} value={user.licenceNo} />}
        <DetailRow label={t('users.joined')} value={formatDate(toPakistanDate(user.createdAt))} />
      </Card>
      <ListCard>
        {Boolean(user.licenceNo) && (
          <ListItem
            icon={IdCard}
            tone="warning"
            title={t('verifications:review.title')}
            onPress={() => navigation.navigate(ROUTES.VERIFICATION_REVIEW, { userId: user.id })}
          />
        )}
        <ListItem
          icon={ScrollText}
          tone="accent"
          title={t('users.activity')}
          subtitle={t('users.activityHint')}
          onPress={openActivity}
        />
      </ListCard>
      <Notice tone="neutral" icon={ShieldCheck} message={t('users.privacy')} />
    </>
  );
}
