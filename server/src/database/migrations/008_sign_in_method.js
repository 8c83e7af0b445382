import { sql } from 'kysely'

export async function up (database) {
  await sql`
    alter table auth_tokens
      add column sign_in_method text not null default 'code' check (sign_in_method in ('code', 'sso'));
  `.execute(database)
}
