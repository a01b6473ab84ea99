import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import { useIsOnline } from '@/hooks/useIsOnline';

export function OfflineBanner({ offlineMessage, style }) {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Notice
      tone="warning"
      icon={WifiOff}
      message={offlineMessage ?? t('states.offline')}
      style={style}
    />
  );
}
