import {
  ENDORSEMENTS,
  type Endorsement,
} from '@book-lovers/core/discovery/suggestion';
import {
  findEntry,
  isDisliked,
  isLiked,
  isLoved,
  isReading,
} from '../index/packed-entry';
import { listSharedBooks, selectBestReasons } from '../matches/shared-books';
import type { Viewer } from '../index/viewer';

/** A reason speaks only for the book's most similar readers. */
const MAX_ENDORSER_COUNT = 20;
const CANDIDATE_BOOK_COUNT = 5;

export interface Endorsers {
  endorsement: Endorsement;
  /** The most similar first. */
  memberIds: string[];
  /** A book that the viewer shares with each of them, and that none disliked. */
  sharedBookId: string | null;
}

export interface Neighbor {
  memberIndex: number;
  library: Int32Array;
}

function findEndorsement(
  { library }: Neighbor,
  bookIndex: number,
): Endorsement | null {
  const entry = findEntry(library, bookIndex);
  if (entry === undefined || isDisliked(entry)) {
    return null;
  }
  if (isLiked(entry)) {
    return isLoved(entry) ? 'loved' : 'liked';
  }
  return isReading(entry) ? 'reading' : 'read';
}

/**
 * Of the first member's best shared books, picks the one that most of `group`
 * share. In a tie, the one that was cited longest ago keeps the reasons varied.
 */
function narrowToSharedBook(
  viewer: Viewer,
  group: Neighbor[],
  citedBookIds: string[],
): { group: Neighbor[]; sharedBookId: string | null } {
  const sharedBooks = group
    .slice(0, 1)
    .flatMap(({ memberIndex }) => listSharedBooks(viewer, memberIndex))
    .filter(({ kind }) => kind !== null);
  const [best] = selectBestReasons(sharedBooks, CANDIDATE_BOOK_COUNT)
    .map(({ bookId }) => {
      const bookIndex = viewer.index.books.bookIds.getIndex(bookId);
      return {
        sharedBookId: bookId,
        group: group.filter((member) => findEndorsement(member, bookIndex)),
      };
    })
    .sort(
      (first, second) =>
        second.group.length - first.group.length ||
        citedBookIds.lastIndexOf(first.sharedBookId) -
          citedBookIds.lastIndexOf(second.sharedBookId),
    );
  return best ?? { group, sharedBookId: null };
}

/** Returns null if none of `neighbors` speaks for the book. */
export function findEndorsers(
  viewer: Viewer,
  neighbors: Neighbor[],
  bookIndex: number,
  citedBookIds: string[],
): Endorsers | null {
  const readers: (Neighbor & { endorsement: Endorsement })[] = [];
  for (const neighbor of neighbors) {
    const endorsement = findEndorsement(neighbor, bookIndex);
    if (endorsement) {
      readers.push({ ...neighbor, endorsement });
    }
    if (readers.length === MAX_ENDORSER_COUNT) {
      break;
    }
  }

  const endorsement = ENDORSEMENTS.find((candidate) =>
    readers.some((reader) => reader.endorsement === candidate),
  );
  if (!endorsement) {
    return null;
  }
  const { group, sharedBookId } = narrowToSharedBook(
    viewer,
    readers.filter((reader) => reader.endorsement === endorsement),
    citedBookIds,
  );
  const { members } = viewer.index;
  return {
    endorsement,
    memberIds: group.map(({ memberIndex }) => members.getId(memberIndex)),
    sharedBookId,
  };
}
