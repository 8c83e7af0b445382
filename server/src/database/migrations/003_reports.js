import { sql } from 'kysely'

const createTables = sql`
  create extension if not exists pg_trgm;
  create extension if not exists btree_gin;
  create extension if not exists unaccent;

  -- An index needs an immutable function, and unaccent is declared only stable.
  create function remove_accents(input text) returns text language sql immutable parallel safe
    return unaccent('unaccent', input);

  create type report_state as enum ('uploading', 'processing', 'published', 'expired');

  create table reports (
    id uuid primary key,
    user_id uuid not null references users on delete cascade,
    public_token text not null unique,
    state report_state not null default 'uploading',
    mode text not null check (mode in ('live', 'hq')),
    job_name text,
    recorded_at timestamptz not null,
    time_zone text not null default 'UTC',
    clock_offset_s bigint, -- The phone's clock minus the server's.
    lat double precision,
    lng double precision,
    accuracy_m double precision,
    is_location_mocked boolean not null default false,
    recipient_ids uuid[] not null,
    original_recipient_ids uuid[] not null default '{}', -- As of completion, before a resend adds any.
    sender_snapshot jsonb,
    logo_id uuid references logos,
    is_logo_visible boolean not null default false,
    duration_s integer,
    size_bytes bigint,
    sha256 text,
    segment_hashes text[], -- The phone's hashes, until completion has checked report_objects against them.
    probe jsonb,
    wrapped_data_key bytea,
    manifest bytea,
    manifest_signature bytea,
    created_at timestamptz not null,
    updated_at timestamptz not null, -- The phone's last write of the metadata or digest.
    received_at timestamptz,
    published_at timestamptz,
    expires_at timestamptz,
    first_viewed_at timestamptz,
    expiry_reminder_sent_at timestamptz,
    comment_email_sent_at timestamptz,
    check ((lat is null) = (lng is null))
  );

  create index reports_by_user on reports (user_id, recorded_at desc, id desc);
  create index reports_by_job_name on reports
    using gin (user_id, remove_accents(job_name) gin_trgm_ops) with (fastupdate = off);
  create index reports_by_state on reports (state, expires_at);
  create index reports_by_logo on reports (logo_id) where logo_id is not null;

  create table report_objects (
    report_id uuid not null references reports on delete cascade,
    kind text not null check (kind in ('original', 'rendition', 'poster', 'map')),
    index integer not null,
    object_key text not null unique,
    size_bytes integer not null,
    sha256 text not null,
    created_at timestamptz not null,
    primary key (report_id, kind, index)
  );
`

const protectReports = sql`
  create function protect_report() returns trigger language plpgsql as $$
  declare
    writable text[] := '{recipient_ids, first_viewed_at, expiry_reminder_sent_at, comment_email_sent_at}';
    set_at_publication text[] := '{state, published_at, expires_at, is_logo_visible, manifest, manifest_signature}';
    refused_column text;
  begin
    if old.state = 'processing' and new.state = 'published' then
      writable := writable || set_at_publication;
    elsif old.state = 'published' and new.state = 'expired' then
      writable := writable || '{state}';
    end if;

    select key into refused_column
    from jsonb_each(to_jsonb(new)) as new_column join jsonb_each(to_jsonb(old)) as old_column using (key)
    where new_column.value <> old_column.value
      and key <> all (writable)
      and not (new.state = 'expired' and new_column.value = 'null');
    if found then
      raise integrity_constraint_violation using constraint = 'report_immutable',
        message = format('report %s is %s, so its %s cannot change', old.id, old.state, refused_column);
    end if;
    return new;
  end $$;

  create trigger protect_report before update on reports
    for each row when (old.state <> 'uploading') execute function protect_report();
`

const protectSegments = sql`
  create function protect_segment() returns trigger language plpgsql as $$
  declare
    report record;
  begin
    -- A cascade from a deleted report finds no row here, so account closure passes.
    for report in select id, state from reports where id in (old.report_id, new.report_id) for share loop
      if report.state <> 'uploading' and not (report.state = 'expired' and tg_op = 'DELETE') then
        raise integrity_constraint_violation using constraint = 'report_immutable',
          message = format('report %s is %s, so its segments cannot change', report.id, report.state);
      end if;
    end loop;
    return coalesce(new, old);
  end $$;

  create trigger protect_inserted_segment before insert on report_objects
    for each row when (new.kind = 'original') execute function protect_segment();
  create trigger protect_updated_segment before update on report_objects
    for each row when ('original' in (old.kind, new.kind)) execute function protect_segment();
  create trigger protect_deleted_segment before delete on report_objects
    for each row when (old.kind = 'original') execute function protect_segment();
`

export async function up (database) {
  await createTables.execute(database)
  await protectReports.execute(database)
  await protectSegments.execute(database)
}
