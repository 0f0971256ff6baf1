import type { Playback } from '@/models/content';

/** The played share from 0 to 1. Players report positions slightly outside the file. */
export function computeProgress({ positionSec, durationSec }: Playback): number {
  return durationSec > 0 ? Math.min(1, Math.max(0, positionSec / durationSec)) : 0;
}
