import { PREVIEW_ENTRY_COUNT } from '@book-lovers/core/people/member-summary';
import { arrangeWheel } from '@book-lovers/core/wheel/arrange-wheel';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { ApiOutputs } from '../../../data/api/api-client';
import { useTRPC } from '../../../state/connection/trpc';
import type { WheelContents } from '../view/wheel-contents';

export type WheelPreview = ApiOutputs['people']['getMemberWheelPreview'];
export type BookFilter = 'shared' | 'all';

interface MemberContents {
  contents: WheelContents;
  entries: WheelPreview['entries'];
  isComplete: boolean;
  /** The request for the entries that the preview lacks. */
  query: { error: unknown; refetch: () => Promise<unknown> };
}

/** Starts from `preview`, and switches to the whole wheel once that has loaded. */
export function useMemberContents(
  preview: WheelPreview,
  filter: BookFilter,
): MemberContents {
  const trpc = useTRPC();
  const { member, unloadedCounts } = preview;
  const isPreviewComplete = unloadedCounts.pile + unloadedCounts.shelf === 0;
  const query = useQuery(
    trpc.people.getMemberWheel.queryOptions(
      isPreviewComplete ? skipToken : { memberId: member.id },
    ),
  );
  const wholeWheel = isPreviewComplete ? preview : query.data;

  const contents = useMemo((): WheelContents => {
    const { entries, daysPerBook, ...wheel } = wholeWheel ?? preview;
    const sharedBookIds = new Set(wheel.sharedBookIds);
    const arrangedWheel = arrangeWheel(
      filter === 'shared'
        ? entries.filter(({ book }) => sharedBookIds.has(book.id))
        : entries,
    );
    if (wholeWheel) {
      return { ...arrangedWheel, daysPerBook, sharedBookIds };
    }
    // Beyond its start, the preview's shelf holds only books of the five.
    const shelf = arrangedWheel.shelf.slice(0, PREVIEW_ENTRY_COUNT);
    return {
      ...arrangedWheel,
      shelf,
      daysPerBook,
      sharedBookIds,
      unloadedCounts: preview.unloadedCounts,
    };
  }, [preview, wholeWheel, filter]);

  return {
    contents,
    entries: (wholeWheel ?? preview).entries,
    isComplete: wholeWheel !== undefined,
    query,
  };
}
