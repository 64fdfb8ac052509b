import type { ChangeInput } from '@book-lovers/core/wheel/wheel-change';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { useState, type ComponentType, type ReactNode } from 'react';
import type { LayoutRectangle } from 'react-native';
import { ProgressSheet } from '../../../components/progress-sheet';
import { ReadTogetherHint } from '../../../components/read-together-hint';
import { useWheelEntry } from '../../../state/wheel/use-wheel';
import { Button } from '../../../ui/controls/button';
import { Notice } from '../../../ui/layout/notice';
import { SwapSheet } from '../five/swap-sheet';
import { BookReaders } from './book-readers';
import { DatesSheet } from './dates-sheet';
import { DetailsSheet } from './details-sheet';
import { EntryRecord } from './entry-record';
import { EntryStatus } from './entry-status';
import { FinishSheet } from './finish-sheet';
import { FlipCard } from './flip-card';
import { HistorySheet } from './history-sheet';
import { MoreSheet } from './more-sheet';
import { NoteSheet } from './note-sheet';
import { OtherBookSheet } from './other-book-sheet';
import { ReviewSheet } from './review-sheet';
import type { EntrySheetName, EntrySheetProps } from './sheet-props';
import { TagsSheet } from './tags-sheet';
import { useEntryActions } from './use-entry-actions';

const SHEETS: Record<EntrySheetName, ComponentType<EntrySheetProps>> = {
  more: MoreSheet,
  note: NoteSheet,
  review: ReviewSheet,
  tags: TagsSheet,
  progress: ProgressSheet,
  dates: DatesSheet,
  history: HistorySheet,
  details: DetailsSheet,
  otherBook: OtherBookSheet,
  swap: SwapSheet,
};

interface CardProps {
  /** The tapped cover, in window coordinates. */
  originRect?: LayoutRectangle;
  /** Given for a pile book whose turn is far off. */
  onHelpWithPile?: () => void;
  onClose: () => void;
}

function LoadedEntryCard({
  entry,
  originRect,
  onHelpWithPile,
  onClose,
}: CardProps & { entry: WheelEntry }): ReactNode {
  const [sheetName, setSheetName] = useState<EntrySheetName | null>(null);
  const [finish, setFinish] = useState<{
    undoInput: ChangeInput | null;
  } | null>(null);
  const { actions, errorMessage } = useEntryActions(entry, {
    onClose,
    onOpenSheet: setSheetName,
    onFinish: (undoInput) => setFinish({ undoInput }),
  });
  if (finish) {
    return (
      <FinishSheet
        entry={entry}
        undoInput={finish.undoInput}
        onClose={onClose}
      />
    );
  }
  const [mainAction, ...otherActions] = actions;
  const bookId = entry.book.id;
  const OpenSheet = sheetName && SHEETS[sheetName];

  return (
    <>
      <FlipCard
        book={entry.book}
        originRect={originRect}
        isCovered={sheetName !== null}
        actions={otherActions}
        onShowMore={() => setSheetName('more')}
        onClose={onClose}
      >
        <EntryStatus entry={entry} />
        {onHelpWithPile && (
          <Button
            label="Help with a long pile"
            variant="plain"
            isCompact
            onPress={onHelpWithPile}
          />
        )}
        <EntryRecord
          entry={entry}
          onEditProgress={() => setSheetName('progress')}
        />
        <BookReaders bookId={bookId} onNavigate={onClose} />
        {entry.state === 'pile' && bookId !== null && (
          <ReadTogetherHint bookId={bookId} onNavigate={onClose} />
        )}
        <Button {...mainAction} />
        {errorMessage !== null && (
          <Notice tone="error" message={errorMessage} />
        )}
      </FlipCard>
      {OpenSheet && (
        <OpenSheet
          entry={entry}
          onOpenSheet={setSheetName}
          onClose={() => setSheetName(null)}
          onCloseCard={onClose}
        />
      )}
    </>
  );
}

/** The back of one of the member's own books. Open while mounted. */
export function EntryCard({
  entryId,
  ...cardProps
}: CardProps & { entryId: string }): ReactNode {
  const currentEntry = useWheelEntry(entryId);
  // If another device removes the entry, a note being typed must stay on screen.
  const [initialEntry] = useState(currentEntry);
  const entry = currentEntry ?? initialEntry;
  return entry && <LoadedEntryCard entry={entry} {...cardProps} />;
}
