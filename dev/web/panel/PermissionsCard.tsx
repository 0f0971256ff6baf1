import { useStore } from 'zustand';

import type { PermissionStatus } from '@/models/device';

import { settingsStore, type PermissionName } from '../simulator/settingsStore';
import { simulator } from '../simulator/simulator';
import { Card, SegmentedControl } from './controls';

const PERMISSION_LABELS: [PermissionName, string][] = [
  ['location', 'Location'],
  ['camera', 'Camera'],
  ['microphone', 'Microphone'],
  ['mediaLibrary', 'Library'],
];
const STATUS_OPTIONS: [PermissionStatus, string][] = [
  ['granted', 'Granted'],
  ['undetermined', 'Ask'],
  ['denied', 'Denied'],
];

export function PermissionsCard() {
  const permissions = useStore(settingsStore, (settings) => settings.permissions);
  return (
    <Card title="Permissions" icon="lock-closed">
      {PERMISSION_LABELS.map(([name, label]) => (
        <SegmentedControl
          key={name}
          label={label}
          options={STATUS_OPTIONS}
          value={permissions[name]}
          onChange={(status) => simulator.setPermission(name, status)}
        />
      ))}
    </Card>
  );
}
