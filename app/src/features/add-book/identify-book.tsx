import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { BookFinder } from './book-finder';
import type { AddFlowProps } from './use-add-form';

interface IdentifyBookProps extends AddFlowProps {
  isbn13: string;
  /** The ISBN has a book, but the member says that it is the wrong one. */
  isRejected?: boolean;
  onIdentifyIsbn: (isbn13: string) => void;
  onCancel: () => void;
}

/** Asks the member which book an ISBN belongs to. */
export function IdentifyBook({
  isbn13,
  isRejected,
  onCancel,
  ...finderProps
}: IdentifyBookProps): ReactNode {
  const reason = isRejected
    ? 'Sorry about that.'
    : `We don't know ISBN ${isbn13} yet.`;
  return (
    <BookFinder
      key={isbn13}
      {...finderProps}
      // A rejected ISBN would resolve to the wrong book again.
      unknownIsbn={isRejected ? null : isbn13}
      notice={
        <Notice
          icon={ScanBarcode}
          message={`${reason} Which book is it?`}
          action={
            <Button
              label="Cancel"
              variant="plain"
              isCompact
              onPress={onCancel}
            />
          }
        />
      }
    />
  );
}
