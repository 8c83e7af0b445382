import { sql } from 'kysely'

export async function up (database) {
  await sql`
    create extension if not exists unaccent;

    -- An index needs an immutable function, and unaccent is declared only stable.
    create function remove_accents(input text) returns text language sql immutable parallel safe
      return unaccent('unaccent', input);

    drop index reports_by_job_name;
    create index reports_by_job_name on reports
      using gin (user_id, remove_accents(job_name) gin_trgm_ops) with (fastupdate = off);
  `.execute(database)
}
