// A bounding volume hierarchy over triangles, split by the surface area heuristic.
import type { Material } from './materials';
import type { Triangle } from './Mesh';
import { computeCross, computeDot, subtractVectors, type Vector } from './vector';

const AXES = [0, 1, 2] as const;
const BIN_COUNT = 8;
const MAX_LEAF_SIZE = 4;
const MIN_HIT_DISTANCE = 1e-4;

class Bounds {
  minX = Infinity;
  minY = Infinity;
  minZ = Infinity;
  maxX = -Infinity;
  maxY = -Infinity;
  maxZ = -Infinity;

  includePoint(x: number, y: number, z: number): void {
    this.minX = Math.min(this.minX, x);
    this.minY = Math.min(this.minY, y);
    this.minZ = Math.min(this.minZ, z);
    this.maxX = Math.max(this.maxX, x);
    this.maxY = Math.max(this.maxY, y);
    this.maxZ = Math.max(this.maxZ, z);
  }

  computeArea(): number {
    const [x, y, z] = [this.maxX - this.minX, this.maxY - this.minY, this.maxZ - this.minZ];
    return x * y + y * z + z * x;
  }
}

export interface Face {
  origin: Vector;
  edge1: Vector;
  edge2: Vector;
  /** `edge1` × `edge2`, not normalized. */
  normal: Vector;
  center: Vector;
  bounds: Bounds;
  material: Material;
}

export interface BvhNode {
  bounds: Bounds;
  faces: Face[];
  axis: (typeof AXES)[number];
  low: BvhNode | null;
  high: BvhNode | null;
}

export interface Hit {
  distance: number;
  face: Face | null;
}

function mergeBounds(items: { bounds: Bounds }[]): Bounds {
  const merged = new Bounds();
  for (const { bounds } of items) {
    merged.includePoint(bounds.minX, bounds.minY, bounds.minZ);
    merged.includePoint(bounds.maxX, bounds.maxY, bounds.maxZ);
  }
  return merged;
}

function groupIntoBins(faces: Face[], axis: BvhNode['axis']) {
  const min = faces.reduce((value, face) => Math.min(value, face.center[axis]), Infinity);
  const max = faces.reduce((value, face) => Math.max(value, face.center[axis]), -Infinity);
  const bins = Array.from({ length: BIN_COUNT }, (): Face[] => []);
  for (const face of faces) {
    bins[Math.floor(((face.center[axis] - min) / (max - min + 1e-6)) * BIN_COUNT)]?.push(face);
  }
  return bins
    .filter((bin) => bin.length > 0)
    .map((bin) => ({ faces: bin, bounds: mergeBounds(bin) }));
}

function buildNode(faces: Face[]): BvhNode {
  const node: BvhNode = { bounds: mergeBounds(faces), faces, axis: 0, low: null, high: null };
  if (faces.length <= MAX_LEAF_SIZE) return node;
  let bestCost = Infinity;
  let bestSides: { faces: Face[] }[][] = [];
  for (const axis of AXES) {
    const bins = groupIntoBins(faces, axis);
    for (let splitIndex = 1; splitIndex < bins.length; splitIndex++) {
      const sides = [bins.slice(0, splitIndex), bins.slice(splitIndex)];
      let cost = 0;
      for (const side of sides) {
        cost +=
          mergeBounds(side).computeArea() * side.reduce((sum, bin) => sum + bin.faces.length, 0);
      }
      if (cost < bestCost) [bestCost, bestSides, node.axis] = [cost, sides, axis];
    }
  }
  const [low, high] = bestSides.map((side) =>
    buildNode(([] as Face[]).concat(...side.map((bin) => bin.faces))),
  );
  if (low && high) [node.low, node.high, node.faces] = [low, high, []];
  return node;
}

export function buildBvh(triangles: Triangle[]): BvhNode {
  const faces = triangles.map(({ vertices, material }): Face => {
    const bounds = new Bounds();
    for (const vertex of vertices) bounds.includePoint(...vertex);
    const edge1 = subtractVectors(vertices[1], vertices[0]);
    const edge2 = subtractVectors(vertices[2], vertices[0]);
    const center: Vector = [
      (bounds.minX + bounds.maxX) / 2,
      (bounds.minY + bounds.maxY) / 2,
      (bounds.minZ + bounds.maxZ) / 2,
    ];
    const normal = computeCross(edge1, edge2);
    return { origin: vertices[0], edge1, edge2, normal, center, bounds, material };
  });
  return buildNode(faces.filter(({ normal }) => computeDot(normal, normal) > 1e-14));
}

export function joinBvhs(low: BvhNode, high: BvhNode): BvhNode {
  return { bounds: mergeBounds([low, high]), faces: [], axis: 0, low, high };
}

/** The Möller–Trumbore test. Updates `hit` if `face` is nearer. */
function intersectFace(face: Face, origin: Vector, direction: Vector, hit: Hit): void {
  const scale = 1 / computeDot(direction, face.normal);
  const x = face.origin[0] - origin[0];
  const y = face.origin[1] - origin[1];
  const z = face.origin[2] - origin[2];
  const distance = (x * face.normal[0] + y * face.normal[1] + z * face.normal[2]) * scale;
  if (!(distance > MIN_HIT_DISTANCE && distance < hit.distance)) return;
  const crossX = y * direction[2] - z * direction[1];
  const crossY = z * direction[0] - x * direction[2];
  const crossZ = x * direction[1] - y * direction[0];
  const u = (crossX * face.edge2[0] + crossY * face.edge2[1] + crossZ * face.edge2[2]) * scale;
  const v = -(crossX * face.edge1[0] + crossY * face.edge1[1] + crossZ * face.edge1[2]) * scale;
  if (u < 0 || v < 0 || u + v > 1) return;
  hit.distance = distance;
  hit.face = face;
}

const traversalStack: BvhNode[] = [];

export function findNearestHit(root: BvhNode, origin: Vector, direction: Vector): Hit {
  const hit: Hit = { distance: Infinity, face: null };
  const inverseX = 1 / direction[0];
  const inverseY = 1 / direction[1];
  const inverseZ = 1 / direction[2];
  let stackSize = 1;
  traversalStack[0] = root;
  while (stackSize > 0) {
    const { bounds, faces, axis, low, high } = traversalStack[--stackSize] ?? root;
    let near = ((inverseX > 0 ? bounds.minX : bounds.maxX) - origin[0]) * inverseX;
    let far = ((inverseX > 0 ? bounds.maxX : bounds.minX) - origin[0]) * inverseX;
    const nearY = ((inverseY > 0 ? bounds.minY : bounds.maxY) - origin[1]) * inverseY;
    const farY = ((inverseY > 0 ? bounds.maxY : bounds.minY) - origin[1]) * inverseY;
    const nearZ = ((inverseZ > 0 ? bounds.minZ : bounds.maxZ) - origin[2]) * inverseZ;
    const farZ = ((inverseZ > 0 ? bounds.maxZ : bounds.minZ) - origin[2]) * inverseZ;
    near = Math.max(near, nearY, nearZ, 0);
    far = Math.min(far, farY, farZ, hit.distance);
    if (near > far + 1e-9) continue;
    if (low && high) {
      traversalStack[stackSize++] = direction[axis] > 0 ? high : low;
      traversalStack[stackSize++] = direction[axis] > 0 ? low : high;
    } else {
      for (const face of faces) intersectFace(face, origin, direction, hit);
    }
  }
  return hit;
}
