import { ScrollView, StyleSheet } from 'react-native';

import { useBottomInset, useRefreshControl } from '@/components';
import { spacing } from '@/theme';

/** The frame of a section that is not a paginated list. */
export function SectionScrollView({ onRefresh, children }) {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + bottomInset }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
