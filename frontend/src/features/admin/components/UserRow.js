import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Badge, ListItem, Row, Stack, Text } from '@/components';
import { formatUserName } from '@/i18n/format';

const TONE_BY_USER_STATUS = {
  pending: 'warning',
  rejected: 'neutral',
  suspended: 'danger',
};

/** The role, and the status unless it is `active`. */
export function UserBadges({ user: { role, status }, justify }) {
  const { t } = useTranslation('admin');
  return (
    <Row gap="xs" justify={justify} wrap>
      <Badge tone="info" label={t(`common:roles.${role}`)} />
      {status !== 'active' && (
        <Badge tone={TONE_BY_USER_STATUS[status]} label={t(`users.statuses.${status}`)} />
      )}
    </Row>
  );
}

/** It also takes the props of `ListItem`. */
export function UserRow({ user, ...itemProps }) {
  return (
    <ListItem leading={<Avatar name={user.name} />} title={formatUserName(user)} {...itemProps}>
      <Stack gap="xs">
        <Row>
          <Text variant="small" color="secondary" numberOfLines={1} style={styles.email}>
            {user.email}
          </Text>
        </Row>
        <UserBadges user={user} />
      </Stack>
    </ListItem>
  );
}

// Right to left, truncation would remove the start of the address.
const styles = StyleSheet.create({ email: { writingDirection: 'ltr' } });
