import type { Channel } from '@book-lovers/core/chat/channel';
import type { MessagePreview } from '@book-lovers/core/chat/message';
import { containsSlur } from '@book-lovers/core/text/word-filter';

export const OFFENSIVE_LABEL = 'May be offensive';

/** By percentage. */
const NAMED_EXTENTS: Record<number, string> = {
  25: 'The first quarter',
  50: 'The first half',
  75: 'The first three quarters',
  100: 'The ending',
};

export function formatSpoilerExtent(percent: number): string {
  return NAMED_EXTENTS[percent] ?? `The first ${percent}%`;
}

export function formatSpoilerMark(
  percent: number,
  kind: Channel['kind'],
): string {
  switch (kind) {
    case 'conversation':
      return 'Spoiler';
    case 'group':
      return `Unfolds at ${percent}%`;
    case 'room':
      return `Spoiler for ${formatSpoilerExtent(percent).toLowerCase()}`;
  }
}

/** What a row, a notice or a quote says of a message. */
export function formatExcerpt(
  {
    excerpt,
    spoilerPercent,
  }: Pick<MessagePreview, 'excerpt' | 'spoilerPercent'>,
  kind: Channel['kind'],
): string {
  if (excerpt === null) {
    return formatSpoilerMark(spoilerPercent, kind);
  }
  return containsSlur(excerpt) ? OFFENSIVE_LABEL : excerpt || 'A book';
}
