import type { Book } from '@book-lovers/core/books/book';
import {
  ISBN_ERROR_MESSAGES,
  isMistypedIsbn,
  parseBookQuery,
  type IsbnMatch,
} from '@book-lovers/core/books/book-query';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { MenuRow } from '../../../ui/controls/list-row';
import { Notice } from '../../../ui/layout/notice';
import { SearchField } from '../../../ui/forms/search-field';
import { SCREEN_MARGIN, SPACING } from '../../../ui/theme';
import { OfflineNotice } from '../../../components/offline-notice';
import {
  hasBookPage,
  useOpenBookPage,
} from '../../../components/use-open-book-page';
import { AddBookSheet, type AddBookSheetProps } from './add-book-sheet';
import { BookList } from './book-list';
import { IsbnMatchSheet, type IsbnQuestion } from './isbn-match-sheet';
import { ManualBookSheet } from './manual-book-sheet';
import { SearchFooter } from './search-footer';
import { Suggestions } from './suggestions';
import type { AddFlowProps } from './use-add-form';
import { useBookSearch } from './use-book-search';

const styles = StyleSheet.create({
  header: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
});

interface BookFinderProps extends AddFlowProps {
  /** Shown above the search field. */
  notice?: ReactNode;
  /** Menu rows, shown while the search field is empty. */
  shortcuts?: ReactNode;
  showsSuggestions?: boolean;
  /** An unknown ISBN, which the entry of the chosen book is given. */
  unknownIsbn?: string | null;
  /** Called when the member offers to name the book of a typed ISBN. */
  onAskIsbn: (question: IsbnQuestion) => void;
  renderOwnedAction?: AddBookSheetProps['renderOwnedAction'];
}

/** Search and manual entry, up to the sheet that adds the chosen book. */
export function BookFinder({
  notice,
  shortcuts,
  showsSuggestions,
  unknownIsbn = null,
  onAskIsbn,
  renderOwnedAction,
  ...flowProps
}: BookFinderProps): ReactNode {
  const [text, setText] = useState('');
  const [selectedBook, setSelectedBook] = useState<Book | IsbnMatch | null>(
    null,
  );
  const [isEnteringManually, setIsEnteringManually] = useState(false);
  const openBookPage = useOpenBookPage();
  const search = useBookSearch(text);
  const query = parseBookQuery(text);
  const typedIsbn = query.kind === 'isbn' ? query.value : null;
  const unmatchedIsbn = search.books.length === 0 ? typedIsbn : null;
  const isMistyped = isMistypedIsbn(text);

  function selectBook(book: Book): void {
    Keyboard.dismiss();
    setSelectedBook(
      search.isbnMatch ?? { ...book, isbn13: unknownIsbn ?? book.isbn13 },
    );
  }

  function renderSheet(book: Book | IsbnMatch): ReactNode {
    const onClose = (): void => setSelectedBook(null);
    const showBookPage = (): void => {
      onClose();
      openBookPage(book);
    };
    const sheetProps = {
      ...flowProps,
      onOpenBookPage: hasBookPage(book) ? showBookPage : undefined,
      renderOwnedAction,
      onClose,
    };
    return 'isIsbnVerified' in book ? (
      <IsbnMatchSheet {...sheetProps} book={book} onAskIsbn={onAskIsbn} />
    ) : (
      <AddBookSheet {...sheetProps} book={book} />
    );
  }

  function renderList(): ReactNode {
    const openManualEntry = (): void => setIsEnteringManually(true);
    if (query.value !== '') {
      const reason = search.hasFailed ? 'failed' : 'unknown';
      const footer = (
        <SearchFooter
          search={search}
          onEnterManually={openManualEntry}
          onIdentifyIsbn={
            unmatchedIsbn
              ? () => onAskIsbn({ isbn13: unmatchedIsbn, reason })
              : undefined
          }
        />
      );
      return (
        <BookList
          scrollResetKey={query.value}
          books={search.books}
          footer={footer}
          onSelect={selectBook}
        />
      );
    }
    const menu = (
      <>
        {shortcuts}
        <MenuRow
          label="Enter it by hand"
          icon={PenLine}
          onPress={openManualEntry}
        />
      </>
    );
    return showsSuggestions ? (
      <Suggestions header={menu} onSelect={selectBook} />
    ) : (
      <View style={styles.header}>{menu}</View>
    );
  }

  return (
    <>
      <View style={styles.header}>
        {notice}
        <SearchField
          autoFocus
          label="Title, author or ISBN"
          value={text}
          onChangeText={setText}
          onSubmitEditing={
            search.canSearchExternally ? search.searchExternally : undefined
          }
        />
        <OfflineNotice detail="Only the built-in catalogue can be searched." />
        {isMistyped && (
          <Notice
            tone="error"
            message={ISBN_ERROR_MESSAGES['wrong-check-digit']}
          />
        )}
      </View>
      {!isMistyped && renderList()}
      {selectedBook && renderSheet(selectedBook)}
      {isEnteringManually && (
        <ManualBookSheet
          {...flowProps}
          initialTitle={query.kind === 'text' ? query.value : ''}
          isbn13={unmatchedIsbn ?? unknownIsbn}
          onClose={() => setIsEnteringManually(false)}
        />
      )}
    </>
  );
}
