import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table block (
      blocker uuid not null references member on delete cascade,
      blocked uuid not null references member on delete cascade,
      primary key (blocker, blocked)
    );
    create index on block (blocked, blocker);
  `.execute(database);
}
