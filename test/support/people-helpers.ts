import type {
  Match,
  MatchOrder,
  MatchPage,
} from '@book-lovers/core/people/match';
import type { MemberClient } from '../../dev/member-client';
import type { ScratchServer } from '../../dev/scratch-server';
import { runAdminCommand } from '../../server/src/features/members/admin-commands';
import { addBook, addBooks } from './wheel-helpers';

export const NO_READERS = {
  reading: { count: 0, members: [] },
  shelf: { count: 0, members: [] },
  pile: { count: 0, members: [] },
};

/** Creates a member with `titles` on their shelf. */
export async function createReader(
  server: ScratchServer,
  displayName: string,
  titles: string[],
) {
  const member = await server.createMember(displayName);
  await addBooks(member, titles);
  return member;
}

/** A book whose author wrote no other. */
export function createSoloBook(title: string) {
  return { title, authors: [`Ann ${title}son`] };
}

/** Creates a member with a solo book on their shelf for each key. Zero is unrated. */
export async function createRater(
  server: ScratchServer,
  displayName: string,
  ratingsByTitle: Record<string, number>,
) {
  const member = await server.createMember(displayName);
  for (const [title, rating] of Object.entries(ratingsByTitle)) {
    await addBook(member, createSoloBook(title), 'shelf', { rating });
  }
  return member;
}

export function hideRatings(member: MemberClient) {
  return member.api.members.updatePrivacy.mutate({ showsRatings: false });
}

export function createReaders(
  server: ScratchServer,
  count: number,
  titles: string[],
) {
  return Promise.all(
    Array.from({ length: count }, (_, index) =>
      createReader(server, `Reader ${index + 1}`, titles),
    ),
  );
}

export async function createAdmin(server: ScratchServer) {
  const admin = await server.createMember();
  await runAdminCommand(server.context, ['grant', admin.email]);
  return admin;
}

export function blockMember(blocker: MemberClient, blocked: { id: string }) {
  return blocker.api.moderation.blockMember.mutate({ memberId: blocked.id });
}

/** Follows the cursor through every page. */
export async function fetchAllMatches(
  viewer: MemberClient,
  order: MatchOrder = 'mostShared',
) {
  const matches: Match[] = [];
  let cursor: MatchPage['nextCursor'] = null;
  do {
    const page: MatchPage = await viewer.api.people.listMatches.query({
      order,
      cursor,
    });
    matches.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return matches;
}

export async function fetchMatchNames(
  viewer: MemberClient,
  order?: MatchOrder,
) {
  const matches = await fetchAllMatches(viewer, order);
  return matches.map((match) => match.member.displayName);
}
