import type { Book } from '@book-lovers/core/books/book';
import { useMutation } from '@tanstack/react-query';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/controls/button';
import { Notice } from '../../../ui/layout/notice';
import { useAndroidBack } from '../../../ui/overlays/use-android-back';
import { useTRPC } from '../../../state/connection/trpc';
import { BookFinder } from './book-finder';
import type { AddFlowProps } from './use-add-form';

interface IdentifyBookProps extends AddFlowProps {
  isbn13: string;
  /** The ISBN has a book, but the member says that it is the wrong one. */
  isRejected?: boolean;
  onIdentifyIsbn: (isbn13: string) => void;
  onClose: () => void;
}

/** Asks the member which book an ISBN belongs to. */
export function IdentifyBook({
  isbn13,
  isRejected,
  onClose,
  ...finderProps
}: IdentifyBookProps): ReactNode {
  const { mutate: learnIsbn } = useMutation(
    useTRPC().catalogue.learnIsbn.mutationOptions(),
  );
  // A rejected ISBN would resolve to the wrong book again.
  const unknownIsbn = isRejected ? null : isbn13;
  useAndroidBack(onClose);

  // An owned book is not added again, so no wheel change carries its ISBN.
  function confirmOwnedBook(book: Book): void {
    if (unknownIsbn !== null) {
      learnIsbn({ ...book, isbn13: unknownIsbn });
    }
    onClose();
  }

  const reason = isRejected ? 'Sorry about that.' : 'That ISBN is new to us.';
  return (
    <BookFinder
      key={isbn13}
      {...finderProps}
      unknownIsbn={unknownIsbn}
      onConfirmOwned={confirmOwnedBook}
      notice={
        <Notice
          icon={ScanBarcode}
          message={`${reason} Which book is it?`}
          action={
            <Button
              label="Cancel"
              variant="plain"
              isCompact
              onPress={onClose}
            />
          }
        />
      }
    />
  );
}
