import { formatCount } from '@book-lovers/core/text/format-count';
import { useScrollToTop } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {
  useCallback,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { FlatList, StyleSheet, View, type ViewToken } from 'react-native';
import { useBookLookups } from '../../../../state/catalogue/use-book-lookups';
import { IconButton } from '../../../../ui/controls/icon-button';
import { Text } from '../../../../ui/controls/text';
import { SearchField } from '../../../../ui/forms/search-field';
import { EmptyState } from '../../../../ui/layout/empty-state';
import { LoadingState } from '../../../../ui/layout/loading-state';
import { SectionHeading } from '../../../../ui/layout/section-heading';
import { useRefreshControl } from '../../../../ui/layout/use-refresh-control';
import { ToastOutlet } from '../../../../ui/overlays/toast';
import {
  LIST_WINDOW_SIZE,
  SCREEN_MARGIN,
  SPACING,
  type ColorName,
} from '../../../../ui/theme';
import { hasUnloadedEntries, type WheelContents } from '../wheel-contents';
import type { SelectEntry } from '../wheel-types';
import { EntryRow } from './entry-row';
import { PILE_TITLE, SHELF_TITLE, type ListItem } from './list-items';
import { DEFAULT_LIST_OPTIONS } from './list-options';
import { ListOptionsSheet } from './list-options-sheet';
import { ActiveOptions, SectionBar } from './list-toolbar';
import { useListState, type ListSelection } from './use-list-state';

const HEADING_COLORS: Record<string, ColorName> = {
  [PILE_TITLE]: 'pile',
  [SHELF_TITLE]: 'shelf',
};
const INITIAL_SELECTION: ListSelection = {
  query: '',
  sectionTitle: null,
  options: DEFAULT_LIST_OPTIONS,
};
const ACCESSORY_CLEARANCE = 84;

const styles = StyleSheet.create({
  container: { flex: 1 },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  content: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: ACCESSORY_CLEARANCE,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  accessory: { position: 'absolute', right: SPACING.lg, bottom: SPACING.md },
  toastArea: {
    ...StyleSheet.absoluteFill,
    bottom: ACCESSORY_CLEARANCE - SPACING.md,
    pointerEvents: 'box-none',
  },
});

interface WheelListProps {
  contents: WheelContents;
  emptyMessage: string;
  isSearchAutoFocused: boolean;
  /** A control that floats where the wheel's toolbar has it. */
  accessory?: ReactNode;
  onSelectEntry: SelectEntry;
  onRefresh?: () => Promise<unknown>;
}

/** The wheel's books as a searchable list. Each row opens the back of its book. */
export function WheelList({
  contents,
  emptyMessage,
  isSearchAutoFocused,
  accessory,
  onSelectEntry,
  onRefresh,
}: WheelListProps): ReactNode {
  const listRef = useRef<FlatList<ListItem>>(null);
  const refreshControl = useRefreshControl(onRefresh);
  const [selection, setSelection] = useState(INITIAL_SELECTION);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { sectionTitles, sectionTitle, unfilteredEntries, items } =
    useListState(contents, selection);
  const isLoading = hasUnloadedEntries(contents);
  const [visibleItems, setVisibleItems] = useState<ViewToken<ListItem>[]>([]);
  useBookLookups(
    visibleItems.flatMap(({ item }) =>
      item.type === 'entry' ? item.entry.book : [],
    ),
  );
  useScrollToTop(listRef);
  // FlatList does not allow this callback to change.
  const trackVisibleItems = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<ListItem>[] }) =>
      setVisibleItems(viewableItems),
    [],
  );

  function changeSelection(changes: Partial<ListSelection>): void {
    setSelection({ ...selection, ...changes });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderItem({ item }: { item: ListItem }): ReactElement {
    return item.type === 'heading' ? (
      <View style={styles.heading}>
        <SectionHeading
          title={item.title}
          color={HEADING_COLORS[item.title] ?? 'text'}
        />
        {!isLoading && (
          <Text variant="caption" color="textMuted">
            {formatCount(item.entryCount, 'book')}
          </Text>
        )}
      </View>
    ) : (
      <EntryRow
        contents={contents}
        entry={item.entry}
        pileIndex={item.pileIndex}
        onSelect={onSelectEntry}
      />
    );
  }

  const emptyState =
    sectionTitles.length === 0 ? (
      <EmptyState icon={BookOpen} title={emptyMessage} />
    ) : (
      <EmptyState
        icon={Search}
        title="No book matches"
        message={
          unfilteredEntries.length > 0
            ? 'Clear a filter to see more.'
            : 'Try a word from its title, its author or its note.'
        }
      />
    );

  return (
    <View style={styles.container}>
      <View style={styles.toolbar}>
        <View style={styles.container}>
          <SearchField
            label="Search titles, authors and notes"
            placeholder="Title, author or note"
            autoFocus={isSearchAutoFocused}
            value={selection.query}
            onChangeText={(query) => changeSelection({ query })}
          />
        </View>
        <IconButton
          label="Sort and filter"
          icon={SlidersHorizontal}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {sectionTitles.length > 1 && (
        <SectionBar
          titles={sectionTitles}
          selectedTitle={sectionTitle}
          onSelect={(title) => changeSelection({ sectionTitle: title })}
        />
      )}
      <FlatList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        windowSize={LIST_WINDOW_SIZE}
        onViewableItemsChanged={trackVisibleItems}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <ActiveOptions
            options={selection.options}
            onChange={(options) => changeSelection({ options })}
          />
        }
        ListEmptyComponent={isLoading ? null : emptyState}
        ListFooterComponent={isLoading ? <LoadingState /> : null}
      />
      <View style={styles.accessory}>{accessory}</View>
      <View style={styles.toastArea}>
        <ToastOutlet />
      </View>
      {isSheetOpen && (
        <ListOptionsSheet
          entries={unfilteredEntries}
          options={selection.options}
          onChange={(options) => changeSelection({ options })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
