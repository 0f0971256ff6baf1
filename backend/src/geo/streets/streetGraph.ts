import type { Coordinates } from '@thenabouts/domain';

import { appendToGroup } from '../collections';
import type { StreetTileTable } from '../geoTables';
import { decodeTile, type StreetEdge } from './streetEdge';
import { getTileId, listTileIds } from './tileGrid';

type TileLoader = (tileIds: number[]) => Promise<StreetTileTable[]>;

/** The part of the street network that one request has loaded so far. */
export class StreetGraph {
  private readonly storedTiles = new Map<number, string>();
  private readonly edgesByTileId = new Map<number, StreetEdge[]>();
  private readonly adjacencyByTileId = new Map<number, Map<number, StreetEdge[]>>();

  constructor(private readonly loadTiles: TileLoader) {}

  isLoaded(position: Coordinates): boolean {
    return this.storedTiles.has(getTileId(position));
  }

  async loadAround(center: Coordinates, radiusM: number): Promise<void> {
    const missingIds = listTileIds(center, radiusM).filter((id) => !this.storedTiles.has(id));
    if (missingIds.length === 0) return;
    const tiles = await this.loadTiles(missingIds);
    for (const id of missingIds) this.storedTiles.set(id, '[]');
    for (const { id, edges } of tiles) this.storedTiles.set(id, edges);
  }

  /** Includes every edge within `radiusM`, along with farther ones and repeats. */
  async listEdgesAround(center: Coordinates, radiusM: number): Promise<StreetEdge[]> {
    await this.loadAround(center, radiusM);
    return listTileIds(center, radiusM).flatMap((tileId) => this.getTileEdges(tileId));
  }

  /** The walkable edges that meet at `node`, whose `position` must be loaded. */
  listEdgesAt(node: number, position: Coordinates): StreetEdge[] {
    const tileId = getTileId(position);
    let adjacency = this.adjacencyByTileId.get(tileId);
    if (!adjacency) {
      adjacency = new Map();
      for (const edge of this.getTileEdges(tileId)) {
        if (edge.component === null) continue;
        appendToGroup(adjacency, edge.startNode, edge);
        appendToGroup(adjacency, edge.endNode, edge);
      }
      this.adjacencyByTileId.set(tileId, adjacency);
    }
    return adjacency.get(node) ?? [];
  }

  private getTileEdges(tileId: number): StreetEdge[] {
    const edges =
      this.edgesByTileId.get(tileId) ?? decodeTile(this.storedTiles.get(tileId) ?? '[]');
    this.edgesByTileId.set(tileId, edges);
    return edges;
  }
}
