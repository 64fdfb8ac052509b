import type {
  ActivityLine,
  LineKind,
} from '@book-lovers/core/activity/activity-line';
import { max } from 'date-fns/max';
import type { Database } from '../../platform/database/database';
import { matchAny } from '../../platform/database/expressions';
import { listLines } from '../activity/list-activity';
import type { Recipient } from './recipients';
import type { ShelfNews } from './shelf-news';

const MAX_HIGHLIGHT_COUNT = 5;
const MAX_CANDIDATE_COUNT = 100;

/** In order of priority. */
const HIGHLIGHT_KINDS: LineKind[] = [
  'groupInvitation',
  'reply',
  'inviteeJoined',
  'bookReviewed',
  'bookStarted',
  'followedFinished',
  'bookLoved',
];

/** These lines are not about the member's entry, so they repeat no shelving. */
const PERSONAL_KINDS: LineKind[] = [
  'groupInvitation',
  'reply',
  'inviteeJoined',
];

function formatPair(memberId: string, title: string): string {
  return `${memberId} ${title}`;
}

/** Removes each pair of member and book that `news` or an earlier line names. */
function removeRepeatedPairs(
  lines: ActivityLine[],
  news: ShelfNews,
): ActivityLine[] {
  const namedPairs = new Set(
    news.readers.flatMap(({ memberId, titles }) =>
      titles.map((title) => formatPair(memberId, title)),
    ),
  );
  return lines.flatMap((line) => {
    if (PERSONAL_KINDS.includes(line.kind)) {
      return [line];
    }
    const pairs = line.members
      .flatMap((member) =>
        line.books.map((book) => ({
          member,
          book,
          key: formatPair(member.id, book.title),
        })),
      )
      .filter(({ key }) => !namedPairs.has(key));
    pairs.forEach(({ key }) => namedPairs.add(key));
    const members = [...new Set(pairs.map(({ member }) => member))];
    const books = [...new Set(pairs.map(({ book }) => book))];
    return pairs.length > 0 ? [{ ...line, members, books }] : [];
  });
}

/** A mail never names a book that its recipient keeps private. */
async function removePrivateBookLines(
  database: Database,
  memberId: string,
  lines: ActivityLine[],
): Promise<ActivityLine[]> {
  const bookIds = lines.flatMap(({ books }) => books.map(({ id }) => id));
  const entries = await database
    .selectFrom('wheel_entry')
    .select('book_id')
    .where('member_id', '=', memberId)
    .where('book_id', '=', matchAny(bookIds))
    .where('is_private', '=', true)
    .execute();
  const privateIds = new Set(entries.map((entry) => entry.book_id));
  return lines.filter(
    ({ books }) => !books.some(({ id }) => privateIds.has(id)),
  );
}

/** The best Activity lines since the previous digest or the opt-in. */
export async function collectHighlights(
  database: Database,
  { memberId, cursorAt, lastSentAt }: Recipient,
  news: ShelfNews,
  now: Date,
): Promise<ActivityLine[]> {
  const lines = await listLines(database, {
    viewerId: memberId,
    since: max([cursorAt, lastSentAt ?? cursorAt]),
    until: now,
    limit: MAX_CANDIDATE_COUNT,
  });
  const publicLines = await removePrivateBookLines(database, memberId, lines);
  const rankedLines = HIGHLIGHT_KINDS.flatMap((kind) =>
    publicLines.filter((line) => line.kind === kind),
  );
  return removeRepeatedPairs(rankedLines, news).slice(0, MAX_HIGHLIGHT_COUNT);
}
