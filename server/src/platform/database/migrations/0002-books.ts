import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table book (
      id uuid primary key default gen_random_uuid(),
      work_key text,
      isbn13 text,
      title text not null,
      authors text[] not null,
      year integer,
      cover_url text,
      source text not null
    );
  `.execute(database);
}
