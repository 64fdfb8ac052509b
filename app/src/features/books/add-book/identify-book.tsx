import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { useSubmitChange } from '../../../state/wheel/use-submit-change';
import { Button } from '../../../ui/controls/button';
import { MenuRow } from '../../../ui/controls/list-row';
import { Notice } from '../../../ui/layout/notice';
import { useAndroidBack } from '../../../ui/overlays/use-android-back';
import { BookFinder } from './book-finder';
import type { IsbnQuestion } from './isbn-match-sheet';
import type { AddFlowProps } from './use-add-form';

const REASONS: Record<IsbnQuestion['reason'], string> = {
  unknown: 'That ISBN is new to us.',
  failed: "We couldn't look that ISBN up just now.",
  rejected: 'Sorry about that.',
};

interface IdentifyBookProps extends AddFlowProps {
  question: IsbnQuestion;
  onAskIsbn: (question: IsbnQuestion) => void;
  /** Given after a failed look-up. */
  onRetry?: () => void;
  onClose: () => void;
}

/** Asks the member which book an ISBN belongs to. */
export function IdentifyBook({
  question: { isbn13, reason },
  onRetry,
  onClose,
  ...finderProps
}: IdentifyBookProps): ReactNode {
  const submitChange = useSubmitChange();
  useAndroidBack(onClose);

  function saveIsbn({ id, book }: WheelEntry): void {
    onClose();
    void submitChange(
      { type: 'editBook', entryId: id, book: { ...book, isbn13 } },
      { confirmation: 'ISBN saved' },
    );
  }

  const notice = (
    <Notice
      icon={ScanBarcode}
      message={`${REASONS[reason]} Which book is it?`}
      action={
        <Button label="Cancel" variant="plain" isCompact onPress={onClose} />
      }
    />
  );
  return (
    <BookFinder
      key={`${reason} ${isbn13}`}
      {...finderProps}
      unknownIsbn={isbn13}
      notice={notice}
      shortcuts={
        onRetry && (
          <MenuRow
            label="Try the ISBN again"
            icon={RotateCw}
            trailing={null}
            onPress={onRetry}
          />
        )
      }
      renderOwnedAction={(entry) =>
        isbn13 !== null && (
          <Button
            label="Save the ISBN for this book"
            variant="secondary"
            onPress={() => saveIsbn(entry)}
          />
        )
      }
    />
  );
}
