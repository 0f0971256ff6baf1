/** A position on the town plan, in metres east and north of the centre. */
export type Vector = readonly [x: number, y: number];
export type Segment = readonly [start: Vector, end: Vector];
/** A linear function of position; the half-plane is where it is not negative. */
export type HalfPlane = (point: Vector) => number;

export function measureLength([start, end]: Segment): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

export function interpolatePoint([start, end]: Segment, fraction: number): Vector {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

/** The point `alongM` from the segment's start and `leftM` to its left. */
export function offsetPoint(segment: Segment, alongM: number, leftM: number): Vector {
  const [start, end] = segment;
  const lengthM = measureLength(segment);
  const unitX = (end[0] - start[0]) / lengthM;
  const unitY = (end[1] - start[1]) / lengthM;
  return [start[0] + unitX * alongM - unitY * leftM, start[1] + unitY * alongM + unitX * leftM];
}

/** Distance from the segment's line, positive on its left. */
export function measureLeftDistance(segment: Segment, [x, y]: Vector): number {
  const [start, end] = segment;
  const cross = (end[0] - start[0]) * (y - start[1]) - (end[1] - start[1]) * (x - start[0]);
  return cross / measureLength(segment);
}

export function listSegments(line: readonly Vector[]): Segment[] {
  return line.flatMap((start, index): Segment[] => {
    const end = line[index + 1];
    return end ? [[start, end]] : [];
  });
}

export function closeRing(polygon: readonly Vector[]): Vector[] {
  return [...polygon, ...polygon.slice(0, 1)];
}

/** Polygons are convex and counter-clockwise, so their interior is left of each edge. */
export function listEdges(polygon: readonly Vector[]): Segment[] {
  return listSegments(closeRing(polygon));
}

export function measureArea(polygon: readonly Vector[]): number {
  return listEdges(polygon).reduce((sum, [a, b]) => sum + (a[0] * b[1] - b[0] * a[1]) / 2, 0);
}

export function computeMeanPoint(points: readonly Vector[]): Vector {
  return [
    points.reduce((sum, [x]) => sum + x, 0) / points.length,
    points.reduce((sum, [, y]) => sum + y, 0) / points.length,
  ];
}

/** The point where `segment` crosses the half-plane's boundary, as a list of none or one. */
export function findCrossing(segment: Segment, halfPlane: HalfPlane): Vector[] {
  const startValue = halfPlane(segment[0]);
  const endValue = halfPlane(segment[1]);
  return startValue * endValue < 0
    ? [interpolatePoint(segment, startValue / (startValue - endValue))]
    : [];
}

export function clipPolygon(polygon: readonly Vector[], halfPlane: HalfPlane): readonly Vector[] {
  if (polygon.every((point) => halfPlane(point) >= 0)) return polygon;
  return listEdges(polygon).flatMap((edge) => [
    ...(halfPlane(edge[0]) >= 0 ? [edge[0]] : []),
    ...findCrossing(edge, halfPlane),
  ]);
}

export function insetPolygon(polygon: readonly Vector[], insetM: number): readonly Vector[] {
  return listEdges(polygon).reduce(
    (inset, edge) => clipPolygon(inset, (point) => measureLeftDistance(edge, point) - insetM),
    polygon,
  );
}

/** Adds vertices so that no segment is longer than `maxLengthM`. */
export function densifyLine(line: readonly Vector[], maxLengthM: number): Vector[] {
  const leadingPoints = listSegments(line).flatMap((segment) => {
    const length = Math.ceil(measureLength(segment) / maxLengthM);
    return Array.from({ length }, (_, index) => interpolatePoint(segment, index / length));
  });
  return [...leadingPoints, ...line.slice(-1)];
}

/** An ellipse whose radius varies by the fraction `irregularity`. */
export function createOval([x, y]: Vector, radii: Vector, irregularity: number): Vector[] {
  const vertexCount = 40;
  return Array.from({ length: vertexCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    const scale = 1 + irregularity * (Math.sin(2 * angle + x) + 0.7 * Math.sin(3 * angle + y));
    return [x + radii[0] * scale * Math.cos(angle), y + radii[1] * scale * Math.sin(angle)];
  });
}

export function findMinimum<Item>(items: readonly Item[], getValue: (item: Item) => number): Item {
  return items.reduce((best, item) => (getValue(item) < getValue(best) ? item : best));
}
