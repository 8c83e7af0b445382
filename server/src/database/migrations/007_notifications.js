import { sql } from 'kysely'

export async function up (database) {
  await sql`
    -- A row exists from the insertion of a comment until the reporter has been emailed about it.
    create table comment_notifications (
      comment_id uuid primary key references comments on delete cascade,
      report_id uuid not null references reports on delete cascade
    );
    create index on comment_notifications (report_id);
  `.execute(database)
}
