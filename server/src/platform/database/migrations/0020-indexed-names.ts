import { sql, type Kysely } from 'kysely';

/** The People index holds display names and covers, so their changes are recorded. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    drop trigger member_visibility_changed on member;
    create trigger member_changed
      before update of display_name, suspended_at on member
      for each row when (
        (old.display_name, old.suspended_at is null)
          is distinct from (new.display_name, new.suspended_at is null)
      ) execute function stamp_wheel_xid();

    drop trigger book_changed on book;
    -- A column list would miss the wording that the trigger title_hidden replaces.
    create trigger book_changed
      after update on book
      for each row when (
        (old.title, old.authors, old.series, old.series_number, old.genre, old.cover_url)
          is distinct from
        (new.title, new.authors, new.series, new.series_number, new.genre, new.cover_url)
      ) execute function record_book_change();
  `.execute(database);
}
