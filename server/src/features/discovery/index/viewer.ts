import { sql } from 'kysely';
import type { Database } from '../../../platform/database/database';
import {
  hideFromPlanner,
  withPreparedStatements,
} from '../../../platform/database/prepared-statements';
import { selectBlockedIds } from '../../access/visibility';
import type { LibraryIndex } from './library-index';
import { getIndex, isInFive, isReading, packEntry } from './packed-entry';
import { selectTopIndexes } from './select-top';

/** About how many readers an approximate search for similar members visits. */
const SCAN_BUDGET = 400_000;

/** What the index lacks, because it applies to one member only. */
interface PrivateFacts {
  blockedIds: string[];
  /** By book id. Null for a member who shows their ratings. */
  hiddenRatings: Record<string, number> | null;
}

/** One member's view of the index, to which a blocked member contributes nothing. */
export class Viewer {
  /** The viewer's shared entries, with their hidden ratings. */
  readonly library: Int32Array;
  /** The number of members who have a shared entry. */
  readonly libraryCount: number;
  private readonly memberIndex: number;
  private readonly blockedIndexes: Set<number>;
  private readonly blockedReaderCounts = new Map<number, number>();

  constructor(
    readonly index: LibraryIndex,
    readonly id: string,
    { blockedIds, hiddenRatings }: PrivateFacts,
  ) {
    this.memberIndex = index.members.getIndex(id);
    this.library = index.getLibrary(this.memberIndex).map((entry) => {
      if (!hiddenRatings) {
        return entry;
      }
      const bookIndex = getIndex(entry);
      return packEntry(bookIndex, {
        rating: hiddenRatings[index.books.bookIds.getId(bookIndex)] ?? null,
        isReading: isReading(entry),
        isInFive: isInFive(entry),
      });
    });

    this.blockedIndexes = new Set(
      blockedIds.map((blockedId) => index.members.getIndex(blockedId)),
    );
    this.libraryCount = index.countLibraries();
    for (const blockedIndex of this.blockedIndexes) {
      const library = index.getLibrary(blockedIndex);
      this.libraryCount -= Number(library.length > 0);
      for (const bookIndex of library.map(getIndex)) {
        const count = this.blockedReaderCounts.get(bookIndex) ?? 0;
        this.blockedReaderCounts.set(bookIndex, count + 1);
      }
    }
  }

  /** Includes the viewer. */
  countReaders(bookIndex: number): number {
    const blockedCount = this.blockedReaderCounts.get(bookIndex) ?? 0;
    return this.index.countReaders(bookIndex) - blockedCount;
  }

  /** Returns `countReaders` of every book, by book index. */
  copyReaderCounts(): Int32Array {
    const counts = this.index.copyReaderCounts();
    for (const bookIndex of this.blockedReaderCounts.keys()) {
      counts[bookIndex] = this.countReaders(bookIndex);
    }
    return counts;
  }

  isBlocked(memberIndex: number): boolean {
    return this.blockedIndexes.has(memberIndex);
  }

  /**
   * An approximate search skips the books with more readers than this. They cost
   * the most and say the least.
   */
  getMaxScannedReaderCount(bookIndexes: Int32Array): number {
    let totalCount = 0;
    const counts = bookIndexes.map((book) => this.countReaders(book)).sort();
    for (const count of counts) {
      totalCount += count;
      if (totalCount >= SCAN_BUDGET) {
        return count;
      }
    }
    return Infinity;
  }

  /** Returns the best members' indexes, after zeroing the viewer and the blocked in `scores`. */
  selectMembers(
    scores: Float32Array | Uint16Array,
    options: Parameters<typeof selectTopIndexes>[2],
  ): number[] {
    for (const memberIndex of [this.memberIndex, ...this.blockedIndexes]) {
      scores[memberIndex] = 0;
    }
    return selectTopIndexes(scores, this.index.members.ids, options);
  }
}

function readPrivateFacts(
  database: Database,
  viewerId: string,
): Promise<PrivateFacts> {
  return withPreparedStatements(database)
    .selectNoFrom([
      sql<string[]>`array(${selectBlockedIds(viewerId)})`.as('blockedIds'),
      sql<PrivateFacts['hiddenRatings']>`(
        select json_object_agg(book_id, rating)
        from wheel_entry
        where member_id = ${hideFromPlanner(viewerId, 'uuid')}
          and rating is not null
          and not (select shows_ratings from member where id = ${viewerId})
      )`.as('hiddenRatings'),
    ])
    .executeTakeFirstOrThrow();
}

export async function loadViewer(
  database: Database,
  freshIndex: Promise<LibraryIndex>,
  viewerId: string,
): Promise<Viewer> {
  const [index, privateFacts] = await Promise.all([
    freshIndex,
    readPrivateFacts(database, viewerId),
  ]);
  return new Viewer(index, viewerId, privateFacts);
}
