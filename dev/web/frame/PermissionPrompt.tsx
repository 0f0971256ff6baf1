import { useStore } from 'zustand';

import { writePermission } from '../simulator/permissions';
import type { PermissionName } from '../simulator/settingsStore';
import { systemStore } from '../simulator/systemStore';

const RESOURCE_NAMES: Record<PermissionName, string> = {
  location: 'your location',
  camera: 'the camera',
  microphone: 'the microphone',
  mediaLibrary: 'your photos',
};

export function PermissionPrompt() {
  const permissionName = useStore(systemStore, (system) => system.promptQueue[0]);
  if (!permissionName) return null;
  return (
    <div className="system-scrim">
      <div className="system-alert" role="alertdialog" data-testid="permission-prompt">
        <p>Let Thenabouts use {RESOURCE_NAMES[permissionName]}?</p>
        <button type="button" onClick={() => writePermission(permissionName, 'denied')}>
          Deny
        </button>
        <button type="button" onClick={() => writePermission(permissionName, 'granted')}>
          Allow
        </button>
      </div>
    </div>
  );
}
