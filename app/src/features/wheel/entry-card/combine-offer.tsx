import type { Refusal } from '@book-lovers/core/wheel/refusals';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import type { ReactNode } from 'react';
import { BookRow } from '../../../components/book-row';
import {
  InlineRefusal,
  useInlineSubmit,
} from '../../../components/inline-refusal';
import { STATE_LABELS } from '../../../components/wheel-labels';
import { useWheelEntry } from '../../../state/wheel/use-wheel';
import { Button } from '../../../ui/controls/button';
import { Text } from '../../../ui/controls/text';

interface RefusalWithCombineProps {
  entry: WheelEntry;
  refusal: Refusal;
  onCombined: () => void;
}

/** Shows `refusal` or, if it names a duplicate that still exists, offers to combine the two. */
export function RefusalWithCombine({
  entry,
  refusal,
  onCombined,
}: RefusalWithCombineProps): ReactNode {
  const otherEntry = useWheelEntry(refusal.duplicateEntryId);
  const { submitChange, refusal: combineRefusal } = useInlineSubmit();
  if (!otherEntry || otherEntry.id === entry.id) {
    return <InlineRefusal refusal={refusal} />;
  }
  const privacyNote =
    entry.isPrivate || otherEntry.isPrivate ? ' The book will be private.' : '';

  return (
    <>
      <BookRow book={otherEntry.book} detail={STATE_LABELS[otherEntry.state]} />
      <Text role="alert" color="textMuted">
        You already have this book. Combining keeps every read, note, review and
        tag of both.{privacyNote}
      </Text>
      <InlineRefusal refusal={combineRefusal} />
      <Button
        label="Combine the two"
        variant="secondary"
        onPress={() =>
          void submitChange(
            {
              type: 'combineEntries',
              entryId: entry.id,
              otherEntryId: otherEntry.id,
            },
            { confirmation: 'The two are one book now', onSaved: onCombined },
          )
        }
      />
    </>
  );
}
