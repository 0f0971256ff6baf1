import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  // Chromium would load its address bar's pages for each context, a third of a page's CPU time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // This list replaces Playwright's own, so it repeats what affects input, shutdown or the network.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

function findChromium() {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(', ')}. Install Chromium.`);
  }
  return executablePath;
}

export function launchChromium() {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      // A phone lets an app start playback without a tap.
      '--autoplay-policy=no-user-gesture-required',
      `--disable-features=${DISABLED_FEATURES.join()}`,
    ],
  });
}
