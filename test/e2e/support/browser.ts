import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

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
    // A phone lets an app start playback without a tap.
    args: ['--autoplay-policy=no-user-gesture-required'],
  });
}
