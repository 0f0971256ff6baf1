import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table profiles (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      display_name text not null,
      is_moderator boolean not null default false,
      created_at timestamptz(3) not null default now(),
      digest_sent_at timestamptz(3)
    );
    create index profiles_moderator_index on profiles (id) where is_moderator;

    create table sign_in_codes (
      code_hash bytea primary key,
      email text not null,
      expires_at timestamptz(3) not null
    );

    create table sessions (
      token_hash bytea primary key,
      profile_id uuid not null references profiles on delete cascade,
      expires_at timestamptz(3) not null
    );
    create index sessions_profile_index on sessions (profile_id);

    create table rate_limits (
      key_hash bytea primary key,
      hit_expiries timestamptz(3)[] not null
    );

    create type memory_status as enum ('draft', 'pending', 'active', 'rejected');
    create sequence memory_revisions;

    create table memories (
      id uuid primary key,
      owner_id uuid not null references profiles on delete cascade,
      status memory_status not null,
      lat double precision not null check (lat between -90 and 90),
      lng double precision not null check (lng between -180 and 180),
      era_year integer,
      title text not null,
      place_label text,
      media_kinds text[] not null,
      -- The same formula as projectPosition in memories/nearbyProjection.ts. Adding a full turn
      -- rounds a tiny angle to 0, where PostgreSQL would raise an underflow error.
      position point not null generated always as (point(
        6371008.8 * tan(radians((90 - abs(lat)) / 2)) * cos(radians(lng + 360)),
        6371008.8 * tan(radians((90 - abs(lat)) / 2)) * sin(radians(lng + 360))
      )) stored,
      revision bigint not null default nextval('memory_revisions'),
      created_at timestamptz(3) not null,
      updated_at timestamptz(3) not null,
      submitted_at timestamptz(3),
      activated_at timestamptz(3),
      author_name text not null,
      body text not null,
      reject_reason text,
      last_reviewed_snapshot jsonb,
      check (status <> 'pending' or submitted_at is not null)
    );
    create index memories_nearby_index on memories using spgist (position) where status = 'active';
    create index memories_queue_index on memories (submitted_at, id) where status = 'pending';
    create index memories_owner_index on memories (owner_id);

    create table first_submissions (
      memory_id uuid primary key,
      revision bigint not null
    );

    create table history_entries (
      id bigint generated always as identity primary key,
      memory_id uuid not null references memories on delete cascade,
      from_status memory_status not null,
      to_status memory_status not null,
      reason text,
      moderator_id uuid references profiles on delete set null,
      created_at timestamptz(3) not null
    );
    create index history_entries_memory_index on history_entries (memory_id, id);
    create index history_entries_moderator_index on history_entries (moderator_id)
      where moderator_id is not null;

    create table reports (
      id bigint generated always as identity primary key,
      memory_id uuid not null references memories on delete cascade,
      reason text not null,
      created_at timestamptz(3) not null
    );
    create index reports_memory_index on reports (memory_id, created_at);
  `.execute(database);
}
