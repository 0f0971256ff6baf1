import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table media_items (
      memory_id uuid not null references memories on delete cascade,
      id uuid not null,
      kind text not null check (kind in ('image', 'audio', 'video', 'text')),
      storage_path text unique,
      text_content text,
      mime_type text not null,
      size_bytes integer not null,
      duration_sec integer,
      width_px integer,
      height_px integer,
      sort_order integer not null,
      insertion_order bigint generated always as identity,
      primary key (memory_id, id),
      check ((kind = 'text') = (storage_path is null)),
      check ((kind = 'text') = (text_content is not null))
    );

    create table unreferenced_files (
      storage_path text primary key,
      created_at timestamptz not null default now()
    );

    create function record_unreferenced_file() returns trigger language plpgsql as $$
    begin
      insert into unreferenced_files values (old.storage_path) on conflict do nothing;
      return null;
    end $$;

    create trigger media_items_record_unreferenced_file after delete on media_items
      for each row when (old.storage_path is not null)
      execute function record_unreferenced_file();
  `.execute(database);
}
