import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table block (
      blocker uuid not null references member on delete cascade,
      blocked uuid not null references member on delete cascade,
      primary key (blocker, blocked),
      check (blocker <> blocked)
    );
    create index on block (blocked, blocker);

    -- The only definition of which entries count as shared.
    create view shareable_entry as
      select member_id, book_id, state
      from wheel_entry
      where state in ('reading', 'shelf') and not is_private;

    create function shared_books(viewer uuid, other uuid)
    returns table (book_id uuid) language sql stable as $$
      select book_id
      from shareable_entry as own
      join shareable_entry as theirs using (book_id)
      where own.member_id = viewer and theirs.member_id = other
    $$;

    -- The only definition of who is hidden from whom. An id may repeat.
    create function hidden_members(viewer uuid)
    returns table (member_id uuid) language sql stable as $$
      select blocked from block where blocker = viewer
      union all
      select blocker from block where blocked = viewer
      union all
      select id from member
      where display_name is null or suspended_at is not null
    $$;
    create index member_hidden_idx on member (id)
      where display_name is null or suspended_at is not null;

    -- Tells the People index that an account was deleted, without storing its id.
    create table member_deletion (
      xid xid8 primary key default pg_current_xact_id()
    );
    create function record_member_deletion() returns trigger
    language plpgsql as $$
    begin
      insert into member_deletion default values on conflict do nothing;
      return null;
    end $$;
    create trigger member_deleted after delete on member
      for each row execute function record_member_deletion();
  `.execute(database);
}
