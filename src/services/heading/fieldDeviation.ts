import type { Vector3 } from '@/models/motion';

import type { GeomagneticField } from './geomagneticField';

/**
 * Distance in the (horizontal, vertical) plane from a field measured in a level frame to the
 * expected field, which may be weakened by a fraction of up to `maxAttenuation`.
 */
export function computeFieldDeviationUt(
  measuredUt: Vector3,
  { horizontalUt, upwardUt }: GeomagneticField,
  maxAttenuation = 0,
): number {
  const measuredHorizontalUt = Math.hypot(measuredUt.x, measuredUt.y);
  const bestFitScale =
    (measuredHorizontalUt * horizontalUt + measuredUt.z * upwardUt) /
    (horizontalUt ** 2 + upwardUt ** 2);
  const scale = Math.min(1, Math.max(1 - maxAttenuation, bestFitScale));
  return Math.hypot(measuredHorizontalUt - scale * horizontalUt, measuredUt.z - scale * upwardUt);
}
