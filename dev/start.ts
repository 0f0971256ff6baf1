import 'dotenv/config';

import { once } from 'node:events';

import { exitWithError } from '../backend/src/operatorError';
import { readDevSettings, type DevSettings } from './backend/devSettings';
import { startDevBackend } from './backend/startDevBackend';
import { assertPreviewPortFree, startBundler, waitForBundler } from './bundler';
import type { DevProject } from './expoCli';
import { TEST_LOGIN_LABELS, TEST_LOGIN_ROLES, TEST_LOGINS } from './testLogins';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

function formatSummary(project: DevProject, settings: DevSettings): string {
  const formatRow = (label: string, value: string) => `  ${label.padEnd(15)}${value}`;
  const isPhone = project === 'phone';
  return [
    '',
    isPhone
      ? 'Thenabouts is running. Open the development build on the phone and enter the Metro URL.'
      : 'Thenabouts is running. Open the preview in a browser.',
    formatRow(isPhone ? 'Metro' : 'Preview', settings.previewUrl),
    formatRow('API', settings.publicUrl),
    '',
    `Test logins, one tap each in ${isPhone ? 'the developer menu (shake the phone)' : 'the simulator panel'}:`,
    ...TEST_LOGIN_ROLES.map((role) => formatRow(TEST_LOGIN_LABELS[role], TEST_LOGINS[role].email)),
    '',
    settings.isLoopback
      ? 'Listening on this computer only.'
      : 'Listening on the local network: anyone on it can use the test logins and read the inbox.',
    'Press Ctrl-C to stop.',
    '',
  ].join('\n');
}

async function runDevServers(project: DevProject): Promise<never> {
  const settings = readDevSettings(project, process.env);
  await assertPreviewPortFree(settings);
  const backend = await startDevBackend(settings);

  console.log('Starting the bundler. Its first build takes about a minute.');
  const bundler = startBundler(project, settings, backend.townCenter);
  const bundlerExit = once(bundler, 'exit');
  for (const event of [...STOP_SIGNALS, 'exit']) process.on(event, () => bundler.kill());
  waitForBundler(project, settings).then(
    () => console.log(formatSummary(project, settings)),
    (error: unknown) => bundler.killed || exitWithError(error),
  );

  await bundlerExit;
  await backend.stop();
  process.exit(bundler.killed ? 0 : 1);
}

await runDevServers(process.argv[2] === 'phone' ? 'phone' : 'web').catch(exitWithError);
