import type { Lighting } from '../renderer/renderScene';
import { normalizeVector, type Vector } from '../renderer/vector';

export function createDaylight(towardSun: Vector, visibilityM = 260): Lighting {
  return {
    sunDirection: normalizeVector(towardSun),
    sunColor: [2.1, 1.8, 1.35],
    zenithColor: [0.2, 0.42, 0.72],
    horizonColor: [0.86, 0.88, 0.86],
    cloudColor: [1.5, 1.42, 1.3],
    visibilityM,
  };
}

export const DUSK: Lighting = {
  sunDirection: normalizeVector([0.8, 0.3, -0.5]),
  sunColor: [0.34, 0.17, 0.1],
  zenithColor: [0.02, 0.06, 0.19],
  horizonColor: [0.3, 0.22, 0.26],
  cloudColor: [0.3, 0.15, 0.17],
  visibilityM: 170,
};
