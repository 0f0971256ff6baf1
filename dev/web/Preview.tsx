import './preview.css';

import { useEffect, useMemo, useState } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { themes } from '@/constants/theme';
import { PaletteContext } from '@/contexts/AppearanceContext';

import { App } from '../../app/App';
import { PageVariables } from './frame/PageVariables';
import { PhoneFrame } from './frame/PhoneFrame';
import { computePhoneLayout } from './frame/phoneLayout';
import { SimulatorPanel } from './panel/SimulatorPanel';
import { AppObserver } from './simulator/appObserver';
import { watchInputControls } from './simulator/inputControls';
import { services } from './standIns/services';

// A constant element, so that a render of the frame or the panel never renders the app.
const app = (
  <App services={services}>
    <AppObserver />
  </App>
);

export function Preview() {
  const theme = useColorScheme() === 'dark' ? themes.dark : themes.light;
  const { width, height } = useWindowDimensions();
  const layout = useMemo(() => computePhoneLayout(width, height), [width, height]);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const togglePanel = layout.isFramed ? undefined : () => setIsPanelOpen(!isPanelOpen);
  useEffect(() => watchInputControls(), []);

  return (
    <PaletteContext value={theme}>
      <PageVariables theme={theme} layout={layout} />
      <div className={layout.isFramed ? 'preview framed' : 'preview'}>
        <PhoneFrame layout={layout} onTogglePanel={togglePanel}>
          {app}
        </PhoneFrame>
        {(layout.isFramed || isPanelOpen) && <SimulatorPanel onClose={togglePanel} />}
      </div>
    </PaletteContext>
  );
}
