import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme';

import { Button } from '../Button';
import { useBottomInset } from '../screen/useBottomInset';
import { useRefreshControl } from '../screen/useRefreshControl';
import { Stack } from '../Stack';
import { EmptyState } from './EmptyState';
import { getVisibleData, QueryView } from './QueryView';
import { SkeletonList } from './Skeleton';

const EMPTY_STATE_HEIGHT_SHARE = 0.55;

function ItemSeparator() {
  return <View style={styles.separator} />;
}

function NextPageStatus({ query }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) return <SkeletonList count={1} />;
  if (!query.isFetchNextPageError) return null;
  return <Button variant="tonal" label={t('actions.loadMore')} onPress={query.fetchNextPage} />;
}

/**
 * The virtualised list of a `useApiListQuery`, with every state, pagination and pull to refresh.
 * It fills a `<Screen isScrollable={false}>`.
 * @param {object} props
 * @param {(item: object, index: number) => import('react').ReactNode} props.renderItem
 * @param {object} props.emptyState `EmptyState` props.
 * @param {import('react').ReactNode} [props.header] Scrolls with the list and shows in every state.
 */
export function QueryList({ query, renderItem, emptyState, header, skeleton, ...listProps }) {
  const { height } = useWindowDimensions();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(query.refetch);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  }

  return (
    <FlashList
      data={getVisibleData(query)?.items ?? []}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponent={
        <Stack style={header ? styles.header : styles.topGutter}>{header}</Stack>
      }
      ListEmptyComponent={
        <View style={{ minHeight: height * EMPTY_STATE_HEIGHT_SHARE }}>
          <QueryView query={query} skeleton={skeleton}>
            {() => <EmptyState {...emptyState} />}
          </QueryView>
        </View>
      }
      ListFooterComponent={
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.xs }]}>
          <NextPageStatus query={query} />
        </View>
      }
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      // A new first row must come into view, not be inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  topGutter: { height: spacing.lg },
  header: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  separator: { height: spacing.md },
  footer: { paddingTop: spacing.md },
});
