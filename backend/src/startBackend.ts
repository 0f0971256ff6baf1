import type { FastifyInstance } from 'fastify';

import type { Dependencies } from './dependencies';
import { startJobRunner } from './jobs/jobRunner';
import { OperatorError } from './operatorError';
import { createServer } from './server';

export interface StartOptions {
  host: string;
  port: number;
  /** Adds an entry point's own hooks and routes before the server listens. */
  extendServer?: (server: FastifyInstance) => void | Promise<void>;
}

export interface RunningBackend {
  server: FastifyInstance;
  /** Lets requests and jobs in progress finish. The caller then destroys the database. */
  stop: () => Promise<void>;
}

/** Starts the API and the job runner on a migrated database. */
export async function startBackend(
  dependencies: Dependencies,
  { host, port, extendServer }: StartOptions,
): Promise<RunningBackend> {
  const server = createServer(dependencies);
  await extendServer?.(server);
  await server.ready();
  try {
    await server.listen({ host, port });
  } catch (error) {
    await server.close();
    const { code, message } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that listens on it, or set PORT to a free port.`
        : `Cannot listen on HOST=${host}, PORT=${port}: ${message}.`,
    );
  }
  const jobRunner = startJobRunner(dependencies, server.log);
  return {
    server,
    stop: async () => {
      await Promise.all([server.close(), jobRunner.stop()]);
    },
  };
}
