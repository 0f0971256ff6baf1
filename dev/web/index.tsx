import { registerRootComponent } from 'expo';

import { createSessionStore } from '@/stores/sessionStore';

import { Preview } from './Preview';
import { previewConfig } from './previewConfig';
import { isFirstLaunch } from './simulator/settingsStore';
import { simulator } from './simulator/simulator';
import { services } from './standIns/services';

async function launchPreview() {
  const { initialSession } = previewConfig;
  if (isFirstLaunch && initialSession) {
    await createSessionStore(services).getState().startSession(initialSession);
  }
  registerRootComponent(Preview);
}

window.simulator = simulator;
void launchPreview();
