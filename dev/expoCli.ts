import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** No network access, no DevTools download, and no file of the project rewritten. */
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

export type DevProject = 'web' | 'phone';

/** Runs Expo's CLI in dev/web or dev/phone. `options.env` is added to this process's environment. */
export function spawnExpo(
  project: DevProject,
  args: string[],
  options: SpawnOptions,
): ChildProcess {
  // Makes `--localhost` listen on 127.0.0.1 also where that name resolves to ::1 first.
  return spawn(process.execPath, ['--dns-result-order=ipv4first', EXPO_CLI_PATH, ...args], {
    ...options,
    cwd: path.join(import.meta.dirname, project),
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...options.env },
  });
}
