import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import { useState, type ReactNode } from 'react';
import { SwitchRow } from '../../../ui/controls/switch-row';
import { EntryNote } from './entry-note';

interface ConcurrentEditProps {
  /** The entry's current note or review. */
  text: string | null;
}

/** Shows `text` if it has changed since this component mounted. */
export function ConcurrentEdit({ text }: ConcurrentEditProps): ReactNode {
  const [initialText] = useState(text);
  return (
    text !== null &&
    text !== initialText && (
      <EntryNote
        note={text}
        caption="Just written on another device. Saving replaces it."
      />
    )
  );
}

function describeSharing({ isPrivate, state }: WheelEntry): string {
  if (isPrivate) {
    return 'No one sees it while this book is private.';
  }
  return state === 'stopped'
    ? "No one sees it while this book is under Didn't finish."
    : "They see it on your wheel and on this book's page.";
}

interface SharingSwitchProps {
  entry: WheelEntry;
  value: boolean;
  onChange: (isShared: boolean) => void;
}

export function SharingSwitch({
  entry,
  value,
  onChange,
}: SharingSwitchProps): ReactNode {
  return (
    <SwitchRow
      label="Show to members"
      description={describeSharing(entry)}
      value={value}
      onValueChange={onChange}
    />
  );
}
