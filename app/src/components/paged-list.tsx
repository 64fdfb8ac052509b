import { useScrollToTop } from '@react-navigation/native';
import type {
  InfiniteData,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../ui/controls/button';
import { useRefreshControl } from '../ui/layout/use-refresh-control';
import { LIST_WINDOW_SIZE, SCREEN_MARGIN, SPACING } from '../ui/theme';
import { QueryFallback } from './query-fallback';

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xl },
  header: { paddingHorizontal: SCREEN_MARGIN },
  empty: { flexGrow: 1 },
  footer: { paddingTop: SPACING.md },
});

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>, unknown>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactNode;
  /** Scrolls with the rows, and stays above the empty state. */
  header?: ReactElement;
}

/** An infinite query as a list with pull-to-refresh and loading, error and empty states. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  emptyState,
  header,
}: PagedListProps<Item>): ReactNode {
  const listRef = useRef<FlatList<Item>>(null);
  const refreshControl = useRefreshControl(query.refetch);
  useScrollToTop(listRef);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  // An item that moves down between two requests is on both pages.
  const itemsByKey = new Map(
    query.data.pages
      .flatMap((page) => page.items)
      .map((item) => [getKey(item), item]),
  );
  if (itemsByKey.size === 0) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.empty}
      >
        <View style={styles.header}>{header}</View>
        {emptyState}
      </ScrollView>
    );
  }

  const footer = (
    <View style={styles.footer}>
      <Button
        label={
          query.isFetchNextPageError
            ? "The rest didn't load. Try again"
            : 'Show more'
        }
        variant="plain"
        isBusy={query.isFetching}
        onPress={loadNextPage}
      />
    </View>
  );
  return (
    <FlatList
      ref={listRef}
      ListHeaderComponent={header}
      data={Array.from(itemsByKey.values())}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListFooterComponent={query.hasNextPage ? footer : null}
      windowSize={LIST_WINDOW_SIZE}
      contentContainerStyle={styles.list}
    />
  );
}
