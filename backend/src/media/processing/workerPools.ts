import pLimit from 'p-limit';
import { Piscina } from 'piscina';

import { MINUTE_MS } from '../../duration';
import { HttpError } from '../../http/httpError';
import type { HeicTask } from './convertHeic';
import type * as MediaWorker from './mediaWorker';
import { createResourceLimitError } from './rejections';
import type { RemuxTask } from './remuxFile';
import type { ProcessedFile } from './types';

const TASK_TIMEOUT_MS = 2 * MINUTE_MS;
const MAX_WORKER_HEAP_MB = 256;

/** Returns a function that runs the worker's export `name`. Threads start on demand. */
function createWorkerPool<Task, Result>(
  name: keyof typeof MediaWorker,
  { threadCount, idleTimeoutMs }: { threadCount: number; idleTimeoutMs: number },
): (task: Task) => Promise<Result> {
  const pool = new Piscina<Task, MediaWorker.TaskOutcome<Result>>({
    filename: import.meta.resolve('./mediaWorker.js'),
    name,
    minThreads: 0,
    maxThreads: threadCount,
    idleTimeout: idleTimeoutMs,
    // By default an idle thread blocks, and would not finish closing its input file.
    atomics: 'disabled',
    resourceLimits: { maxOldGenerationSizeMb: MAX_WORKER_HEAP_MB },
  });

  async function runTask(task: Task): Promise<Result> {
    const signal = AbortSignal.timeout(TASK_TIMEOUT_MS);
    const outcome = await pool.run(task, { signal }).catch((error: NodeJS.ErrnoException) => {
      const isOverLimit = signal.aborted || error.code === 'ERR_WORKER_OUT_OF_MEMORY';
      throw isOverLimit ? createResourceLimitError() : error;
    });
    if (outcome.type === 'success') return outcome.result;
    if (outcome.type === 'rejection') throw new HttpError(outcome.code, outcome.message);
    const { code, syscall } = outcome;
    throw Object.assign(new Error(`${syscall} failed with ${code} in ${name}.`), { code, syscall });
  }

  // Tasks queue outside the pool, so that the timeout does not count the time in the queue.
  const limit = pLimit(threadCount);
  return (task) => limit(runTask, task);
}

/** WebAssembly memory never shrinks, so the thread ends as soon as it is idle. */
export const convertHeicInWorker = createWorkerPool<HeicTask, Uint8Array>('runHeicTask', {
  threadCount: 1,
  idleTimeoutMs: 0,
});

export const remuxFileInWorker = createWorkerPool<RemuxTask, ProcessedFile>('runRemuxTask', {
  threadCount: 2,
  idleTimeoutMs: MINUTE_MS,
});
