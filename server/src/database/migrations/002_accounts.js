import { sql } from 'kysely'

export async function up (database) {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      auth_subject text not null unique, -- the verified sign-in address; email is only a contact detail
      name text not null default '',
      email text,
      phone text,
      company_name text,
      disabled_at timestamptz,
      expiry_reminder_sent_at timestamptz,
      created_at timestamptz not null
    );

    create table logos (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      object_key text not null unique,
      wrapped_data_key bytea not null,
      content_type text not null,
      created_at timestamptz not null
    );
    create index on logos (user_id);

    alter table users add column logo_id uuid references logos;
    create index on users (logo_id);

    create table entitlements (
      user_id uuid primary key references users on delete cascade,
      trial_ends_at timestamptz not null,
      is_subscribed boolean not null default false,
      renews_at timestamptz,
      source text not null default 'store',
      subscription_id text unique,
      receipt text
    );
    create index on entitlements (renews_at) where is_subscribed;

    create table recipients (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      name text not null,
      email text,
      phone text,
      is_default boolean not null default false,
      check (email is not null or phone is not null)
    );
    create index on recipients (user_id);

    create table auth_tokens (
      token_hash bytea primary key,
      user_id uuid not null references users on delete cascade,
      sign_in_method text not null check (sign_in_method in ('code', 'sso')),
      expires_at timestamptz not null
    );
    create index on auth_tokens (user_id);

    create table sign_in_codes (
      email text primary key,
      code_hash text not null,
      guess_count integer not null,
      expires_at timestamptz not null
    );

    create table sso_requests (
      state_hash bytea primary key,
      domain text not null,
      nonce text not null,
      provider_code_verifier text not null,
      app_code_challenge text not null,
      expires_at timestamptz not null
    );

    create table sso_codes (
      code_hash bytea primary key,
      email text not null,
      app_code_challenge text not null,
      expires_at timestamptz not null
    );
  `.execute(database)
}
