import { createHmac, timingSafeEqual } from 'node:crypto';
import path from 'node:path';

import type { MemoryStatus } from '@thenabouts/domain';

import type { Dependencies } from '../dependencies';

/**
 * A signed URL expires at the end of the next window: after 30 to 60 minutes. It is the same
 * throughout a window, so that refetching a memory does not reload its images and players.
 */
const SIGNING_WINDOW_SEC = 30 * 60;

function computeSignature({ config }: Dependencies, fileName: string, expires: string): string {
  return createHmac('sha256', config.signingSecret)
    .update(`media:${fileName}:${expires}`)
    .digest('base64url');
}

function getUnixTimeSec({ clock }: Dependencies): number {
  return clock.now().getTime() / 1000;
}

export function buildMediaUrl(
  dependencies: Dependencies,
  filePath: string,
  memoryStatus: MemoryStatus,
): string {
  const fileName = path.posix.basename(filePath);
  const url = `${dependencies.config.publicUrl}/media/${fileName}`;
  if (memoryStatus === 'active') return url;
  const windowIndex = Math.floor(getUnixTimeSec(dependencies) / SIGNING_WINDOW_SEC);
  const expires = String((windowIndex + 2) * SIGNING_WINDOW_SEC);
  return `${url}?expires=${expires}&signature=${computeSignature(dependencies, fileName, expires)}`;
}

export function hasValidSignature(
  dependencies: Dependencies,
  fileName: string,
  { expires = '', signature = '' }: { expires?: string; signature?: string },
): boolean {
  const expected = Buffer.from(computeSignature(dependencies, fileName, expires));
  const actual = Buffer.from(signature);
  return (
    actual.length === expected.length &&
    timingSafeEqual(actual, expected) &&
    getUnixTimeSec(dependencies) < Number(expires)
  );
}
