import type { StoredBook } from '@book-lovers/core/books/book';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/controls/button';
import { Text } from '../../../ui/controls/text';
import { Cover } from '../../../ui/cover/cover';
import { selectByHash } from '../../../ui/select-by-hash';
import { SPACING } from '../../../ui/theme';
import { AvatarLink } from '../timeline/avatar-link';
import { MEMBER_SECTIONS, useRoomMembers } from './room-members';

const MAX_AVATAR_COUNT = 4;

/** Each suits any kind of book, and can be answered before its end. */
const OPENING_QUESTIONS = [
  'What made you pick it up?',
  'Which line would you read aloud to a friend?',
  'Where were you when you started it?',
  'Who would you give this book to, and why?',
  'How many pages did it take to win you over?',
  'What did you expect before the first page?',
] as const;

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  sections: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xl,
    rowGap: SPACING.sm,
  },
  avatars: { flexDirection: 'row', justifyContent: 'center' },
});

function BookHolders({ bookId }: { bookId: string }): ReactNode {
  const { members } = useRoomMembers(bookId);
  return (
    <View style={styles.sections}>
      {MEMBER_SECTIONS.map(({ state, title }) => {
        const holders = members.filter((member) => member.state === state);
        return (
          holders.length > 0 && (
            <View key={state}>
              <View style={styles.avatars}>
                {holders.slice(0, MAX_AVATAR_COUNT).map((member) => (
                  <AvatarLink key={member.id} member={member} />
                ))}
              </View>
              <Text variant="caption" color="textMuted" align="center">
                {title}
              </Text>
            </View>
          )
        );
      })}
    </View>
  );
}

interface EmptyRoomProps {
  book: StoredBook;
  /** Receives the opening question. Omitted when the member cannot post. */
  onAsk?: (question: string) => void;
}

export function EmptyRoom({ book, onAsk }: EmptyRoomProps): ReactNode {
  const question = selectByHash(OPENING_QUESTIONS, book.title);
  return (
    <View style={styles.container}>
      <Cover book={book} width={104} />
      <Text variant="overline" color="textMuted" align="center">
        Nobody has spoken yet
      </Text>
      {onAsk && (
        <>
          <Text variant="heading" align="center">
            {question}
          </Text>
          <Button
            label="Ask the room"
            variant="secondary"
            onPress={() => onAsk(question)}
          />
        </>
      )}
      <BookHolders bookId={book.id} />
    </View>
  );
}
