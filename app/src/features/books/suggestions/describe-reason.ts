import type {
  Endorsement,
  ReadersReason,
  SuggestionReason,
} from '@book-lovers/core/discovery/suggestion';
import { formatCount } from '@book-lovers/core/text/format-count';
import type { Reason } from '../../../components/reason-text';

const VERBS: Record<Endorsement, { singular: string; plural: string }> = {
  loved: { singular: 'loved', plural: 'loved' },
  liked: { singular: 'liked', plural: 'liked' },
  read: { singular: 'has read', plural: 'have read' },
  reading: { singular: 'is reading', plural: 'are reading' },
};

function formatNames({ members, memberCount }: ReadersReason): string {
  const names = members.map(({ displayName }) => displayName);
  const otherCount = memberCount - names.length;
  return otherCount > 0
    ? `${names.join(', ')} and ${formatCount(otherCount, 'other')}`
    : names.join(' and ');
}

function describeReaders(reason: ReadersReason): Reason {
  const { endorsement, memberCount, sharedTitle } = reason;
  const isSingular = memberCount === 1;
  const verb = VERBS[endorsement][isSingular ? 'singular' : 'plural'];
  const text = `${formatNames(reason)} ${verb} it`;
  if (sharedTitle === null) {
    return { text };
  }
  return {
    text: `${text}. You ${isSingular ? 'two' : 'all'} share`,
    title: sharedTitle,
  };
}

export function describeReason(reason: SuggestionReason): Reason {
  switch (reason.kind) {
    case 'readers':
      return describeReaders(reason);
    case 'series':
      return { text: 'Comes after', title: reason.ownTitle };
    case 'author':
      return { text: 'By the author of', title: reason.ownTitle };
    case 'genre':
      return { text: 'Popular in the same genre as', title: reason.ownTitle };
    case 'popular':
      return { text: 'Popular in our catalogue' };
  }
}
