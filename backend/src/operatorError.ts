/** A failure of a command whose `message` tells the operator what to do. It needs no stack. */
export class OperatorError extends Error {}

/** The top-level error handler of a command. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
