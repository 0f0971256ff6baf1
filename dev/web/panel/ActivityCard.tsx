import { useStore } from 'zustand';

import { formatCount } from '@/utils/format';

import { activityStore, type ResourceName } from '../simulator/activityStore';
import { Card } from './controls';

const RESOURCE_LABELS: [ResourceName, string][] = [
  ['location', 'GPS'],
  ['motion', 'motion sensors'],
  ['compass', 'compass'],
  ['camera', 'camera'],
  ['keepAwake', 'wake lock'],
];

/** What the app last asked of the phone. */
export function ActivityCard() {
  const activity = useStore(activityStore);
  const { subscriptionCounts, settingsOpenCount } = activity;
  const resourcesInUse = RESOURCE_LABELS.filter(([name]) => subscriptionCounts[name] > 0);
  const rows = {
    'In use': resourcesInUse.map(([, label]) => label).join(', ') || 'nothing',
    Haptic: activity.haptics.at(-1),
    Spoken: activity.announcements.at(-1),
    Opened: activity.openedUrls.at(-1),
    Clipboard: activity.copiedTexts.at(-1),
    Preferences: settingsOpenCount > 0 && `opened ${formatCount(settingsOpenCount, 'time')}`,
  };

  return (
    <Card title="Activity" icon="pulse">
      {Object.entries(rows).map(
        ([label, value]) =>
          value && (
            <div key={label} className="row">
              {label}
              <input readOnly aria-label={label} title={value} value={value} />
            </div>
          ),
      )}
    </Card>
  );
}
