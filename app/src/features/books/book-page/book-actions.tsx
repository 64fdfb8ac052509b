import type { StoredBook } from '@book-lovers/core/books/book';
import { ENTRY_POLICY } from '@book-lovers/core/wheel/entry-policy';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookGroups } from '../../../components/book-groups';
import { Stars } from '../../../components/stars';
import { STATE_COLORS, STATE_LABELS } from '../../../components/wheel-labels';
import { useFindEntry } from '../../../state/wheel/use-wheel';
import { Button } from '../../../ui/controls/button';
import { MenuRow } from '../../../ui/controls/list-row';
import { Text } from '../../../ui/controls/text';
import { SPACING } from '../../../ui/theme';
import { AddBookSheet } from '../add-book/add-book-sheet';

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});

/** Why the member may not post in the book's room, or null if they may. */
export function getRoomRefusal(entry: WheelEntry | undefined): string | null {
  if (!entry) {
    return 'The room is for members who have this book on their wheel.';
  }
  return ENTRY_POLICY[entry.state].canPostInRoom
    ? null
    : "You can post in the room once you've started the book.";
}

/** With a `refusal`, the row explains it and cannot be pressed. */
export function RestrictedMenuRow({
  refusal,
  ...props
}: ComponentProps<typeof MenuRow> & { refusal: string | null }): ReactNode {
  if (refusal === null) {
    return <MenuRow {...props} />;
  }
  return (
    <MenuRow
      role="group"
      icon={props.icon}
      label={props.label}
      description={refusal}
      color="textMuted"
      trailing={null}
    />
  );
}

export function EntryStatus({ entry }: { entry: WheelEntry }): ReactNode {
  return (
    <View style={styles.status}>
      <Text variant="overline" color={STATE_COLORS[entry.state]}>
        {STATE_LABELS[entry.state]}
      </Text>
      {entry.rating !== null && <Stars rating={entry.rating} />}
    </View>
  );
}

/** Add, or the member's own entry, then the book's room and groups. */
export function BookActions({ book }: { book: StoredBook }): ReactNode {
  const navigation = useNavigation();
  const entry = useFindEntry()(book);
  const [isAdding, setIsAdding] = useState(false);
  const roomRefusal = getRoomRefusal(entry);

  return (
    <>
      {entry ? (
        <EntryStatus entry={entry} />
      ) : (
        <Button
          label="Add to my wheel"
          icon={Plus}
          onPress={() => setIsAdding(true)}
        />
      )}
      <View>
        <RestrictedMenuRow
          icon={DoorOpen}
          label="Open room"
          description={roomRefusal ?? 'Talk with everyone who has read it'}
          refusal={entry ? null : roomRefusal}
          onPress={() => navigation.navigate('Room', { bookId: book.id })}
        />
        <BookGroups bookId={book.id} />
      </View>
      {isAdding && (
        <AddBookSheet
          book={book}
          initialOptions={{ state: 'pile', finishedOn: null, isPrivate: false }}
          onAdded={() => setIsAdding(false)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
