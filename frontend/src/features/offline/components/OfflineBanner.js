import { notifyManager } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatDateTime } from '@/i18n/format';
import { queryClient } from '@/services/queryClient';

function subscribeToQueries(listener) {
  return queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener));
}

/** The oldest records on the open screens set the time, so the banner never overstates. */
function getLastUpdateTime() {
  const updateTimes = queryClient
    .getQueryCache()
    .findAll({ type: 'active' })
    .filter((query) => query.meta?.offlineRoles && query.state.data !== undefined)
    .map((query) => query.state.dataUpdatedAt);
  return updateTimes.length > 0 ? Math.min(...updateTimes) : null;
}

export function OfflineBanner(props) {
  return useIsOnline() ? null : <OfflineNotice {...props} />;
}

function OfflineNotice({ offlineMessage, style }) {
  const { t } = useTranslation('offline');
  const lastUpdateTime = useSyncExternalStore(subscribeToQueries, getLastUpdateTime);
  const defaultMessage = lastUpdateTime
    ? t('lastUpdated', { time: formatDateTime(lastUpdateTime) })
    : t('common:states.offline');
  return (
    <Notice
      tone="warning"
      icon={WifiOff}
      message={offlineMessage ?? defaultMessage}
      style={style}
    />
  );
}
