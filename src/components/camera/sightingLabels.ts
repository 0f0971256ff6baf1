import { MEDIA_KIND_ICONS, type IconName } from '@/components/common';
import type { Sighting } from '@/models/sighting';
import { formatMetricDistance, joinDetails } from '@/utils/format';

/** "1964 · 60 m". */
export function formatSightingDetails({ memory, distanceM }: Sighting): string {
  return joinDetails(memory.eraYear, formatMetricDistance(distanceM));
}

export function getSightingIcon({ memory }: Sighting): IconName {
  return MEDIA_KIND_ICONS[memory.mediaKinds[0] ?? 'text'];
}
