import { formatCount } from '@book-lovers/core/text/format-count';
import { useNavigation } from '@react-navigation/native';
import Armchair from 'lucide-react-native/icons/armchair';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineNotice } from '../../../components/offline-notice';
import { PagedList } from '../../../components/paged-list';
import { Button } from '../../../ui/controls/button';
import { Icon } from '../../../ui/controls/icon';
import { IconButton } from '../../../ui/controls/icon-button';
import { MenuRow } from '../../../ui/controls/list-row';
import { SearchField } from '../../../ui/forms/search-field';
import { useDebouncedValue } from '../../../ui/forms/use-debounced-value';
import { EmptyState } from '../../../ui/layout/empty-state';
import { Screen } from '../../../ui/layout/screen';
import { SectionHeading } from '../../../ui/layout/section-heading';
import { SCREEN_MARGIN, SPACING } from '../../../ui/theme';
import { useStoredBookMatches } from '../timeline/book-picker-sheet';
import { useUnsentChannels } from '../timeline/channel-row';
import { useAllEntries } from '../timeline/use-channel-details';
import { GroupRows, RoomRow, UnsentRoomRow } from './room-rows';
import { useRooms, type RoomListItem, type RoomSummary } from './use-rooms';

const SEARCH_DELAY_MS = 200;
const MAX_MATCH_COUNT = 40;

const SECTION_TITLES: Record<RoomSummary['section'], string> = {
  reading: 'Reading now',
  unread: 'Unread',
  inhabited: 'With other readers',
  quiet: 'Quiet rooms',
};

const styles = StyleSheet.create({
  controls: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.xs,
  },
});

function NoRooms({ isSearching }: { isSearching: boolean }): ReactNode {
  const navigation = useNavigation();
  if (isSearching) {
    return (
      <EmptyState
        icon={Search}
        title="No room matches"
        message="Try the title or the author of a book on your wheel."
      />
    );
  }
  return (
    <EmptyState
      icon={Armchair}
      title="Every book has a room"
      message="Add a book that you've read or are reading, and talk about it with its other readers."
    >
      <Button
        label="Add a book"
        onPress={() => navigation.navigate('AddBook', { target: 'reading' })}
      />
    </EmptyState>
  );
}

function getItemKey(item: RoomListItem): string {
  return item.kind === 'room' ? item.room.book.id : item.kind;
}

export function RoomsScreen(): ReactNode {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const isSearching = searchQuery !== '';
  const [isUnfolded, setIsUnfolded] = useState(false);
  const entries = useAllEntries();
  const matches = useStoredBookMatches(entries, searchQuery);
  const bookIds = isSearching
    ? matches.slice(0, MAX_MATCH_COUNT).map(({ id }) => id)
    : undefined;
  const { groups, rooms } = useRooms({
    bookIds,
    areQuietRoomsFolded: !isSearching && !isUnfolded,
  });
  const shownGroups = groups.filter(
    ({ book }) => bookIds?.includes(book.id) ?? true,
  );

  const items = rooms.data?.pages.flatMap((page) => page.items) ?? [];
  const listedIds = [...groups.map(({ id }) => id), ...items.map(getItemKey)];
  const unsentRows = useUnsentChannels()
    .filter(
      ({ kind, id }) => kind !== 'conversation' && !listedIds.includes(id),
    )
    .map((channel) => <UnsentRoomRow key={channel.id} channel={channel} />);

  function renderItem(item: RoomListItem): ReactElement {
    if (item.kind === 'fold') {
      return (
        <MenuRow
          label={`Show ${formatCount(item.roomCount, 'quiet room')}`}
          description="Muted, or nobody else is there yet"
          trailing={<Icon glyph={ChevronDown} color="textMuted" />}
          onPress={() => setIsUnfolded(true)}
        />
      );
    }
    return (
      <>
        {item.isFirstInSection && !isSearching && (
          <SectionHeading title={SECTION_TITLES[item.room.section]} />
        )}
        <RoomRow room={item.room} />
      </>
    );
  }

  return (
    <Screen
      title="Rooms"
      actions={
        entries.length > 0 && (
          <IconButton
            label="Start a reading group"
            icon={Plus}
            onPress={() => navigation.navigate('NewGroup')}
          />
        )
      }
    >
      <View style={styles.controls}>
        {(entries.length > 0 || searchText !== '') && (
          <SearchField
            label="Search your rooms"
            value={searchText}
            onChangeText={setSearchText}
          />
        )}
        {rooms.data ? (
          <OfflineNotice detail="This list may be out of date." />
        ) : (
          unsentRows
        )}
      </View>
      <PagedList
        key={searchQuery}
        query={rooms}
        header={
          <View>
            {!isSearching && unsentRows}
            {isSearching && matches.length > MAX_MATCH_COUNT && (
              <SectionHeading
                title={`The closest ${MAX_MATCH_COUNT} of ${formatCount(matches.length, 'room')}`}
              />
            )}
            {shownGroups.length > 0 && !isSearching && (
              <SectionHeading title="Reading groups" />
            )}
            <GroupRows groups={shownGroups} />
          </View>
        }
        getKey={getItemKey}
        renderItem={renderItem}
        emptyState={
          shownGroups.length === 0 && <NoRooms isSearching={isSearching} />
        }
      />
    </Screen>
  );
}
