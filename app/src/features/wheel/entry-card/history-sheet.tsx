import type { Read } from '@book-lovers/core/wheel/wheel-entry';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  InlineRefusal,
  useInlineSubmit,
} from '../../../components/inline-refusal';
import { formatReadDates } from '../../../components/wheel-labels';
import { useDevices } from '../../../devices/devices-context';
import { Button } from '../../../ui/controls/button';
import { MenuRow } from '../../../ui/controls/list-row';
import { SegmentedControl } from '../../../ui/controls/segmented-control';
import { Text } from '../../../ui/controls/text';
import { Notice } from '../../../ui/layout/notice';
import { Sheet } from '../../../ui/overlays/sheet';
import { ReadDatesFields } from './dates-sheet';
import type { EditorProps } from './sheet-props';

const OUTCOME_OPTIONS = [
  { value: 'finished', label: 'Finished' },
  { value: 'stopped', label: "Didn't finish" },
] as const;

function formatOutcome({ outcome }: Read): string {
  return (
    OUTCOME_OPTIONS.find(({ value }) => value === outcome)?.label ??
    'Reading now'
  );
}

interface ReadSheetProps extends EditorProps {
  initialRead: Read;
  onRemoved: () => void;
}

function ReadSheet({
  entry,
  initialRead,
  onRemoved,
  onClose,
}: ReadSheetProps): ReactNode {
  const { submitChange, refusal } = useInlineSubmit();
  const [read, setRead] = useState(initialRead);
  const [isNew] = useState(!entry.reads.some(({ id }) => id === read.id));
  const entryId = entry.id;

  const footer = (
    <>
      <InlineRefusal refusal={refusal} />
      <Button
        label="Save read"
        onPress={() =>
          void submitChange(
            { type: 'saveRead', entryId, read },
            { onSaved: onClose },
          )
        }
      />
      {!isNew && read.outcome !== null && (
        <Button
          label="Remove this read"
          variant="plain"
          isCompact
          onPress={() =>
            void submitChange(
              { type: 'removeRead', entryId, readId: read.id },
              { onSaved: onRemoved },
            )
          }
        />
      )}
    </>
  );

  return (
    <Sheet
      title={isNew ? 'Add a read' : 'Edit read'}
      onClose={onClose}
      footer={footer}
    >
      {read.outcome !== null && (
        <SegmentedControl
          label="How it ended"
          options={OUTCOME_OPTIONS}
          value={read.outcome}
          onChange={(outcome) => setRead({ ...read, outcome })}
        />
      )}
      <ReadDatesFields
        dates={read}
        outcome={read.outcome}
        onChange={(changedDates) => setRead({ ...read, ...changedDates })}
      />
    </Sheet>
  );
}

/** Every read of the book, newest first. */
export function HistorySheet({ entry, onClose }: EditorProps): ReactNode {
  const { createUuid } = useDevices();
  const { submitChange, refusal } = useInlineSubmit();
  const [editedRead, setEditedRead] = useState<Read | null>(null);
  const [removedRead, setRemovedRead] = useState<Read | null>(null);

  function addRead(): void {
    setEditedRead({
      id: createUuid(),
      startedOn: null,
      endedOn: null,
      outcome: 'finished',
    });
  }

  function restoreRead(read: Read): void {
    void submitChange(
      { type: 'saveRead', entryId: entry.id, read },
      { onSaved: () => setRemovedRead(null) },
    );
  }

  if (editedRead) {
    return (
      <ReadSheet
        entry={entry}
        initialRead={editedRead}
        onRemoved={() => {
          setRemovedRead(editedRead);
          setEditedRead(null);
        }}
        onClose={() => setEditedRead(null)}
      />
    );
  }
  return (
    <Sheet
      title="Reading history"
      onClose={onClose}
      footer={
        <Button
          label="Add an earlier read"
          icon={Plus}
          variant="secondary"
          onPress={addRead}
        />
      }
    >
      {removedRead && (
        <Notice
          message="That read was removed."
          action={
            <Button
              label="Undo"
              variant="plain"
              isCompact
              onPress={() => restoreRead(removedRead)}
            />
          }
        />
      )}
      <InlineRefusal refusal={refusal} />
      {entry.reads.length === 0 && (
        <Text color="textMuted">You have not read this one yet.</Text>
      )}
      <View>
        {[...entry.reads].reverse().map((read) => (
          <MenuRow
            key={read.id}
            label={formatOutcome(read)}
            description={formatReadDates(read)}
            aria-label={`${formatOutcome(read)}, ${formatReadDates(read)}`}
            onPress={() => setEditedRead(read)}
          />
        ))}
      </View>
    </Sheet>
  );
}
