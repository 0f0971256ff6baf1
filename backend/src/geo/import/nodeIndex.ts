import type { LngLat } from '@thenabouts/domain';

import type { OsmNode } from '../osm/elements';
import { isBlockingBarrier } from '../osm/streetTags';
import { UNITS_PER_DEGREE } from '../streets/streetEdge';

const NODE_STATE = { missing: 0, passable: 1, barrier: 2 };

/**
 * The nodes that the imported ways refer to, numbered from 0. Typed arrays hold a node in 17 bytes,
 * and have no limit of 2^24 entries as a Map has.
 */
export class NodeIndex {
  private readonly sortedIds: Float64Array;
  private readonly coordinates: Int32Array;
  private readonly states: Uint8Array;

  constructor(ways: readonly { refs: readonly number[] }[]) {
    const ids = new Float64Array(ways.reduce((count, { refs }) => count + refs.length, 0));
    let offset = 0;
    for (const { refs } of ways) {
      ids.set(refs, offset);
      offset += refs.length;
    }
    let uniqueCount = 0;
    for (const id of ids.sort()) {
      if (id !== ids[uniqueCount - 1]) ids[uniqueCount++] = id;
    }
    this.sortedIds = ids.slice(0, uniqueCount);
    this.coordinates = new Int32Array(2 * uniqueCount);
    this.states = new Uint8Array(uniqueCount);
  }

  get size(): number {
    return this.sortedIds.length;
  }

  /** Returns -1 for a node that no imported way refers to. */
  findIndex(id: number): number {
    let low = 0;
    let high = this.size;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((this.sortedIds[middle] ?? Infinity) < id) low = middle + 1;
      else high = middle;
    }
    return this.sortedIds[low] === id ? low : -1;
  }

  storeNode({ id, lat, lon, tags }: OsmNode): void {
    const index = this.findIndex(id);
    if (index < 0) return;
    this.coordinates[2 * index] = Math.round(lon * UNITS_PER_DEGREE);
    this.coordinates[2 * index + 1] = Math.round(lat * UNITS_PER_DEGREE);
    this.states[index] = tags && isBlockingBarrier(tags) ? NODE_STATE.barrier : NODE_STATE.passable;
  }

  /** Undefined for a node that the extract lacks. */
  getPosition(index: number): LngLat | undefined {
    if (this.states[index] === NODE_STATE.missing) return undefined;
    const lng = this.coordinates[2 * index] ?? 0;
    const lat = this.coordinates[2 * index + 1] ?? 0;
    return [lng / UNITS_PER_DEGREE, lat / UNITS_PER_DEGREE];
  }

  isBarrier(index: number): boolean {
    return this.states[index] === NODE_STATE.barrier;
  }
}
