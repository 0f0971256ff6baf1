/** Metres: x to the right, y up, z away from the viewer. */
export type Vector = readonly [x: number, y: number, z: number];
/** Linear light, where 1 is white. */
export type Rgb = readonly [red: number, green: number, blue: number];

export function addScaled(base: Vector, offset: Vector, factor: number): Vector {
  return [base[0] + offset[0] * factor, base[1] + offset[1] * factor, base[2] + offset[2] * factor];
}

export function subtractVectors(left: Vector, right: Vector): Vector {
  return addScaled(left, right, -1);
}

export function scaleVector(vector: Vector, factor: number): Vector {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

export function multiplyVectors(left: Vector, right: Vector): Vector {
  return [left[0] * right[0], left[1] * right[1], left[2] * right[2]];
}

export function mixVectors(from: Vector, to: Vector, fraction: number): Vector {
  return addScaled(scaleVector(from, 1 - fraction), to, fraction);
}

export function computeDot(left: Vector, right: Vector): number {
  return left[0] * right[0] + left[1] * right[1] + left[2] * right[2];
}

export function computeCross(left: Vector, right: Vector): Vector {
  return [
    left[1] * right[2] - left[2] * right[1],
    left[2] * right[0] - left[0] * right[2],
    left[0] * right[1] - left[1] * right[0],
  ];
}

export function normalizeVector(vector: Vector): Vector {
  return scaleVector(vector, 1 / Math.sqrt(computeDot(vector, vector)));
}

/** Maps two numbers in [0, 1) to a uniformly distributed unit vector. */
export function mapToSphere(height: number, turn: number): Vector {
  const y = 2 * height - 1;
  const radius = Math.sqrt(1 - y * y);
  return [radius * Math.cos(2 * Math.PI * turn), y, radius * Math.sin(2 * Math.PI * turn)];
}
