import type { Book } from '@book-lovers/core/books/book';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/controls/button';
import { Cover } from '../../../ui/cover/cover';
import { selectByHash } from '../../../ui/select-by-hash';
import { Text } from '../../../ui/controls/text';
import { SPACING } from '../../../ui/theme';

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
});

interface EmptyRoomProps {
  book: Book;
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
    </View>
  );
}
