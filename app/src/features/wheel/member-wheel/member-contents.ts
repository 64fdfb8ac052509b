import { arrangeWheel } from '@book-lovers/core/wheel/arrange-wheel';
import type { ApiOutputs } from '../../../data/api/api-client';
import type { WheelContents } from '../view/wheel-contents';

export type MemberWheelData = ApiOutputs['people']['getMemberWheel'];
export type BookFilter = 'shared' | 'all';

export function buildMemberContents(
  { entries, sharedBookIds, daysPerBook }: MemberWheelData,
  filter: BookFilter,
): WheelContents {
  const sharedIds = new Set(sharedBookIds);
  const visibleEntries =
    filter === 'shared'
      ? entries.filter(({ book }) => sharedIds.has(book.id))
      : entries;
  return {
    ...arrangeWheel(visibleEntries),
    daysPerBook,
    sharedBookIds: sharedIds,
  };
}
