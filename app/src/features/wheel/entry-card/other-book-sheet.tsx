import type { Book } from '@book-lovers/core/books/book';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BookRow } from '../../../components/book-row';
import { useInlineSubmit } from '../../../components/inline-refusal';
import { OfflineNotice } from '../../../components/offline-notice';
import { Button } from '../../../ui/controls/button';
import { Text } from '../../../ui/controls/text';
import { shortenTitle } from '../../../ui/cover/cover-design';
import { SearchField } from '../../../ui/forms/search-field';
import { Sheet } from '../../../ui/overlays/sheet';
import { useBookSearch } from '../../books/add-book/use-book-search';
import { RefusalWithCombine } from './combine-offer';
import type { EntrySheetProps } from './sheet-props';

const MAX_RESULT_COUNT = 8;

function isSameBook(book: Book, other: Book): boolean {
  return (
    (book.id !== null && book.id === other.id) ||
    (book.workKey !== null && book.workKey === other.workKey)
  );
}

function ChosenBookSheet({
  entry,
  book,
  onClose,
  onCloseCard,
}: EntrySheetProps & { book: Book }): ReactNode {
  const { submitChange, refusal } = useInlineSubmit();

  function chooseBook(): void {
    void submitChange(
      { type: 'chooseBook', entryId: entry.id, book },
      {
        confirmation: `It is ${shortenTitle(book.title)} now`,
        onSaved: onCloseCard,
      },
    );
  }

  return (
    <Sheet title="Is this the one?" onClose={onClose}>
      {refusal ? (
        <RefusalWithCombine
          entry={entry}
          refusal={refusal}
          onCombined={onCloseCard}
        />
      ) : (
        <>
          <BookRow book={book} />
          <Text color="textMuted">
            It takes the place of {entry.book.title}. Your dates, stars, note,
            review and tags stay.
          </Text>
          <Button label="Use this book" onPress={chooseBook} />
        </>
      )}
    </Sheet>
  );
}

/** Moves the entry to another shared book, or to one of its own. */
export function OtherBookSheet(props: EntrySheetProps): ReactNode {
  const { entry, onClose, onCloseCard } = props;
  const { submitChange, refusal } = useInlineSubmit();
  const [text, setText] = useState(shortenTitle(entry.book.title));
  const [chosenBook, setChosenBook] = useState<Book | null>(null);
  const search = useBookSearch(text);
  const books = search.books
    .filter((book) => !isSameBook(book, entry.book))
    .slice(0, MAX_RESULT_COUNT);
  const emptyMessage = search.hasFailed
    ? "The search didn't work. Try again in a moment."
    : 'No other book matches. Try other words, or keep yours separate.';

  function separateBook(): void {
    void submitChange(
      { type: 'separateBook', entryId: entry.id },
      { confirmation: 'It is a book of its own now', onSaved: onCloseCard },
    );
  }

  if (chosenBook) {
    return (
      <ChosenBookSheet
        {...props}
        book={chosenBook}
        onClose={() => setChosenBook(null)}
      />
    );
  }
  return (
    <Sheet
      title="Not this book"
      onClose={onClose}
      footer={
        <>
          {refusal && (
            <RefusalWithCombine
              entry={entry}
              refusal={refusal}
              onCombined={onCloseCard}
            />
          )}
          <Button
            label="Keep mine separate"
            variant="secondary"
            onPress={separateBook}
          />
        </>
      }
    >
      <Text color="textMuted">
        Wrong cover, readers or room? Find the book you mean, or keep yours as a
        book of its own.
      </Text>
      <SearchField
        label="Title, author or ISBN"
        value={text}
        onChangeText={setText}
      />
      <OfflineNotice detail="Only the built-in catalogue can be searched." />
      <View>
        {books.map((book) => (
          <BookRow
            key={book.id ?? book.workKey}
            book={book}
            onPress={() => setChosenBook(book)}
          />
        ))}
      </View>
      {books.length === 0 && text.trim() !== '' && (
        <Text variant="caption" color="textMuted" align="center">
          {search.isSearching ? 'Searching…' : emptyMessage}
        </Text>
      )}
    </Sheet>
  );
}
