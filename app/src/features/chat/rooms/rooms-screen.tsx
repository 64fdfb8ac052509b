import { useNavigation } from '@react-navigation/native';
import Armchair from 'lucide-react-native/icons/armchair';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/controls/button';
import { Cover } from '../../../ui/cover/cover';
import { EmptyState } from '../../../ui/layout/empty-state';
import { Screen } from '../../../ui/layout/screen';
import { SearchField } from '../../../ui/forms/search-field';
import { SCREEN_MARGIN, SPACING } from '../../../ui/theme';
import { useDebouncedValue } from '../../../ui/forms/use-debounced-value';
import { ChannelRow } from '../timeline/channel-row';
import { OfflineNotice } from '../../../components/offline-notice';
import { PagedList } from '../../../components/paged-list';
import { useWheel } from '../../../state/wheel/use-wheel';
import { useRooms } from './use-rooms';

const SEARCH_DELAY_MS = 200;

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
        message="Try the title or the author of a book that you've read or are reading."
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

export function RoomsScreen(): ReactNode {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const rooms = useRooms(searchQuery);
  const { reading, shelf } = useWheel();
  const isSearchShown = reading.length + shelf.length > 0 || searchText !== '';

  return (
    <Screen title="Rooms">
      <View style={styles.controls}>
        {isSearchShown && (
          <SearchField
            label="Search your rooms"
            value={searchText}
            onChangeText={setSearchText}
          />
        )}
        {rooms.data && <OfflineNotice detail="This list may be out of date." />}
      </View>
      <PagedList
        key={searchQuery}
        query={rooms}
        getKey={(room) => room.book.id}
        renderItem={({ book, lastMessage, unreadCount }) => (
          <ChannelRow
            leading={<Cover book={book} width={44} />}
            title={book.title}
            lastMessage={lastMessage}
            placeholder={book.authors.join(', ')}
            isAuthorShown
            unreadCount={unreadCount}
            onPress={() => navigation.navigate('Room', { bookId: book.id })}
          />
        )}
        emptyState={<NoRooms isSearching={searchQuery !== ''} />}
      />
    </Screen>
  );
}
