import { useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/theme';

/** `revealItem`, as an item's `onLayout`, centres that item in a horizontal ScrollView. */
export function useRevealOnLayout() {
  const scrollViewRef = useRef(null);
  const { width: windowWidth } = useWindowDimensions();
  const { isRtl } = useTheme();

  function revealItem({ nativeEvent: { layout } }) {
    // Right to left, Android and iOS measure the scroll offset from opposite ends.
    if (isRtl) return;
    const x = Math.max(0, layout.x + (layout.width - windowWidth) / 2);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  return { scrollViewRef, revealItem };
}
