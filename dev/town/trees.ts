import { MAIN_STREETS, SQUARE_NAME, TREE_ROWS } from './plan';
import { densifyLine, listSegments, offsetPoint, type Vector } from './plane';
import type { RandomGenerator } from './random';

const TREE_SPACING_M = 21;
const PATH_OFFSET_M = 8;

/** Trees in the plan's rows and beside the park's paths. */
export function createTrees(random: RandomGenerator): { position: Vector; heightM: number }[] {
  const rowPositions = TREE_ROWS.flatMap((row) => densifyLine(row, TREE_SPACING_M));
  const pathPositions = MAIN_STREETS.filter(
    ({ streetClass, name }) => streetClass === 'footway' && name !== SQUARE_NAME,
  )
    .flatMap(({ line }) => listSegments(densifyLine(line, TREE_SPACING_M)).slice(2))
    .map((segment) => offsetPoint(segment, 0, -PATH_OFFSET_M));
  return [...rowPositions, ...pathPositions].map((position) => ({
    position,
    heightM: Math.round(random(7, 11)),
  }));
}
