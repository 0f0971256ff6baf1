import { setTimeout } from 'node:timers/promises';

/** Polls `predicate` until it returns a truthy value, and returns that value. */
export async function waitUntil(predicate, { timeoutMs = 20_000, intervalMs = 50 } = {}) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const value = await predicate();
    if (value) return value;
    if (Date.now() > deadline) {
      throw new Error(`Predicate stayed falsy for timeoutMs=${timeoutMs}: ${predicate}`);
    }
    await setTimeout(intervalMs);
  }
}
