import type { Coordinates, DistanceBand } from '@thenabouts/domain';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { previewConfig } from '../previewConfig';
import { observedAppStore } from '../simulator/appObserver';
import { jumpToDistance, setPosition } from '../simulator/movement';
import { settingsStore } from '../simulator/settingsStore';
import { walkToTarget } from '../simulator/walking';
import { Card, Chip, SegmentedControl, SettingSwitch } from './controls';

export const JUMP_DISTANCES_M: Record<DistanceBand, number> = {
  camera: 60,
  walk: 450,
  drive: 3000,
};

export function PositionCard() {
  const selectedMemory = useStore(observedAppStore, (app) => app.selectedMemory);
  const position = useStore(settingsStore, (settings) => settings.position);
  const [walkTarget, setWalkTarget] = useState<Coordinates | null>(null);
  const isWalking = walkTarget !== null;

  useEffect(() => {
    if (!walkTarget) return;
    const controller = new AbortController();
    void walkToTarget(walkTarget, controller.signal).then(() => {
      if (!controller.signal.aborted) setWalkTarget(null);
    });
    return () => controller.abort();
  }, [walkTarget]);

  return (
    <Card title="Position" icon="navigate" detail="W A S D to step">
      <p className="secondary">
        {selectedMemory ? 'Distance from the selected memory' : 'Select a memory to jump near it'}
      </p>
      <div className="chips">
        {Object.values(JUMP_DISTANCES_M).map((distanceM) => (
          <Chip
            key={distanceM}
            disabled={!selectedMemory || isWalking}
            onClick={() => jumpToDistance(distanceM)}
          >
            {distanceM < 1000 ? `${distanceM} m` : `${distanceM / 1000} km`}
          </Chip>
        ))}
      </div>
      <div className="chips">
        <Chip
          disabled={!selectedMemory && !isWalking}
          aria-pressed={isWalking}
          onClick={() => setWalkTarget(isWalking ? null : selectedMemory)}
        >
          Go on foot
        </Chip>
        <Chip disabled={isWalking} onClick={() => setPosition(previewConfig.townCenter)}>
          Town centre
        </Chip>
      </div>
      <SegmentedControl
        label="GPS error"
        options={[5, 25, 80].map((accuracyM) => [accuracyM, `±${accuracyM} m`])}
        value={position.accuracyM}
        onChange={(accuracyM) => setPosition({ ...position, accuracyM })}
      />
      <SettingSwitch label="GPS signal" name="isLocationAvailable" />
    </Card>
  );
}
