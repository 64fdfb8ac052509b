import { formatCount } from '@book-lovers/core/text/format-count';
import BookOpen from 'lucide-react-native/icons/book-open';
import Search from 'lucide-react-native/icons/search';
import {
  useDeferredValue,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../../ui/layout/empty-state';
import { SearchField } from '../../../../ui/forms/search-field';
import { SectionHeading } from '../../../../ui/layout/section-heading';
import { Text } from '../../../../ui/controls/text';
import {
  LIST_WINDOW_SIZE,
  SCREEN_MARGIN,
  SPACING,
  type ColorName,
} from '../../../../ui/theme';
import { ToastOutlet } from '../../../../ui/overlays/toast';
import { countEntries, type WheelContents } from '../wheel-contents';
import type { SelectEntry } from '../wheel-types';
import { EntryRow } from './entry-row';
import { buildListItems, type ListItem, type SectionTitle } from './list-items';

const HEADING_COLORS: Record<SectionTitle, ColorName> = {
  Reading: 'text',
  Five: 'text',
  Pile: 'pile',
  Shelf: 'shelf',
};
const ACCESSORY_CLEARANCE = 84;

const styles = StyleSheet.create({
  container: { flex: 1 },
  search: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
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
}

/** The wheel's books as a searchable list. Each row opens the back of its book. */
export function WheelList({
  contents,
  emptyMessage,
  isSearchAutoFocused,
  accessory,
  onSelectEntry,
}: WheelListProps): ReactNode {
  const listRef = useRef<FlatList<ListItem>>(null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const items = useMemo(
    () => buildListItems(contents, deferredQuery),
    [contents, deferredQuery],
  );

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderItem({ item }: { item: ListItem }): ReactElement {
    return item.type === 'heading' ? (
      <View style={styles.heading}>
        <SectionHeading title={item.title} color={HEADING_COLORS[item.title]} />
        <Text variant="caption" color="textMuted">
          {formatCount(item.entryCount, 'book')}
        </Text>
      </View>
    ) : (
      <EntryRow
        contents={contents}
        entry={item.entry}
        pileIndex={item.sectionIndex}
        onSelect={onSelectEntry}
      />
    );
  }

  return (
    <View style={styles.container}>
      <View style={styles.search}>
        <SearchField
          label="Search titles, authors and notes"
          placeholder="Title, author or note"
          autoFocus={isSearchAutoFocused}
          value={query}
          onChangeText={changeQuery}
        />
      </View>
      <FlatList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        windowSize={LIST_WINDOW_SIZE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          countEntries(contents) === 0 ? (
            <EmptyState icon={BookOpen} title={emptyMessage} />
          ) : (
            <EmptyState
              icon={Search}
              title="No book matches"
              message="Try a word from its title, its author or its note."
            />
          )
        }
      />
      <View style={styles.accessory}>{accessory}</View>
      <View style={styles.toastArea}>
        <ToastOutlet />
      </View>
    </View>
  );
}
