import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import { setTimeout } from 'node:timers/promises';

import type { Coordinates } from '@thenabouts/domain';

import { OperatorError } from '../backend/src/operatorError';
import type { DevSettings } from './backend/devSettings';
import { spawnExpo, type DevProject } from './expoCli';

const POLL_INTERVAL_MS = 200;

/** Without this check Expo would offer another port, or skip the server if it cannot ask. */
export async function assertPreviewPortFree({ previewPort }: DevSettings): Promise<void> {
  const server = net.createServer().listen(previewPort, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      code === 'EADDRINUSE'
        ? `Port ${previewPort} is in use. Stop the program that listens on it, or set PREVIEW_PORT to a free port.`
        : `Cannot listen on PREVIEW_PORT=${previewPort} (${code}). Set it to another port.`,
    );
  }
  await once(server.close(), 'close');
}

/** Starts Metro for dev/web or dev/phone. */
export function startBundler(
  project: DevProject,
  { previewPort, isLoopback, publicHost, publicUrl: apiUrl }: DevSettings,
  townCenter: Coordinates,
): ChildProcess {
  const args = ['start', '--port', String(previewPort), isLoopback ? '--localhost' : '--lan'];
  return spawnExpo(project, project === 'phone' ? [...args, '--dev-client'] : args, {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      // Expo does not watch files when CI is set.
      CI: '0',
      REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_PREVIEW_CONFIG: JSON.stringify({ apiUrl, townCenter, hasScenery: true }),
    },
  });
}

/** Resolves when Metro answers and, for the web, has built the bundle that the page loads. */
export async function waitForBundler(project: DevProject, { previewPort }: DevSettings) {
  const baseUrl = `http://127.0.0.1:${previewPort}`;
  const fetchText = async (path: string) => (await fetch(baseUrl + path)).text();
  while (!(await fetchText('/status').catch(() => null))) await setTimeout(POLL_INTERVAL_MS);
  if (project === 'phone') return;
  const bundlePath = /<script src="([^"]+)"/.exec(await fetchText('/'))?.[1];
  if (bundlePath) await fetchText(bundlePath);
}
