import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * The container of a FlashList row. A layout event can arrive after the list has shrunk, and
 * FlashList's earlier `onLayout` then throws on its stale index, so only the current one is called.
 */
export function ListCell({ onLayout, ...viewProps }) {
  const onLayoutRef = useRef(null);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
