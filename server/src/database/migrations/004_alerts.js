import { sql } from 'kysely'

export async function up (database) {
  await sql`
    create table alerts (
      id uuid primary key default gen_random_uuid(),
      report_id uuid not null references reports on delete cascade,
      recipient_id uuid not null, -- no foreign key: the delivery record outlives a deleted recipient
      recipient_name text,
      address text,
      channel text not null check (channel in ('email', 'sms')),
      state text not null default 'pending' check (state in ('pending', 'sent', 'failed')),
      provider_id text,
      error text,
      attempt_count integer not null default 0,
      next_attempt_at timestamptz,
      unique (report_id, recipient_id, channel)
    );
    create index on alerts (next_attempt_at) where state = 'pending';

    create table alert_quotas (
      user_id uuid primary key references users on delete cascade,
      alert_count integer not null,
      resets_at timestamptz not null
    );
  `.execute(database)
}
