import path from 'node:path';

import { SingleBar } from 'cli-progress';

/** `npm run` changes to the project root, and keeps the directory it was typed in as INIT_CWD. */
export function resolvePathArgument(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', filePath);
}

/** Shows a progress bar on stderr, or a line every few seconds if that is not a terminal. */
export async function runWithProgressBar<Result>(
  label: string,
  operation: (onProgress: (fraction: number) => void) => Promise<Result>,
): Promise<Result> {
  const bar = new SingleBar({
    format: `${label} [{bar}] {percentage}% | {duration_formatted}`,
    noTTYOutput: true,
    notTTYSchedule: 5000,
    // The default turns the terminal's line wrapping off, and Ctrl-C would leave it off.
    linewrap: true,
  });
  try {
    return await operation((fraction) => {
      if (bar.isActive) bar.update(fraction);
      else bar.start(1, fraction);
    });
  } finally {
    bar.stop();
  }
}
