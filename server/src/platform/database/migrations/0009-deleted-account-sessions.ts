import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table deleted_account_session (
      id uuid primary key,
      expires_at timestamptz not null
    );
  `.execute(database);
}
