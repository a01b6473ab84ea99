import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components';
import { ROUTES } from '@/navigation/routes';

import { useUnreadNotificationCount } from '../api/notificationQueries';

export function NotificationBell() {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const count = useUnreadNotificationCount();
  return (
    <IconButton
      icon={Bell}
      variant="hero"
      label={count ? t('common:tabs.withCount', { label: t('title'), count }) : t('title')}
      count={count}
      onPress={() => navigation.navigate(ROUTES.NOTIFICATIONS)}
    />
  );
}
