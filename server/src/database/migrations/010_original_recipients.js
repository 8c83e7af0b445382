import { sql } from 'kysely'

export async function up (database) {
  await sql`
    -- recipient_ids as of completion, before any resend adds to it.
    alter table reports add column original_recipient_ids uuid[] not null default '{}';
  `.execute(database)
}
