import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { useNextPageRequest } from '@/hooks/useNextPageRequest';
import { spacing } from '@/theme';

import { Button } from '../Button';
import { Card } from '../Card';
import { useBottomInset } from '../screen/useBottomInset';
import { useRefreshControl } from '../screen/useRefreshControl';
import { Stack } from '../Stack';
import { EmptyState } from './EmptyState';
import { ListCell } from './ListCell';
import { getVisibleData, QueryView } from './QueryView';
import { SkeletonList } from './Skeleton';

const EMPTY_STATE_HEIGHT_RATIO = 0.55;

function ItemSeparator() {
  return <View style={styles.separator} />;
}

function hasEqualElement({ element: previous }, { element: next }) {
  return previous.type === next.type && shallow(previous.props, next.props);
}

/** FlashList renders every row again for a new `renderItem`. This skips those with equal props. */
const MemoizedRow = memo(function MemoizedRow({ element }) {
  return element;
}, hasEqualElement);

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
 * @param {(item: object, index: number) => import('react').ReactElement} props.renderItem
 * @param {object} props.emptyState `EmptyState` props.
 * @param {import('react').ReactNode} [props.header] Scrolls with the list and shows in every state.
 * @param {boolean} [props.isCompact] Shows the states as cards, to fit below a tall `header`.
 */
export function QueryList({
  query,
  renderItem,
  emptyState,
  header,
  skeleton,
  isCompact,
  ...listProps
}) {
  const { height } = useWindowDimensions();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(query.refetch);
  const requestNextPage = useNextPageRequest(query);
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const emptyContent = <EmptyState isCompact={isCompact} {...emptyState} />;

  return (
    <FlashList
      ref={listRef}
      data={getVisibleData(query)?.items ?? []}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => <MemoizedRow element={renderItem(item, index)} />}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponent={
        <Stack style={header ? styles.header : styles.topGutter}>{header}</Stack>
      }
      ListEmptyComponent={
        <View style={!isCompact && { minHeight: height * EMPTY_STATE_HEIGHT_RATIO }}>
          <QueryView query={query} skeleton={skeleton} isCompact={isCompact}>
            {() => (isCompact ? <Card>{emptyContent}</Card> : emptyContent)}
          </QueryView>
        </View>
      }
      ListFooterComponent={
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.xs }]}>
          <NextPageStatus query={query} />
        </View>
      }
      onEndReached={requestNextPage}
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
