import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { QueryFallback } from '../../../components/query-fallback';
import { useTRPC } from '../../../state/connection/trpc';
import { Button } from '../../../ui/controls/button';
import type { ViewMode } from '../view/view-mode';
import { countEntries, type WheelContents } from '../view/wheel-contents';
import type { EntrySelection } from '../view/wheel-types';
import { WheelView } from '../view/wheel-view';
import { MemberEntryCard } from './member-entry-card';
import {
  useMemberContents,
  type BookFilter,
  type WheelPreview,
} from './use-member-contents';

function getEmptyMessage(contents: WheelContents, filter: BookFilter): string {
  if (countEntries(contents) > 0) {
    return 'Reading now';
  }
  return filter === 'shared'
    ? "You don't share a book yet."
    : 'This wheel is still empty.';
}

interface MemberBooksProps {
  preview: WheelPreview;
  mode: ViewMode;
  filter: BookFilter;
}

/** Another member's books, as the wheel or as the list. */
export function MemberBooks({
  preview,
  mode,
  filter,
}: MemberBooksProps): ReactNode {
  const { people } = useTRPC();
  const queryClient = useQueryClient();
  const [selection, setSelection] = useState<EntrySelection | null>(null);
  const { contents, entries, isComplete, query } = useMemberContents(
    preview,
    filter,
  );
  const selectedEntry =
    selection && entries.find(({ id }) => id === selection.entryId);

  function refreshWheel(): Promise<unknown> {
    const input = { memberId: preview.member.id };
    return Promise.all([
      queryClient.invalidateQueries(
        people.getMemberWheelPreview.queryFilter(input),
      ),
      queryClient.invalidateQueries(people.getMemberWheel.queryFilter(input)),
    ]);
  }

  if (filter === 'shared' && !isComplete) {
    return <QueryFallback query={query} />;
  }
  return (
    <>
      <WheelView
        mode={mode}
        contents={contents}
        emptyMessage={getEmptyMessage(contents, filter)}
        onSelectEntry={setSelection}
        onRefresh={refreshWheel}
      />
      {!isComplete && query.error !== null && (
        <Button
          label="The rest didn't load. Try again"
          variant="plain"
          isCompact
          onPress={() => void query.refetch()}
        />
      )}
      {selectedEntry && (
        <MemberEntryCard
          entry={selectedEntry}
          ownerName={preview.member.displayName}
          originRect={selection.originRect}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}
