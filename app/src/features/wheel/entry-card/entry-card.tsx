import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { useState, type ReactNode } from 'react';
import type { LayoutRectangle } from 'react-native';
import { Button } from '../../../ui/controls/button';
import { Notice } from '../../../ui/layout/notice';
import { SwapSheet } from '../five/swap-sheet';
import { useActionRunner } from '../../../state/wheel/use-action-runner';
import { useWheel, useWheelEntry } from '../../../state/wheel/use-wheel';
import { ActionGrid } from './action-grid';
import { BookReaders } from './book-readers';
import { DatesSheet } from './dates-sheet';
import { listEntryActions } from './entry-actions';
import { EntryNote } from './entry-note';
import { EntryStatus } from './entry-status';
import { FlipCard } from './flip-card';
import { NoteSheet } from './note-sheet';
import { useEntryCommands, type EntrySheetName } from './use-entry-commands';

const SHEETS = { note: NoteSheet, dates: DatesSheet, swap: SwapSheet };

interface CardProps {
  /** The tapped cover, in window coordinates. */
  originRect?: LayoutRectangle;
  onClose: () => void;
}

function LoadedEntryCard({
  entry,
  originRect,
  onClose,
}: CardProps & { entry: WheelEntry }): ReactNode {
  const { pile } = useWheel();
  const [sheetName, setSheetName] = useState<EntrySheetName | null>(null);
  const runner = useActionRunner();
  const commands = useEntryCommands(entry, runner, {
    onClose,
    onOpenSheet: setSheetName,
  });
  const [mainAction, ...otherActions] = listEntryActions(entry, pile, commands);
  const isNoteVisible = entry.isNoteShared && !entry.isPrivate;
  const OpenSheet = sheetName && SHEETS[sheetName];

  return (
    <>
      <FlipCard
        book={entry.book}
        originRect={originRect}
        isCovered={sheetName !== null}
        onClose={onClose}
      >
        <EntryStatus entry={entry} />
        {entry.note !== null && (
          <EntryNote
            note={entry.note}
            caption={isNoteVisible ? 'Shown to members' : 'Only you see this'}
          />
        )}
        <BookReaders bookId={entry.book.id} onNavigate={onClose} />
        <Button {...mainAction} />
        {runner.refusal !== null && (
          <Notice tone="error" message={runner.refusal} />
        )}
        <ActionGrid actions={otherActions} />
      </FlipCard>
      {OpenSheet && (
        <OpenSheet entry={entry} onClose={() => setSheetName(null)} />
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
