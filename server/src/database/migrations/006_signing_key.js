import { sql } from 'kysely'

export async function up (database) {
  await sql`
    create table signing_keys (
      id integer primary key default 1 check (id = 1),
      wrapped_private_key bytea not null
    )
  `.execute(database)
}
