import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table import_job
      add skipped_indexes integer[] not null default '{}',
      add filled_count integer not null default 0,
      add made_private_count integer not null default 0,
      add left_five_count integer not null default 0,
      add inherited_count integer not null default 0,
      add fills jsonb not null default '[]';
  `.execute(database);
}
