import { computeRelativeBearingDeg } from '@thenabouts/domain';

import type { Sighting } from '@/models/sighting';

export interface MarkerGroup {
  /** The nearest member, which gives the marker its bearing and its label. */
  primary: Sighting;
  /** Nearest first, `primary` included. */
  members: Sighting[];
  /** 0 is the row next to the horizon. */
  rowIndex: number;
}

/**
 * Stacks markers in `rowCount` rows, nearest memory first, so that two in one row are at least
 * `minSeparationDeg` apart. A memory without a free row joins the closest top-row marker. The
 * layout depends on bearings only, so turning the phone never rearranges it.
 */
export function layOutMarkers(
  sightings: readonly Sighting[],
  rowCount: number,
  minSeparationDeg: number,
): MarkerGroup[] {
  const rowIndices = Array.from({ length: rowCount }, (_, index) => index);
  const groups: MarkerGroup[] = [];

  for (const sighting of [...sightings].sort((left, right) => left.distanceM - right.distanceM)) {
    const computeSeparationDeg = ({ primary }: MarkerGroup) =>
      Math.abs(computeRelativeBearingDeg(primary.bearingDeg, sighting.bearingDeg));
    const neighbors = groups
      .filter((group) => computeSeparationDeg(group) < minSeparationDeg)
      .sort((left, right) => computeSeparationDeg(left) - computeSeparationDeg(right));
    const rowIndex = rowIndices.find((index) =>
      neighbors.every((group) => group.rowIndex !== index),
    );
    if (rowIndex !== undefined) groups.push({ primary: sighting, members: [sighting], rowIndex });
    else neighbors.find((group) => group.rowIndex === rowCount - 1)?.members.push(sighting);
  }
  return groups;
}
