import { getProgressPercent } from '@book-lovers/core/wheel/progress';
import type { WheelEntry } from '@book-lovers/core/wheel/wheel-entry';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState, type ReactNode } from 'react';
import { ProgressSheet } from '../../../components/progress-sheet';
import { Button } from '../../../ui/controls/button';

interface ProgressButtonProps {
  entry: WheelEntry;
  /** What the progress does here, and who sees it. */
  description: string;
}

/** Shows and sets how far the member is through a book that they are reading. */
export function ProgressButton({
  entry,
  description,
}: ProgressButtonProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const percent = getProgressPercent(entry);
  const label = percent === 0 ? 'Just started' : `${percent}%`;
  return (
    <>
      <Button
        label={label}
        accessibilityLabel={`Your progress: ${label}`}
        icon={Bookmark}
        variant="secondary"
        isCompact
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ProgressSheet
          entry={entry}
          description={description}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
