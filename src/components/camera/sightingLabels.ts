import { MEDIA_KIND_ICONS, type IconName } from '@/components/common';
import type { Sighting } from '@/models/sighting';
import { formatDistance, joinDetails } from '@/utils/format';

/** "1964 · 60 m". */
export function formatSightingDetails({ memory, distanceM }: Sighting): string {
  return joinDetails(memory.eraYear, formatDistance(distanceM));
}

export function getSightingIcon({ memory }: Sighting): IconName {
  return MEDIA_KIND_ICONS[memory.mediaKinds[0] ?? 'text'];
}
