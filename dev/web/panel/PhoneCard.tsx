import { OVERLAY_MAX_FONT_SCALE } from '@/constants/theme';

import { defaultSettings, updateSettings } from '../simulator/settingsStore';
import { setForeground } from '../simulator/systemStore';
import { Card, Chip, SettingSegments, SettingSwitch } from './controls';

function resetPhone() {
  updateSettings(defaultSettings);
  window.location.reload();
}

export function PhoneCard() {
  return (
    <Card title="Phone" icon="phone-portrait">
      <SettingSwitch label="Network" name="isOnline" />
      <SettingSwitch label="Camera works" name="isCameraAvailable" />
      <SettingSwitch label="Navigation app installed" name="isMapApplicationInstalled" />
      <SettingSwitch label="Screen reader" name="isScreenReaderEnabled" />
      <SettingSegments
        label="Platform"
        name="platform"
        options={[
          ['ios', 'iOS'],
          ['android', 'Android'],
        ]}
      />
      <SettingSegments
        label="Type size"
        name="fontScale"
        options={[
          [1, 'Normal'],
          [OVERLAY_MAX_FONT_SCALE, 'Large'],
        ]}
      />
      <div className="chips">
        <Chip onClick={() => setForeground(false)}>Leave the app</Chip>
        <Chip onClick={resetPhone}>Reset simulator</Chip>
      </div>
    </Card>
  );
}
