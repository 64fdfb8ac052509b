import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- PL/pgSQL keeps its plans. A SQL function is planned again for each statement.
    create or replace function blocked_members(viewer uuid)
    returns uuid[] language plpgsql stable as $$
    begin
      return array(
        select blocked from block where blocker = viewer
        union
        select blocker from block where blocked = viewer
        order by 1
      );
    end $$;

    create or replace function chat_epoch(viewer uuid)
    returns text language plpgsql stable as $$
    begin
      return md5(concat_ws(
        ' ',
        extract(epoch from pg_postmaster_start_time()),
        pg_relation_filepath('room'),
        blocked_members(viewer)
      ));
    end $$;
  `.execute(database);
}
