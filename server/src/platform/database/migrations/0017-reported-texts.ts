import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table report
      drop constraint report_subject_check,
      add check (subject in (
        'member', 'roomMessage', 'groupMessage', 'directMessage',
        'note', 'review', 'title'
      )),
      add entry_id uuid,
      add book_id uuid,
      add book_title text;
    update report set book_id = book.id, book_title = book.title
    from room_message
    join book on book.id = room_message.book_id
    where room_message.id = report.message_id
      and (book.source <> 'manual' or exists (
        select from wheel_entry
        where wheel_entry.book_id = book.id and not is_private
      ));

    create table report_mail (
      report_id bigint not null references report on delete cascade,
      admin_id uuid not null references member on delete cascade,
      attempt_count integer not null default 0,
      next_attempt_at timestamptz not null,
      primary key (admin_id, report_id)
    );

    -- The triggers below enforce an admin's decision on write, so no query
    -- that reads a note, a review or a title needs a filter for it.
    create table hidden_text (
      member_id uuid not null references member on delete cascade,
      text_hash bytea not null,
      primary key (member_id, text_hash)
    );
    create function hash_text(body text)
    returns bytea language sql stable as $$
      select sha256(convert_to(body, 'UTF8'))
    $$;
    create function is_text_hidden(author_id uuid, body text)
    returns boolean language sql stable as $$
      select exists (
        select from hidden_text
        where member_id = author_id and text_hash = hash_text(body)
      )
    $$;
    create function unshare_hidden_texts() returns trigger
    language plpgsql as $$
    begin
      if exists (select from hidden_text where member_id = new.member_id) then
        new.is_note_shared := new.is_note_shared
          and not is_text_hidden(new.member_id, new.note);
        new.is_review_shared := new.is_review_shared
          and not is_text_hidden(new.member_id, new.review);
      end if;
      return new;
    end $$;
    create trigger text_shared before insert or update on wheel_entry
      for each row when (new.is_note_shared or new.is_review_shared)
      execute function unshare_hidden_texts();

    alter table book add is_title_hidden boolean not null default false;
    create function replace_hidden_wording() returns trigger
    language plpgsql as $$
    begin
      new.title := 'Hidden title';
      new.authors := '{}';
      new.series := null;
      new.series_number := null;
      new.search_vector := '';
      return new;
    end $$;
    create trigger title_hidden before update on book
      for each row when (new.is_title_hidden)
      execute function replace_hidden_wording();
  `.execute(database);
}
