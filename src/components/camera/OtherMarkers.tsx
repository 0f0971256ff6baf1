import { toDegrees, type NearbyMemory } from '@thenabouts/domain';
import { memo } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { space } from '@/constants/theme';
import type { CameraPose } from '@/models/pose';
import type { Sighting } from '@/models/sighting';
import { layOutMarkers } from '@/services/capture/markerLayout';
import type { Viewport } from '@/services/capture/projection';

import {
  FIRST_ROW_OFFSET,
  GROUP_MARKER_WIDTH,
  GroupMarker,
  MARKER_ROW_HEIGHT,
} from './GroupMarker';

const MAX_ROW_COUNT = 3;

interface OtherMarkersProps {
  sightings: Sighting[];
  pose: SharedValue<CameraPose | null>;
  viewport: Viewport;
  /** The height at the top of the screen that the rows keep clear while the phone is upright. */
  topInset: number;
  /** Receives every memory that the pressed marker stands for. */
  onPress: (memories: NearbyMemory[]) => void;
}

export const OtherMarkers = memo(function OtherMarkers({
  sightings,
  pose,
  viewport,
  topInset,
  onPress,
}: OtherMarkersProps) {
  const freeHeight = viewport.height / 2 - topInset - FIRST_ROW_OFFSET;
  const rowCount = Math.max(1, Math.min(MAX_ROW_COUNT, Math.floor(freeHeight / MARKER_ROW_HEIGHT)));
  const minSeparationDeg = toDegrees((GROUP_MARKER_WIDTH + space.xs) / viewport.focalLength);

  // Higher rows come first, so that their stems pass behind the labels below.
  return layOutMarkers(sightings, rowCount, minSeparationDeg)
    .sort((left, right) => right.rowIndex - left.rowIndex)
    .map((group) => (
      <GroupMarker
        key={group.primary.memory.id}
        group={group}
        pose={pose}
        viewport={viewport}
        onPress={() => onPress(group.members.map(({ memory }) => memory))}
      />
    ));
});
