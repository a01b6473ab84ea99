import { useTranslation } from 'react-i18next';

import { Avatar, Card, ListItem, Screen } from '@/components';
import { SignOutButton } from '@/features/auth/components/SignOutButton';
import { useCurrentUser } from '@/services/currentUser';

export function MoreScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <Screen title={t('tabs.more')}>
      <Card>
        <ListItem
          isFlush
          leading={<Avatar name={user.name} size={56} />}
          title={user.name}
          subtitle={user.email}
        />
      </Card>
      <SignOutButton />
    </Screen>
  );
}
