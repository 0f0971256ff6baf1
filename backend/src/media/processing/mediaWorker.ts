// The entry point of the worker threads. It is built as a file of its own, beside main.js.
import type { ErrorCode, FileMediaKind } from '@thenabouts/domain';

import { HttpError } from '../../http/httpError';
import { isSystemError } from '../systemErrors';
import { convertHeic, type HeicTask } from './convertHeic';
import { createCorruptFileError } from './rejections';
import { remuxFile, type RemuxTask } from './remuxFile';

/** An error loses its class and its `code` between threads, so failures travel as plain values. */
export type TaskOutcome<Result> =
  | { type: 'success'; result: Result }
  | { type: 'rejection'; code: ErrorCode; message: string }
  | { type: 'systemError'; code: string; syscall: string };

async function captureOutcome<Result>(
  task: Promise<Result>,
  kind: FileMediaKind,
): Promise<TaskOutcome<Result>> {
  try {
    return { type: 'success', result: await task };
  } catch (error) {
    if (isSystemError(error)) {
      return { type: 'systemError', code: error.code, syscall: error.syscall };
    }
    const { code, message } = error instanceof HttpError ? error : createCorruptFileError(kind);
    return { type: 'rejection', code, message };
  }
}

export function runHeicTask(task: HeicTask) {
  return captureOutcome(convertHeic(task), 'image');
}

export function runRemuxTask(task: RemuxTask) {
  return captureOutcome(remuxFile(task), task.declaredKind);
}
