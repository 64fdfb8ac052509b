import type { Book } from '@book-lovers/core/books/book';
import type { IsbnMatch } from '@book-lovers/core/books/book-query';
import { useMutation } from '@tanstack/react-query';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { awaitServerOr, lookUpIsbn } from '../../../data/catalogue/catalogue';
import type { ScreenProps } from '../../../shell/routes';
import { Button } from '../../../ui/controls/button';
import { Screen } from '../../../ui/layout/screen';
import { SwitchRow } from '../../../ui/controls/switch-row';
import { useCatalogues } from '../../../state/catalogue/catalogue-provider';
import { useWheel } from '../../../state/wheel/use-wheel';
import { AddedBooks } from './added-books';
import { createEntryOptions, type EntryOptions } from './entry-options';
import { IdentifyBook } from './identify-book';
import { IsbnInput } from './isbn-input';
import { IsbnMatchSheet, type IsbnQuestion } from './isbn-match-sheet';
import { useReturnToWheel } from './use-finish-adding';

export function ScanBookScreen({
  navigation,
}: ScreenProps<'ScanBook'>): ReactNode {
  const catalogues = useCatalogues();
  const { reading, pile, shelf, stopped } = useWheel();
  const returnToWheel = useReturnToWheel();
  const [isContinuous, setIsContinuous] = useState(false);
  const [question, setQuestion] = useState<IsbnQuestion | null>(null);
  const [lastOptions, setLastOptions] = useState(createEntryOptions('pile'));
  const [addedEntryIds, setAddedEntryIds] = useState<string[]>([]);
  const entries = [...reading, ...pile, ...shelf, ...stopped];
  // Read from the wheel, so that a book that the server refuses leaves the list.
  const booksByEntryId = new Map(entries.map(({ id, book }) => [id, book]));
  const addedBooks = addedEntryIds.flatMap(
    (id) => booksByEntryId.get(id) ?? [],
  );

  /** The member's own entry outranks other members' votes, and is known offline. */
  async function findBook(isbn13: string): Promise<IsbnMatch | null> {
    const ownEntry = entries.find(({ book }) => book.isbn13 === isbn13);
    const request = lookUpIsbn(catalogues, isbn13);
    if (!ownEntry) {
      return request;
    }
    const match = await awaitServerOr(request, null);
    return match?.isIsbnVerified
      ? match
      : { ...ownEntry.book, isIsbnVerified: false };
  }

  const lookup = useMutation({
    mutationFn: findBook,
    onSuccess: (book, isbn13) =>
      setQuestion(book ? null : { isbn13, reason: 'unknown' }),
    onError: (_error, isbn13) => setQuestion({ isbn13, reason: 'failed' }),
  });

  function submitIsbn(isbn13: string): void {
    Keyboard.dismiss();
    setQuestion(null);
    lookup.mutate(isbn13);
  }

  function resumeScanning(): void {
    setQuestion(null);
    lookup.reset();
  }

  function handleAdded(
    book: Book,
    options: EntryOptions,
    entryId: string,
  ): void {
    resumeScanning();
    if (isContinuous) {
      setLastOptions({ ...options, finishedOn: null });
      setAddedEntryIds([entryId, ...addedEntryIds]);
    } else {
      returnToWheel(book, options, entryId);
    }
  }

  const flowProps = {
    initialOptions: lastOptions,
    onAdded: handleAdded,
    onAskIsbn: setQuestion,
    onClose: resumeScanning,
  };

  if (question) {
    return (
      <Screen title="Scan a book">
        <IdentifyBook
          {...flowProps}
          question={question}
          onRetry={
            lookup.isError ? () => submitIsbn(lookup.variables) : undefined
          }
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
        formKey={addedEntryIds.length}
        onSubmit={submitIsbn}
      />
      {continuousSwitch}
      {addedBooks.length > 0 && <AddedBooks books={addedBooks} />}
      {lookup.data && (
        <IsbnMatchSheet {...flowProps} book={lookup.data}>
          {continuousSwitch}
        </IsbnMatchSheet>
      )}
    </Screen>
  );
}
