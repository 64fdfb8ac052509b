import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Outbox } from '../../../data/chat/outbox';
import { IconButton } from '../../../ui/controls/icon-button';
import { Notice } from '../../../ui/layout/notice';
import { Composer } from '../timeline/composer';
import { formatSpoilerMark, SPOILER_LABELS } from '../timeline/spoiler-labels';
import { QuarterSheet } from './quarter-sheet';

interface RoomComposerProps {
  outbox: Outbox;
  isBookPrivate: boolean;
}

/** The composer, with a spoiler mark for the draft. */
export function RoomComposer({
  outbox,
  isBookPrivate,
}: RoomComposerProps): ReactNode {
  const spoilerLevel = useStore(
    outbox.state,
    (state) => state.draft.spoilerLevel,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function setSpoilerLevel(level: number): void {
    outbox.updateDraft({ spoilerLevel: level });
  }

  return (
    <>
      <Composer
        outbox={outbox}
        leading={
          <IconButton
            label="Mark as a spoiler"
            icon={EyeOff}
            color={spoilerLevel > 0 ? 'shelf' : 'textMuted'}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      >
        {isBookPrivate && (
          <Notice
            icon={Lock}
            message="This book is private. Posting here shows that you have it."
          />
        )}
        {spoilerLevel > 0 && (
          <Notice
            icon={EyeOff}
            message={formatSpoilerMark(spoilerLevel)}
            action={
              <IconButton
                label="Remove the spoiler mark"
                icon={X}
                color="textMuted"
                onPress={() => setSpoilerLevel(0)}
              />
            }
          />
        )}
      </Composer>
      {isSheetOpen && (
        <QuarterSheet
          title="How much does it give away?"
          description="Readers who haven't got that far see your message folded."
          labels={SPOILER_LABELS}
          value={spoilerLevel}
          onChange={setSpoilerLevel}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
