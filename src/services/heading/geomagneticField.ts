import type { Coordinates } from '@thenabouts/domain';
import { clamp } from 'date-fns/clamp';
import geomagnetism from 'geomagnetism';

/** The period of the World Magnetic Model 2025. `geomagnetism` throws for a later date. */
const MODEL_VALIDITY = { start: new Date('2024-11-14'), end: new Date('2029-11-12') };
const NANOTESLA_PER_MICROTESLA = 1000;

/** The undisturbed field. In magnetic East-North-Up it is `(0, horizontalUt, upwardUt)`. */
export interface GeomagneticField {
  /** True azimuth minus magnetic azimuth. */
  declinationDeg: number;
  horizontalUt: number;
  /** Negative in the northern hemisphere. */
  upwardUt: number;
}

export function computeGeomagneticField({ lat, lng }: Coordinates, date: Date): GeomagneticField {
  const { decl, h, z } = geomagnetism.model(clamp(date, MODEL_VALIDITY)).point([lat, lng]);
  return {
    declinationDeg: decl,
    horizontalUt: h / NANOTESLA_PER_MICROTESLA,
    upwardUt: -z / NANOTESLA_PER_MICROTESLA,
  };
}
