import type {
  InfiniteData,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  FlatList,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Button } from '../ui/controls/button';
import {
  LIST_WINDOW_SIZE,
  SCREEN_MARGIN,
  SPACING,
  useColors,
} from '../ui/theme';
import { QueryFallback } from './query-fallback';

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xl },
  empty: { flexGrow: 1 },
  footer: { paddingTop: SPACING.md },
});

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>, unknown>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactNode;
}

/** An infinite query as a list with pull-to-refresh and loading, error and empty states. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  emptyState,
}: PagedListProps<Item>): ReactNode {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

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
  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void refreshList()}
      tintColor={colors.shelf}
      colors={[colors.shelf]}
      progressBackgroundColor={colors.surface}
    />
  );
  if (itemsByKey.size === 0) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.empty}
      >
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
