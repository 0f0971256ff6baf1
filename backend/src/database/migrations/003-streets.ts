import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists pg_trgm;

    create table street_tiles (
      id bigint primary key,
      edges text not null
    );
    -- Uncompressed, because a route reads dozens of tiles.
    alter table street_tiles alter column edges set storage external;

    create table place_names (
      lat double precision not null,
      lng double precision not null,
      rank smallint not null,
      is_alias boolean not null,
      label text collate "C" not null,
      words text collate "C" not null,
      search_text text collate "C" not null
    );
    -- Unlike a B-tree, this index takes a value of any length.
    create index place_names_prefix_index on place_names using spgist (search_text);
    create index place_names_trigram_index on place_names using gin (search_text gin_trgm_ops);
  `.execute(database);
}
