import { sql } from 'kysely'

export async function up (database) {
  await sql`
    create table root_key (
      id integer primary key default 1 check (id = 1),
      wrapped_key bytea not null,
      created_at timestamptz not null default now()
    );

    -- rate-limiter-flexible defines these columns and their order.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `.execute(database)
}
