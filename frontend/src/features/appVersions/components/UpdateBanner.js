import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import { openWebLink } from '@/services/links';
import { updatePreferences, usePreferences } from '@/services/preferences';

import { useAppVersionQuery } from '../api/appVersionQueries';
import { getInstalledVersion, getStoreUrl, getUpdateStatus } from '../updateStatus';

/** Once dismissed, it stays hidden until another version is published. */
export function UpdateBanner({ style }) {
  const { t } = useTranslation('appVersions');
  // UpdateGate fetches the version, so opening a screen sends no request for it.
  const { data: published } = useAppVersionQuery({ enabled: false });
  const dismissedVersion = usePreferences((preferences) => preferences.dismissedUpdateVersion);
  const isAvailable = getUpdateStatus(getInstalledVersion(), published) === 'available';
  if (!isAvailable || dismissedVersion === published.latest) return null;

  const storeUrl = getStoreUrl(published);
  return (
    <Notice
      icon={CircleArrowUp}
      message={t('banner.message')}
      action={storeUrl && { label: t('banner.action'), onPress: () => openWebLink(storeUrl) }}
      onDismiss={() => updatePreferences({ dismissedUpdateVersion: published.latest })}
      style={style}
    />
  );
}
