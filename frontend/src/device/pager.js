import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { BackHandler, StyleSheet } from 'react-native';
import PagerView from 'react-native-pager-view';

/**
 * Slides to the child at `pageIndex` and keeps the others mounted. Swiping is off, because the
 * caller validates a page before leaving it. Android's back button calls `onBack` when it is set.
 */
function Pager({ pageIndex, onBack, children }) {
  const pagerRef = useRef(null);
  const [initialPageIndex] = useState(pageIndex);

  useEffect(() => {
    pagerRef.current.setPage(pageIndex);
  }, [pageIndex]);

  useFocusEffect(
    useCallback(() => {
      if (!onBack) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );

  return (
    <PagerView
      ref={pagerRef}
      initialPage={initialPageIndex}
      scrollEnabled={false}
      style={styles.pager}
    >
      {children}
    </PagerView>
  );
}

export const pager = { Pager };

const styles = StyleSheet.create({ pager: { flex: 1 } });
