import type { MemberClient } from '../member-client';
import type { BookNumbering } from './report';

const LISTED_COUNT = 10;

export interface Discoveries {
  /** "Closest taste", as indexes into the files. */
  people: number[];
  /** Suggested books, by the numbers that the rows use. */
  suggestions: number[];
}

export async function fetchDiscoveries(
  { api }: MemberClient,
  fileIndexesByMemberId: ReadonlyMap<string, number>,
  assignBookNumber: BookNumbering,
): Promise<Discoveries> {
  const [matches, { newAuthors }] = await Promise.all([
    api.people.listMatches.query({ order: 'closestTaste' }),
    api.people.listSuggestions.query(),
  ]);
  return {
    people: matches.items
      .slice(0, LISTED_COUNT)
      .flatMap(({ member }) => fileIndexesByMemberId.get(member.id) ?? []),
    suggestions: newAuthors
      .slice(0, LISTED_COUNT)
      .map(({ book }) => assignBookNumber(book.id)),
  };
}
