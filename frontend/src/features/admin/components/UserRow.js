import { useTranslation } from 'react-i18next';

import { Avatar, Badge, ListItem, Text } from '@/components';
import { joinDetails } from '@/i18n/format';

import { formatUserName, TONE_BY_USER_STATUS } from '../userDisplay';

export function UserStatusBadge({ status }) {
  const { t } = useTranslation('admin');
  return <Badge tone={TONE_BY_USER_STATUS[status]} label={t(`users.statuses.${status}`)} />;
}

/** It also takes the props of `ListItem`. */
export function UserRow({ user, ...itemProps }) {
  const { t } = useTranslation();
  return (
    <ListItem
      leading={<Avatar name={user.name} />}
      title={formatUserName(user)}
      trailing={user.status === 'active' ? undefined : <UserStatusBadge status={user.status} />}
      {...itemProps}
    >
      <Text variant="small" color="secondary" numberOfLines={1}>
        {joinDetails(t(`roles.${user.role}`), user.email)}
      </Text>
    </ListItem>
  );
}
