import type {
  Suggestion,
  Suggestions,
} from '@book-lovers/core/discovery/suggestion';
import type { Database } from '../../../platform/database/database';
import { bookJson } from '../../books/book-columns';
import { toAuthorKeys } from '../index/book-table';
import { findRecords } from '../index/find-records';
import type { Viewer } from '../index/viewer';
import { suggestByKnownAuthors, suggestFromCatalogue } from './fallbacks';
import { suggestNextInSeries } from './next-in-series';
import { listOwnBooks, type OwnBook } from './own-books';
import { loadOwnLibrary } from './own-library';
import { pickBooks } from './pick-books';
import type { BookPick } from './pick-list';

const NEW_AUTHOR_COUNT = 10;
const PICK_LIMITS = { newAuthors: NEW_AUTHOR_COUNT, pileBets: 5 };
const NAMED_MEMBER_COUNT = 2;

async function describePicks(
  database: Database,
  viewerId: string,
  picks: BookPick[],
): Promise<Suggestion[]> {
  const listNamedIds = ({ memberIds }: BookPick): string[] =>
    memberIds.slice(0, NAMED_MEMBER_COUNT);
  const { membersById, booksById } = await findRecords(database, viewerId, {
    memberIds: picks.flatMap(listNamedIds),
    bookIds: [
      ...picks.map(({ bookId }) => bookId),
      ...picks.flatMap(({ sharedBookId }) => sharedBookId ?? []),
    ],
    bookJson,
  });

  return picks.flatMap((pick) => {
    const book = booksById.get(pick.bookId);
    const members = listNamedIds(pick).flatMap(
      (memberId) => membersById.get(memberId) ?? [],
    );
    if (!book || members.length === 0) {
      return [];
    }
    return {
      book,
      reason: {
        kind: 'readers',
        endorsement: pick.endorsement,
        members,
        memberCount: pick.memberIds.length,
        sharedTitle: booksById.get(pick.sharedBookId ?? '')?.title ?? null,
      },
    };
  });
}

/** Takes the first candidates that share no author with `ownBooks` or each other. */
function takeNewAuthors(
  candidates: Suggestion[],
  ownBooks: OwnBook[],
): Suggestion[] {
  const seenNames = new Set(ownBooks.flatMap(({ authors }) => authors));
  const suggestions: Suggestion[] = [];
  for (const candidate of candidates) {
    const { authors } = candidate.book;
    const names = [...authors, ...toAuthorKeys(authors)];
    if (!names.some((name) => seenNames.has(name))) {
      names.forEach((name) => seenNames.add(name));
      suggestions.push(candidate);
    }
    if (suggestions.length === NEW_AUTHOR_COUNT) {
      break;
    }
  }
  return suggestions;
}

async function suggestFromReaders(
  database: Database,
  viewer: Viewer,
): Promise<Pick<Suggestions, 'newAuthors' | 'pileBets'>> {
  const ownLibrary = await loadOwnLibrary(database, viewer);
  const picks = pickBooks(viewer, ownLibrary, PICK_LIMITS);
  const [newAuthors, pileBets] = await Promise.all([
    describePicks(database, viewer.id, picks.newAuthors),
    describePicks(database, viewer.id, picks.pileBets),
  ]);
  return { newAuthors, pileBets };
}

export async function listSuggestions(
  database: Database,
  viewer: Viewer,
): Promise<Suggestions> {
  const [{ newAuthors, pileBets }, nextInSeries] = await Promise.all([
    suggestFromReaders(database, viewer),
    suggestNextInSeries(database, viewer.id),
  ]);
  if (newAuthors.length === NEW_AUTHOR_COUNT) {
    return { newAuthors, nextInSeries, pileBets, byKnownAuthors: [] };
  }

  const ownBooks = await listOwnBooks(database, viewer.id);
  const [fromCatalogue, byKnownAuthors] = await Promise.all([
    suggestFromCatalogue(database, ownBooks),
    suggestByKnownAuthors(database, ownBooks),
  ]);
  return {
    newAuthors: takeNewAuthors([...newAuthors, ...fromCatalogue], ownBooks),
    nextInSeries,
    pileBets,
    byKnownAuthors,
  };
}
