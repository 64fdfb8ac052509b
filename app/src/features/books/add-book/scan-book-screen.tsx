import type { Book } from '@book-lovers/core/books/book';
import { useMutation } from '@tanstack/react-query';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { findFirstByIsbn } from '../../../data/catalogue/catalogue';
import type { ScreenProps } from '../../../shell/routes';
import { Button } from '../../../ui/controls/button';
import { Screen } from '../../../ui/layout/screen';
import { SwitchRow } from '../../../ui/controls/switch-row';
import { useCatalogues } from '../../../state/catalogue/catalogue-provider';
import { AddBookSheet } from './add-book-sheet';
import { AddedBooks } from './added-books';
import { createEntryOptions, type EntryOptions } from './entry-options';
import { IdentifyBook } from './identify-book';
import { IsbnInput } from './isbn-input';
import { useReturnToWheel } from './use-return-to-wheel';

export function ScanBookScreen({
  navigation,
}: ScreenProps<'ScanBook'>): ReactNode {
  const { bundled, server } = useCatalogues();
  const returnToWheel = useReturnToWheel();
  const [isContinuous, setIsContinuous] = useState(false);
  const [isRejected, setIsRejected] = useState(false);
  const [lastOptions, setLastOptions] = useState(createEntryOptions('pile'));
  const [addedBooks, setAddedBooks] = useState<Book[]>([]);
  const lookup = useMutation({
    mutationFn: (isbn13: string) => findFirstByIsbn([bundled, server], isbn13),
  });

  function lookUpIsbn(isbn13: string): void {
    Keyboard.dismiss();
    setIsRejected(false);
    lookup.mutate(isbn13);
  }

  function handleAdded(book: Book, options: EntryOptions): void {
    lookup.reset();
    if (isContinuous) {
      setLastOptions({ ...options, finishedOn: null });
      setAddedBooks([book, ...addedBooks]);
    } else {
      returnToWheel(book, options);
    }
  }

  const flowProps = { initialOptions: lastOptions, onAdded: handleAdded };

  if (lookup.isSuccess && (lookup.data === null || isRejected)) {
    return (
      <Screen title="Scan a book">
        <IdentifyBook
          {...flowProps}
          isbn13={lookup.variables}
          isRejected={isRejected}
          onIdentifyIsbn={lookUpIsbn}
          onClose={lookup.reset}
        />
      </Screen>
    );
  }

  // Also in the sheet, which can open before the member has seen this screen.
  const continuousSwitch = (
    <SwitchRow
      label="Keep scanning"
      description="For a whole bookcase."
      icon={LibraryBig}
      value={isContinuous}
      onValueChange={setIsContinuous}
    />
  );
  const doneButton = addedBooks.length > 0 && (
    <Button
      label="Done"
      onPress={() => navigation.popTo('Tabs', { screen: 'MyWheel' })}
    />
  );
  return (
    <Screen title="Scan a book" isScrollable footer={doneButton}>
      <IsbnInput
        isLookingUp={lookup.isPending}
        isPaused={!lookup.isIdle}
        formKey={addedBooks.length}
        onSubmit={lookUpIsbn}
      />
      {continuousSwitch}
      {addedBooks.length > 0 && <AddedBooks books={addedBooks} />}
      {lookup.data && (
        <AddBookSheet
          {...flowProps}
          book={lookup.data}
          onClose={lookup.reset}
          onReject={() => setIsRejected(true)}
        >
          {continuousSwitch}
        </AddBookSheet>
      )}
    </Screen>
  );
}
