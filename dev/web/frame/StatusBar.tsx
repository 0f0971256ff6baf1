import Ionicons from '@expo/vector-icons/Ionicons';
import { useStore } from 'zustand';

import type { IconName } from '@/components/common';

import { settingsStore } from '../simulator/settingsStore';

/** With `onTogglePanel` the camera cutout is the simulator's button: no app control is under it. */
export function StatusBar({ onTogglePanel }: { onTogglePanel?: () => void }) {
  const isOnline = useStore(settingsStore, (settings) => settings.isOnline);
  const networkIcons: IconName[] = isOnline ? ['cellular', 'wifi'] : ['airplane'];
  return (
    <div className="status-bar">
      <span aria-hidden>9:41</span>
      {onTogglePanel ? (
        <button type="button" className="camera-cutout" onClick={onTogglePanel}>
          Simulator
        </button>
      ) : (
        <div className="camera-cutout" />
      )}
      <span aria-hidden>
        {networkIcons.map((name) => (
          <Ionicons key={name} name={name} size={16} color="currentColor" />
        ))}
        <Ionicons name="battery-full" size={24} color="currentColor" />
      </span>
    </div>
  );
}
