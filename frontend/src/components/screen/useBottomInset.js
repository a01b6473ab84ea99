import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function useIsTabScreen() {
  return use(BottomTabBarHeightContext) !== undefined;
}

/** The space that content keeps clear of the home bar. On a tab screen the tab bar covers it. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  return useIsTabScreen() ? 0 : bottom;
}
