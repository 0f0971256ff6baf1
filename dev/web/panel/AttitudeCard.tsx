import { computeBearingDeg, normalizeAzimuthDeg } from '@thenabouts/domain';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import { observedAppStore } from '../simulator/appObserver';
import { startTurnDrag } from '../simulator/inputControls';
import { faceTarget } from '../simulator/movement';
import { settingsStore, watchSetting } from '../simulator/settingsStore';
import { Card, Chip, SettingSegments, SettingSwitch } from './controls';

const DIAL_DEG_PER_PX = 1;

export function AttitudeCard() {
  const selectedMemory = useStore(observedAppStore, (app) => app.selectedMemory);
  const position = useStore(settingsStore, (settings) => settings.position);
  const coneRef = useRef<SVGPathElement>(null);
  const readoutRef = useRef<HTMLSpanElement>(null);

  // Written to the DOM directly, so that turning the phone causes no React render on the page.
  useEffect(
    () =>
      watchSetting('attitude', ({ azimuthDeg, pitchDeg }) => {
        coneRef.current?.setAttribute('transform', `rotate(${azimuthDeg})`);
        readoutRef.current?.replaceChildren(
          `Heading ${normalizeAzimuthDeg(Math.round(azimuthDeg))}°, tilt ${Math.round(pitchDeg)}°`,
        );
      }),
    [],
  );

  return (
    <Card title="Direction" icon="compass" detail="Drag, or arrow keys">
      <div className="dial-row">
        <svg
          className="dial"
          data-testid="attitude-dial"
          viewBox="-40 -40 80 80"
          aria-hidden
          onPointerDown={(event) => startTurnDrag(event.nativeEvent, DIAL_DEG_PER_PX)}
        >
          <circle r={40} fill="var(--control)" />
          <path
            ref={coneRef}
            d="M0 0-13-38a40 40 0 0 1 26 0z"
            fill="var(--position)"
            opacity={0.3}
          />
          <text y={-24}>N</text>
          <circle r={5} fill="var(--position)" stroke="white" strokeWidth={2} />
          {selectedMemory && (
            <circle
              cy={-32}
              r={4.5}
              fill="var(--accent)"
              transform={`rotate(${computeBearingDeg(position, selectedMemory)})`}
            />
          )}
        </svg>
        <div>
          <span ref={readoutRef} className="secondary" />
          <Chip disabled={!selectedMemory} onClick={() => faceTarget()}>
            Face the selected memory
          </Chip>
        </div>
      </div>
      <SettingSegments
        label="Sensors"
        name="sensorSet"
        options={[
          ['full', 'All'],
          ['compassOnly', 'Compass'],
          ['none', 'None'],
        ]}
      />
      <SettingSwitch label="Hand shake" name="hasHandShake" />
      <SettingSwitch label="Magnetic disturbance" name="hasMagneticDisturbance" />
    </Card>
  );
}
