import { formatCount } from '@book-lovers/core/text/format-count';
import { useState, type ReactNode } from 'react';
import type { QueuedChange } from '../../../data/wheel/queued-change';
import { Button } from '../../../ui/controls/button';
import { Notice } from '../../../ui/layout/notice';
import { Sheet } from '../../../ui/overlays/sheet';
import { useRefusedChanges } from '../../../state/wheel/use-wheel';
import { RefusedChangeItem, wasKeptPrivate } from './refused-change-item';

function RefusalNotice({ changes }: { changes: QueuedChange[] }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const unsavedCount = changes.filter(
    (queued) => !wasKeptPrivate(queued),
  ).length;
  const hasUnsaved = unsavedCount > 0;
  return (
    <>
      <Notice
        tone={hasUnsaved ? 'error' : 'info'}
        message={
          hasUnsaved
            ? `${formatCount(unsavedCount, 'change')} couldn't be saved.`
            : `${formatCount(changes.length, 'change was', 'changes were')} kept private.`
        }
        action={
          <Button
            label="Review"
            variant="plain"
            isCompact
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && (
        <Sheet
          title={hasUnsaved ? 'Not saved' : 'Kept private'}
          onClose={() => setIsSheetOpen(false)}
        >
          {changes.map((queued) => (
            <RefusedChangeItem key={queued.change.id} queued={queued} />
          ))}
        </Sheet>
      )}
    </>
  );
}

/** Shows the changes that the server refused until the member dismisses them. */
export function RefusedChanges(): ReactNode {
  const changes = useRefusedChanges();
  return changes.length > 0 && <RefusalNotice changes={changes} />;
}
