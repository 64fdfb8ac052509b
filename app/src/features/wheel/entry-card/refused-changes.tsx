import { formatCount } from '@book-lovers/core/text/format-count';
import { useState, type ReactNode } from 'react';
import type { QueuedChange } from '../../../data/wheel/queued-change';
import { Button } from '../../../ui/controls/button';
import { Notice } from '../../../ui/layout/notice';
import { Sheet } from '../../../ui/overlays/sheet';
import { useRefusedChanges } from '../../../state/wheel/use-wheel';
import { RefusedChangeItem } from './refused-change-item';

function RefusalNotice({ changes }: { changes: QueuedChange[] }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Notice
        tone="error"
        message={`${formatCount(changes.length, 'change')} couldn't be saved.`}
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
        <Sheet title="Not saved" onClose={() => setIsSheetOpen(false)}>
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
