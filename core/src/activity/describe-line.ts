import { truncateText } from '../text/truncate-text';
import type { ActivityLine } from './activity-line';

const MAX_SHOWN_TITLE_LENGTH = 60;

/** A run of text that the app and the digest each style in their own way. */
export interface TextSpan {
  text: string;
  role: 'name' | 'title' | 'plain';
}

type SentencePart = TextSpan | string;

/** Joins `items` as "A, B and C". Hermes has no `Intl.ListFormat`. */
function joinItems(items: SentencePart[]): SentencePart[] {
  return items.flatMap((item, index) => {
    const separator = index === items.length - 1 ? ' and ' : ', ';
    return index === 0 ? [item] : [separator, item];
  });
}

function listNames({ members, hasMore }: ActivityLine): SentencePart[] {
  const names = members.map<TextSpan>(({ displayName }) => ({
    text: displayName,
    role: 'name',
  }));
  return joinItems(hasMore ? [...names, 'others'] : names);
}

function shortenTitle(title: string): string {
  const shortTitle = truncateText(title, MAX_SHOWN_TITLE_LENGTH);
  return shortTitle === title ? title : `${shortTitle}…`;
}

function listTitles({ books, hasMore }: ActivityLine): SentencePart[] {
  const titles = books.map<TextSpan>(({ title }) => ({
    text: shortenTitle(title),
    role: 'title',
  }));
  return joinItems(hasMore ? [...titles, 'more'] : titles);
}

function listSentenceParts(line: ActivityLine): SentencePart[] {
  const names = listNames(line);
  const titles = listTitles(line);
  const name = listNames({ ...line, hasMore: false });
  const title = listTitles({ ...line, hasMore: false });
  switch (line.kind) {
    case 'inviteeJoined':
      return [...names, ' joined by your invite.'];
    case 'bookStarted':
      return [...names, ' started ', ...title, ", which you're reading."];
    case 'bookLoved':
      return [...names, ' loved ', ...title, ' too.'];
    case 'bookReviewed':
      return [...names, ' reviewed ', ...title, ', which you love.'];
    case 'followedStarted':
      return [...name, ' started ', ...titles, '.'];
    case 'followedFinished':
      return [...name, ' finished ', ...titles, '.'];
    case 'followedImported':
      return [...name, ' imported books to their wheel.'];
    case 'reply': {
      const room = line.groupId ? 'your group' : 'the room';
      return [...names, ` replied to you in ${room} for `, ...title, '.'];
    }
    case 'groupInvitation':
      return [...name, ' invited you to read ', ...title, ' together.'];
    case 'noteHidden':
      return ['An admin hid your note on ', ...titles, ' from other members.'];
    case 'reviewHidden':
      return [
        'An admin hid your review of ',
        ...titles,
        ' from other members.',
      ];
    case 'titleHidden':
      return [
        'An admin hid the title of one of your books from other members.',
      ];
  }
}

export function describeLine(line: ActivityLine): TextSpan[] {
  return listSentenceParts(line).map((part) =>
    typeof part === 'string' ? { text: part, role: 'plain' } : part,
  );
}
