import type { PlanStreet } from './plan';
import { interpolatePoint, listSegments, type Segment, type Vector } from './plane';

const TOLERANCE = 1e-6;

/** The fraction of `segment` at which `other` crosses or touches it. */
function findIntersection([a, b]: Segment, [c, d]: Segment): number | undefined {
  const determinant = (b[0] - a[0]) * (d[1] - c[1]) - (b[1] - a[1]) * (d[0] - c[0]);
  if (Math.abs(determinant) < TOLERANCE) return undefined;
  const fraction = ((c[0] - a[0]) * (d[1] - c[1]) - (c[1] - a[1]) * (d[0] - c[0])) / determinant;
  const otherFraction =
    ((c[0] - a[0]) * (b[1] - a[1]) - (c[1] - a[1]) * (b[0] - a[0])) / determinant;
  const isInterior = fraction > TOLERANCE && fraction < 1 - TOLERANCE;
  return isInterior && Math.abs(otherFraction - 0.5) < 0.5 + TOLERANCE ? fraction : undefined;
}

/** Gives each street a vertex wherever another street crosses it or ends on it. */
export function insertJunctions(streets: PlanStreet[]): PlanStreet[] {
  const allSegments = streets.flatMap(({ line }) => listSegments(line));

  function listVertices(segment: Segment): Vector[] {
    const junctions = allSegments
      .map((other) => findIntersection(segment, other))
      .filter((fraction) => fraction !== undefined)
      .sort((left, right) => left - right)
      .filter((fraction, index, sorted) => fraction - (sorted[index - 1] ?? 0) > TOLERANCE)
      .map((fraction) => interpolatePoint(segment, fraction));
    return [segment[0], ...junctions];
  }

  return streets.map((street) => ({
    ...street,
    line: [...listSegments(street.line).flatMap(listVertices), ...street.line.slice(-1)],
  }));
}
