import { useTranslation } from 'react-i18next';

import { Avatar, Badge, ListItem, Row, Stack, Text } from '@/components';
import { formatUserName, joinDetails } from '@/i18n/format';

const TONE_BY_USER_STATUS = {
  active: 'success',
  pending: 'warning',
  rejected: 'neutral',
  suspended: 'danger',
};

export function UserStatusBadge({ status }) {
  const { t } = useTranslation('admin');
  return <Badge tone={TONE_BY_USER_STATUS[status]} label={t(`users.statuses.${status}`)} />;
}

/** It also takes the props of `ListItem`. */
export function UserRow({ user, ...itemProps }) {
  const { t } = useTranslation();
  return (
    <ListItem leading={<Avatar name={user.name} />} title={formatUserName(user)} {...itemProps}>
      <Stack gap="xs">
        <Text variant="small" color="secondary" numberOfLines={1}>
          {joinDetails(t(`roles.${user.role}`), user.email)}
        </Text>
        {user.status !== 'active' && (
          <Row>
            <UserStatusBadge status={user.status} />
          </Row>
        )}
      </Stack>
    </ListItem>
  );
}
