import { getDistanceBand } from '@thenabouts/domain';
import { useStore } from 'zustand';

import { activityStore } from '../simulator/activityStore';
import { faceTarget, jumpToDistance } from '../simulator/movement';
import { Chip } from './controls';
import { JUMP_DISTANCES_M } from './PositionCard';
import { useSelectedDistanceM } from './useSelectedDistanceM';

/** The three steps that reveal a memory, with the current one highlighted. */
export function GettingStarted() {
  const distanceM = useSelectedDistanceM();
  const isCameraOpen = useStore(activityStore, (state) => state.subscriptionCounts.camera > 0);
  const hasSelection = distanceM !== null;
  const isTooFar = hasSelection && getDistanceBand(distanceM) !== 'camera';

  return (
    <ol className="steps">
      <li aria-current={!hasSelection && !isCameraOpen && 'step'}>
        <h2>Pick a memory</h2>
        <p>Tap an amber pin close to the blue dot.</p>
      </li>
      <li aria-current={hasSelection && !isCameraOpen && 'step'}>
        <h2>Look through the phone</h2>
        {isTooFar ? (
          <Chip onClick={() => jumpToDistance(JUMP_DISTANCES_M.camera)}>Take me there first</Chip>
        ) : (
          <p>Tap the amber button on the memory’s card.</p>
        )}
      </li>
      <li aria-current={isCameraOpen && 'step'}>
        <h2>Aim for one second</h2>
        {isCameraOpen && hasSelection ? (
          <p>
            Drag, or <Chip onClick={() => faceTarget()}>Aim for me</Chip>
          </p>
        ) : (
          <p>Drag the picture until the dot is in the arc.</p>
        )}
      </li>
    </ol>
  );
}
