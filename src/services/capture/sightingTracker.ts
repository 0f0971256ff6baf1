import {
  computeBearingDeg,
  computeDistanceM,
  normalizeSignedAngleDeg,
  type NearbyMemory,
} from '@thenabouts/domain';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { PositionFix } from '@/models/location';
import type { Sighting } from '@/models/sighting';

import { createPositionSmoother } from './positionSmoother';

/** Bounds on the GPS error within which the user counts as standing on the spot. */
const MIN_SPOT_RADIUS_M = 5;
const MAX_SPOT_RADIUS_M = 50;
/** Hysteresis: the user leaves the spot this far beyond its radius. */
const SPOT_EXIT_MARGIN_M = 3;
/** A smaller change of bearing moves a marker by less than a pixel. */
const BEARING_RESOLUTION_DEG = 0.01;

function isWithinGpsError(position: PositionFix, memory: NearbyMemory, marginM = 0): boolean {
  const radiusM = Math.min(MAX_SPOT_RADIUS_M, Math.max(MIN_SPOT_RADIUS_M, position.accuracyM));
  return computeDistanceM(position, memory) <= radiusM + marginM;
}

/** Returns `previous` itself if nothing has changed. */
function computeSighting(
  memory: NearbyMemory,
  fix: PositionFix,
  smoothedPosition: PositionFix,
  previous: Sighting | undefined,
): Sighting {
  const sighting = {
    memory,
    distanceM: computeDistanceM(fix, memory),
    bearingDeg: computeBearingDeg(smoothedPosition, memory),
    isOnSpot: isWithinGpsError(fix, memory, previous?.isOnSpot ? SPOT_EXIT_MARGIN_M : 0),
  };
  if (!previous) return sighting;

  const changeDeg = Math.abs(normalizeSignedAngleDeg(sighting.bearingDeg - previous.bearingDeg));
  const isBearingNoise = sighting.isOnSpot || isWithinGpsError(smoothedPosition, memory);
  if (isBearingNoise || changeDeg < BEARING_RESOLUTION_DEG) {
    sighting.bearingDeg = previous.bearingDeg;
  }
  return shallow(sighting, previous) ? previous : sighting;
}

interface SightingState {
  /** One for each memory, in the same order; empty without a fix. */
  sightings: Sighting[];
  setFix: (fix: PositionFix | null) => void;
  setMemories: (memories: NearbyMemory[]) => void;
}

export function createSightingTracker() {
  return createStore<SightingState>((set, get) => {
    const smoother = createPositionSmoother(updateSightings);
    let latestFix: PositionFix | null = null;
    let trackedMemories: NearbyMemory[] = [];

    function updateSightings() {
      const fix = latestFix;
      const position = smoother.getPosition();
      const previousById = new Map(get().sightings.map((entry) => [entry.memory.id, entry]));
      const sightings =
        fix && position
          ? trackedMemories.map((memory) =>
              computeSighting(memory, fix, position, previousById.get(memory.id)),
            )
          : [];
      if (!shallow(sightings, get().sightings)) set({ sightings });
    }

    return {
      sightings: [],
      setFix: (fix) => {
        if (fix === latestFix) return;
        latestFix = fix;
        smoother.addFix(fix);
        updateSightings();
      },
      setMemories: (memories) => {
        trackedMemories = memories;
        updateSightings();
      },
    };
  });
}
