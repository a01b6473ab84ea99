import Mail from 'lucide-react-native/icons/mail';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, ListCard, ListItem, Screen, SectionHeader, Text } from '@/components';
import { getInstalledVersion } from '@/features/appVersions/updateStatus';
import { SignOutButton } from '@/features/auth/components/SignOutButton';
import { formatUserName } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';
import { getAdapters } from '@/services/adapters';
import { useCurrentUser } from '@/services/currentUser';
import { openSupportEmail } from '@/services/links';

import { MORE_SECTIONS_BY_ROLE } from '../moreLinks';

export function MoreScreen({ navigation }) {
  const { t } = useTranslation('dashboards');
  const user = useCurrentUser();
  return (
    <Screen title={t('common:tabs.more')}>
      <ListCard>
        <ListItem
          leading={<Avatar name={user.name} size={56} />}
          title={formatUserName(user)}
          onPress={() => navigation.navigate(ROUTES.ACCOUNT_PROFILE)}
        >
          <Text variant="small" color="secondary" numberOfLines={1} ellipsizeMode="middle">
            {user.email}
          </Text>
        </ListItem>
      </ListCard>
      {MORE_SECTIONS_BY_ROLE[user.role].map((section) => (
        <Fragment key={section.name}>
          <SectionHeader title={t(`more.sections.${section.name}`)} />
          <ListCard>
            {section.links.map(({ name, icon, routeName }) => (
              <ListItem
                key={name}
                icon={icon}
                tone={section.tone}
                title={t(`more.links.${name}`)}
                onPress={() => navigation.navigate(routeName)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
      <ListCard>
        <ListItem icon={Mail} tone="success" title={t('more.support')} onPress={openSupportEmail}>
          <Text variant="small" color="secondary" numberOfLines={1} ellipsizeMode="middle">
            {getAdapters().supportEmail}
          </Text>
        </ListItem>
      </ListCard>
      <SignOutButton />
      <Text variant="caption" color="secondary" isCentered>
        {t('more.version', { version: getInstalledVersion() })}
      </Text>
    </Screen>
  );
}
