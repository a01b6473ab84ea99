import { useIsFocused } from '@react-navigation/native';

import { MINUTE_MS } from '@/utils/dates';

/** For data that changes without a live update. An unfocused screen stops polling. */
export function usePollingOptions(intervalMs = MINUTE_MS) {
  return { subscribed: useIsFocused(), staleTime: 0, refetchInterval: intervalMs };
}
