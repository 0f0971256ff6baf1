import { readFileSync } from 'node:fs';

import { toRadians } from '@thenabouts/domain';
import { parse } from 'csv-parse/sync';

import type { MotionSample, Vector3 } from '@/models/motion';
import type { GeomagneticField } from '@/services/heading/geomagneticField';
import { createHeadingFilter } from '@/services/heading/headingFilter';
import { normalizeQuaternion, offsetAzimuth } from '@/services/heading/quaternion';

const SITE_INTENSITY_UT = 47.06;
const SITE_INCLINATION_RAD = toRadians(61.04);
const REQUIRED_COLUMNS = 'timeS qw qx qy qz gyroX gyroY gyroZ magX magY magZ'.split(' ');

/** The undisturbed field at the laboratory where the traces were recorded. */
export const TRACE_SITE_FIELD: GeomagneticField = {
  declinationDeg: 1.475,
  horizontalUt: SITE_INTENSITY_UT * Math.cos(SITE_INCLINATION_RAD),
  upwardUt: -SITE_INTENSITY_UT * Math.sin(SITE_INCLINATION_RAD),
};

export interface TraceRow {
  sample: MotionSample;
  /** Null where tracking was lost, and in a trace without the reference columns. */
  referenceAzimuthDeg: number | null;
  referencePitchDeg: number | null;
}

function parseRow(record: Record<string, string | undefined>, rowNumber: number): TraceRow {
  function readNumber(column: string): number {
    const text = record[column] ?? '';
    if (text !== '' && Number.isFinite(Number(text))) return Number(text);
    throw new Error(`Data row ${rowNumber}: ${column}="${text}" is not a number.`);
  }
  function readVector(prefix: string): Vector3 | null {
    const [x, y, z] = [`${prefix}X`, `${prefix}Y`, `${prefix}Z`];
    if (!record[x] && !record[y] && !record[z]) return null;
    return { x: readNumber(x), y: readNumber(y), z: readNumber(z) };
  }
  function readReference(column: string): number | null {
    const value = Number.parseFloat(record[column] ?? '');
    return Number.isFinite(value) ? value : null;
  }

  const trueAttitude = normalizeQuaternion({
    w: readNumber('qw'),
    x: readNumber('qx'),
    y: readNumber('qy'),
    z: readNumber('qz'),
  });
  if (Number.isNaN(trueAttitude.w)) throw new Error(`Data row ${rowNumber}: the quaternion is 0.`);
  return {
    sample: {
      timestampS: readNumber('timeS'),
      // A trace refers to true north, whereas a phone's sensors refer to magnetic north.
      attitude: offsetAzimuth(trueAttitude, -TRACE_SITE_FIELD.declinationDeg),
      rotationRateRadPerS: readVector('gyro'),
      magneticFieldUt: readVector('mag'),
    },
    referenceAzimuthDeg: readReference('refAzimuthDeg'),
    referencePitchDeg: readReference('refPitchDeg'),
  };
}

function validateHeader(columns: string[]): string[] {
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
  if (missingColumns.length > 0) throw new Error(`The header lacks ${missingColumns.join(', ')}.`);
  return columns;
}

export function readTrace(filePath: string): TraceRow[] {
  return parse<Record<string, string>>(readFileSync(filePath), {
    bom: true,
    columns: validateHeader,
    skip_empty_lines: true,
    trim: true,
  }).map((record, index) => parseRow(record, index + 1));
}

/**
 * The azimuth that camera mode would use at each row, from a fresh heading filter. As on a phone,
 * a sample whose timestamp does not increase leaves the azimuth unchanged.
 */
export function replayTrace(rows: readonly TraceRow[]): number[] {
  const estimateHeading = createHeadingFilter(TRACE_SITE_FIELD);
  let latestTimestampS = -Infinity;
  let azimuthDeg = 0;
  return rows.map(({ sample }) => {
    if (sample.timestampS > latestTimestampS) {
      latestTimestampS = sample.timestampS;
      azimuthDeg = estimateHeading(sample).pose.azimuthDeg;
    }
    return azimuthDeg;
  });
}
