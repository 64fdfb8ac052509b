import { runAdminCommand } from '../../server/src/features/members/admin-commands';
import type { Database } from '../../server/src/platform/database/database';
import { createMemberClient, type MemberClient } from '../member-client';
import type { ScratchServer } from '../scratch-server';
import { DEMO_MEMBERS } from './demo-members';
import { addOverduePileBook, seedDemoWheel } from './demo-wheel';
import { seedDemoChat } from './seed-demo-chat';
import { seedDemoOpinions } from './seed-demo-opinions';

type RunningServer = Pick<ScratchServer, 'clock' | 'context' | 'url'>;

export interface DemoCommunity {
  /** `name` is the part of the member's address before the @. */
  getMember: (name: string) => MemberClient;
  getBook: (title: string) => { id: string; title: string; authors: string[] };
}

function getOrThrow<Value>(map: Map<string, Value>, key: string): Value {
  const value = map.get(key);
  if (!value) {
    throw new Error(`The demo data refers to "${key}", which does not exist.`);
  }
  return value;
}

export async function hasMembers(database: Database): Promise<boolean> {
  const rows = await database
    .selectFrom('member')
    .select('id')
    .limit(1)
    .execute();
  return rows.length > 0;
}

/** Creates the demo members, then fills their wheels and rooms through the API. */
export async function seedDemoCommunity(
  server: RunningServer,
): Promise<DemoCommunity> {
  const books = await server.context.database
    .selectFrom('book')
    .select(['id', 'title', 'authors'])
    .execute();
  const booksByTitle = new Map(books.map((book) => [book.title, book]));
  const clientsByEmail = new Map<string, MemberClient>();
  const community: DemoCommunity = {
    getBook: (title) => getOrThrow(booksByTitle, title),
    getMember: (name) => getOrThrow(clientsByEmail, `${name}@demo.example`),
  };

  for (const member of DEMO_MEMBERS) {
    const client = await createMemberClient(server.context, server.url, member);
    await client.api.members.updateProfile.mutate(member);
    await seedDemoWheel(client, member, community.getBook);
    clientsByEmail.set(member.email, client);
  }
  await addOverduePileBook(
    community.getMember('ada'),
    community.getBook('Great Expectations'),
  );
  await seedDemoOpinions(community.getMember);
  await runAdminCommand(server.context, ['grant', DEMO_MEMBERS[0].email]);
  await seedDemoChat({ clock: server.clock, ...community });
  return community;
}
