import { sql } from 'kysely';

import type { DatabaseTransaction, Queryable } from '../../database/database';
import { appendToGroup } from '../collections';
import type { PlaceNameTable } from '../geoTables';
import { InvalidExtractError, type OsmSource } from '../osm/elements';
import { encodeEdge, type StreetEdge } from '../streets/streetEdge';
import { listPathTileIds } from '../streets/tileGrid';
import { createEdgeBuilder } from './buildEdges';
import { createPlaceRowBuilder } from './placeRows';
import { readExtract } from './readExtract';

const BATCH_SIZE = 5000;

export interface ImportSummary {
  walkableLengthM: number;
  placeCount: number;
}

async function stageEdges(transaction: DatabaseTransaction, edges: StreetEdge[]): Promise<void> {
  const edgesByTileId = new Map<number, string[]>();
  for (const edge of edges) {
    const json = encodeEdge(edge);
    for (const tileId of listPathTileIds(edge.path)) appendToGroup(edgesByTileId, tileId, json);
  }
  const edgeLists = Array.from(edgesByTileId.values(), (tileEdges) => tileEdges.join());
  await sql`
    insert into staged_edges
    select * from unnest(${[...edgesByTileId.keys()]}::bigint[], ${edgeLists}::text[])
  `.execute(transaction);
}

async function insertPlaceNames(transaction: DatabaseTransaction, rows: PlaceNameTable[]) {
  await sql`
    insert into place_names (lat, lng, rank, is_alias, label, words, search_text)
    select * from json_to_recordset(${JSON.stringify(rows)}) as place_name(
      lat float8, lng float8, rank smallint, "isAlias" boolean, label text, words text,
      "searchText" text
    )
  `.execute(transaction);
}

/**
 * Replaces all street data in one transaction. `onWriteProgress` receives the fraction written,
 * once `source` has been read.
 */
export async function importStreets(
  database: Queryable,
  source: OsmSource,
  onWriteProgress?: (fraction: number) => void,
): Promise<ImportSummary> {
  const { streets, nodes, places } = await readExtract(source);
  const buildEdges = createEdgeBuilder(streets, nodes);
  const buildPlaceRows = createPlaceRowBuilder(places);
  const summary = { walkableLengthM: 0, placeCount: places.length };

  let writtenCount = 0;
  async function writeInBatches<Item>(items: Item[], writeBatch: (batch: Item[]) => Promise<void>) {
    for (let start = 0; start < items.length; start += BATCH_SIZE) {
      const batch = items.slice(start, start + BATCH_SIZE);
      await writeBatch(batch);
      writtenCount += batch.length;
      onWriteProgress?.(writtenCount / (streets.length + places.length));
    }
  }

  await database.transaction().execute(async (transaction) => {
    // This lock mode and DELETE, unlike TRUNCATE, let readers use the old data until the commit.
    await sql`
      lock table street_tiles, place_names in exclusive mode;
      delete from street_tiles;
      delete from place_names;
      create temporary table staged_edges (tile_id bigint, edges text) on commit drop;
      alter table staged_edges alter column edges set storage external;
    `.execute(transaction);

    await writeInBatches(streets, (batch) => {
      const edges = batch.flatMap(buildEdges);
      for (const { component, lengthM } of edges) {
        if (component !== null) summary.walkableLengthM += lengthM;
      }
      return stageEdges(transaction, edges);
    });
    if (summary.walkableLengthM === 0) {
      throw new InvalidExtractError(
        'has no walkable streets. It may be truncated, or filtered to other features.',
      );
    }
    await sql`
      insert into street_tiles (id, edges)
      select tile_id, '[' || string_agg(edges, ',') || ']' from staged_edges group by tile_id
    `.execute(transaction);

    await writeInBatches(places, (batch) =>
      insertPlaceNames(transaction, batch.flatMap(buildPlaceRows)),
    );
    await sql`
      select gin_clean_pending_list('place_names_trigram_index');
      analyze street_tiles (id), place_names (search_text);
    `.execute(transaction);
  });
  return summary;
}
