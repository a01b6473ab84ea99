import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useTheme } from '@/theme';

/** Pull to refresh. Its spinner shows for the user's own pull, not for a background refetch. */
export function useRefreshControl(onRefresh, controlProps) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  async function refreshContent() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      // Offline, a refetch waits for the connection.
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshContent}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
      {...controlProps}
    />
  );
}
