import { measureLength, type Vector } from '../../../town/plane';
import type { TownPlan } from '../../townPlan';
import { createBackdrop } from './backdrop';
import { createBuildingShapes } from './buildingShapes';
import { createGroundCover, createTerrain } from './ground';
import {
  createLazySceneObject,
  createSceneObject,
  EYE_HEIGHT_M,
  type Scene,
  type SceneObject,
} from './scene';
import { listFurniture } from './streetFurniture';
import { listVisibleBuildings } from './visibleBuildings';

const FURNITURE_DISTANCE_M = { min: 2, max: 160 };
const FURNITURE_RADIUS_M = 9;

function createUprightObjects(plan: TownPlan, viewpoint: Vector): SceneObject[] {
  const buildings = listVisibleBuildings(plan.buildings, viewpoint).map(
    ({ building, distanceM, isShapeVisible }) => ({
      distanceM,
      ...createLazySceneObject(
        [...building.center, building.heightM],
        building.radiusM + building.heightM,
        () => createBuildingShapes(building, viewpoint, distanceM).filter(isShapeVisible),
      ),
    }),
  );
  const furniture = listFurniture(plan)
    .map(({ position, createShapes }) => ({
      distanceM: measureLength([viewpoint, position]),
      ...createLazySceneObject([...position, FURNITURE_RADIUS_M / 2], FURNITURE_RADIUS_M, () =>
        createShapes(viewpoint),
      ),
    }))
    .filter(
      ({ distanceM }) =>
        distanceM > FURNITURE_DISTANCE_M.min && distanceM < FURNITURE_DISTANCE_M.max,
    );
  return [...buildings, ...furniture].sort((left, right) => right.distanceM - left.distanceM);
}

/** Everything that can be seen from `viewpoint` in any direction. A null `plan` gives open country. */
export function buildScene(plan: TownPlan | null, viewpoint: Vector): Scene {
  const objects = [...createBackdrop(viewpoint), createTerrain(viewpoint)].map(createSceneObject);
  if (plan) {
    objects.push(...createGroundCover(plan, viewpoint), ...createUprightObjects(plan, viewpoint));
  }
  return { eye: [...viewpoint, EYE_HEIGHT_M], objects };
}
