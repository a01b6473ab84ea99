import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Badge, Button, Row, Skeleton, SkeletonBlock, Stack } from '@/components';
import { useNextPageRequest } from '@/hooks/useNextPageRequest';
import { formatRelativeDate } from '@/i18n/format';
import { spacing } from '@/theme';

import { MessageBubble } from './MessageBubble';

// A new message scrolls into view only for a reader who is near the end.
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };
const SKELETON_WIDTHS = ['70%', '55%', '62%', '45%'];

function renderRow({ item: { message, status, date, isFirstOfDay } }) {
  return (
    <Stack style={styles.row}>
      {isFirstOfDay && (
        <Row justify="center">
          <Badge label={formatRelativeDate(date)} />
        </Row>
      )}
      <MessageBubble message={message} status={status} />
    </Stack>
  );
}

/** Inverted, so it opens at the newest message and stays there when the keyboard opens. */
export function MessageList({ ref, rows, query }) {
  const { t } = useTranslation('chat');
  const requestNextPage = useNextPageRequest(query);

  const loadOlderButton = (
    <Button
      variant="link"
      size="small"
      label={t('loadOlder')}
      isLoading={query.isFetchingNextPage}
      onPress={query.isFetchNextPageError ? query.fetchNextPage : requestNextPage}
    />
  );
  return (
    <FlatList
      ref={ref}
      inverted
      data={rows}
      renderItem={renderRow}
      ListFooterComponent={query.hasNextPage ? loadOlderButton : null}
      onEndReached={requestNextPage}
      onEndReachedThreshold={1}
      initialNumToRender={14}
      windowSize={7}
      // Without it, FlatList renders every mounted row again while it scrolls.
      strictMode
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

export function MessageListSkeleton() {
  return (
    <Skeleton>
      {SKELETON_WIDTHS.map((width, index) => (
        <Row key={width} justify={index % 2 ? 'flex-end' : 'flex-start'}>
          <SkeletonBlock width={width} height={64} />
        </Row>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  row: { paddingBottom: spacing.md },
});
