import { useEffect, useEffectEvent, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

/**
 * Centres the item of `selectedValue` in a horizontal ScrollView. An item that was selected by a
 * press is already in view, and does not move.
 */
export function useRevealSelectedItem(selectedValue) {
  const { width: windowWidth } = useWindowDimensions();
  const scrollViewRef = useRef(null);
  const layoutsByValue = useRef(new Map());
  const pressedValue = useRef(undefined);

  function revealSelectedItem() {
    const layout = layoutsByValue.current.get(selectedValue);
    if (!layout) return;
    // Both systems measure `x` from the left edge, also in a right-to-left layout.
    const x = Math.max(0, layout.x + (layout.width - windowWidth) / 2);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  function recordLayout(value, layout) {
    layoutsByValue.current.set(value, layout);
    if (value === selectedValue) revealSelectedItem();
  }

  function recordPress(value) {
    pressedValue.current = value;
  }

  const handleSelection = useEffectEvent((value) => {
    if (value !== pressedValue.current) revealSelectedItem();
    pressedValue.current = undefined;
  });
  useEffect(() => handleSelection(selectedValue), [selectedValue, windowWidth]);

  return { scrollViewRef, recordLayout, recordPress };
}
