import { useStore } from 'zustand';

import { activityStore } from '../simulator/activityStore';

/** Says for a moment what a phone would have opened. A new key restarts the animation. */
export function HandoffBanner() {
  const openedUrls = useStore(activityStore, (activity) => activity.openedUrls);
  const settingsOpenCount = useStore(activityStore, (activity) => activity.settingsOpenCount);
  return (
    <>
      {openedUrls.length > 0 && (
        <div key={`url-${openedUrls.length}`} className="handoff-banner">
          A phone would now open {openedUrls.at(-1)}
        </div>
      )}
      {settingsOpenCount > 0 && (
        <div key={`settings-${settingsOpenCount}`} className="handoff-banner">
          A phone would now show the app’s permissions. Change them in the simulator.
        </div>
      )}
    </>
  );
}
