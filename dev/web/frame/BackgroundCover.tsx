import { useStore } from 'zustand';

import { setForeground, systemStore } from '../simulator/systemStore';

export function BackgroundCover() {
  const isForeground = useStore(systemStore, (system) => system.isForeground);
  if (isForeground) return null;
  return (
    <div className="system-scrim">
      <div className="system-alert">
        <p>Thenabouts is in the background.</p>
        <button type="button" onClick={() => setForeground(true)}>
          Return to the app
        </button>
      </div>
    </div>
  );
}
