import { sql } from 'kysely'

export async function up (database) {
  await sql`
    create table comments (
      id uuid primary key default gen_random_uuid(),
      -- Orders comments even when the clocks of two servers differ.
      sequence_number bigint generated always as identity,
      report_id uuid not null references reports on delete cascade,
      author_name text not null,
      body text not null,
      video_time_s integer check (video_time_s >= 0),
      ip_hash text not null,
      created_at timestamptz not null
    );

    create index comments_report_id_index on comments (report_id, sequence_number);

    create function reject_comment_update () returns trigger language plpgsql as $$
    begin
      raise exception 'comment % is immutable', old.id;
    end $$;

    create trigger comments_immutable before update on comments
      for each row execute function reject_comment_update();
  `.execute(database)
}
