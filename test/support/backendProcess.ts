import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { findFreePort } from './freePort';
import { createClientFactory, TEST_MAIL_FROM, TEST_SIGNING_SECRET } from './testEnvironment';
import { waitUntil } from './waitUntil';

export const PROJECT_ROOT = path.resolve(import.meta.dirname, '../..');

/** The command that runs a TypeScript file in one process. */
export function buildScriptCommand(scriptPath, ...scriptArguments) {
  return [process.execPath, '--import', 'tsx', scriptPath, ...scriptArguments];
}

/** `completion` resolves with {exitCode, output}, where `output` merges stdout and stderr. */
export function spawnCommand([executable, ...commandArguments], settings = {}, options = {}) {
  const child = spawn(executable, commandArguments, {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'pipe', 'pipe'],
    ...options,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk) => (output += chunk));
  }
  const completion = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
  return {
    child,
    completion,
    getOutput: () => output,
    kill(signal = 'SIGKILL') {
      child.kill(signal);
      return completion;
    },
  };
}

/**
 * Starts the production entry point on `environment`, from source unless `command` is given.
 * `settings` override its environment variables. It runs on the system clock.
 */
export async function startBackendProcess(
  environment,
  { settings, command = buildScriptCommand('backend/src/main.ts'), cleanupSignal } = {},
) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const backend = spawnCommand(command, {
    DATABASE_URL: environment.databaseUrl,
    HOST: '127.0.0.1',
    PORT: String(port),
    PUBLIC_URL: url,
    SMTP_URL: environment.smtp.url,
    MAIL_FROM: TEST_MAIL_FROM,
    MEDIA_DIRECTORY: environment.mediaDirectory,
    SIGNING_SECRET: TEST_SIGNING_SECRET,
    TRUST_PROXY: '',
    LOG_LEVEL: 'info',
    ...settings,
  });
  environment.addCleanup(() => backend.kill(cleanupSignal));

  const clients = createClientFactory(environment, url);
  await waitUntil(
    () => {
      if (backend.child.exitCode !== null) {
        throw new Error(`The backend exited during start-up:\n${backend.getOutput()}`);
      }
      return clients.visitor.get('/health').catch(() => null);
    },
    { timeoutMs: 90_000 },
  );
  return { ...clients, ...backend };
}
