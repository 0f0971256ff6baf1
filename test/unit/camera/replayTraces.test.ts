import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import { offsetAzimuth } from '@/services/heading/quaternion';

import { TRACE_SITE_FIELD } from '../../../dev/traces/sensorTrace';
import { assertAngleClose } from '../../support/heading/angles';
import { createUprightPose, generateSamples } from '../../support/heading/syntheticMotion';

const HEADER = 'timeS,qw,qx,qy,qz,gyroX,gyroY,gyroZ,magX,magY,magZ';

function formatRow({ timestampS, attitude, rotationRateRadPerS, magneticFieldUt }) {
  const trueAttitude = offsetAzimuth(attitude, TRACE_SITE_FIELD.declinationDeg);
  const vectors = [trueAttitude, rotationRateRadPerS, magneticFieldUt];
  return [timestampS, trueAttitude.w, ...vectors.flatMap(({ x, y, z }) => [x, y, z])].join(',');
}

test('dev:replay-traces writes one azimuth for each row, and names each invalid file', (context) => {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'traces-'));
  context.after(() => rmSync(directory, { recursive: true }));
  const getPose = (timeS) => createUprightPose(350 + 10 * timeS);
  const samples = generateSamples({ durationS: 3, getPose, field: TRACE_SITE_FIELD });
  const lines = [HEADER, ...samples.map(formatRow)];
  const filePaths = Object.entries({
    'header.csv': 'timeS,qw\n0,1\n',
    'value.csv': `${HEADER}\n0,one,0,0,0,0,0,0,0,0,0\n`,
    'plain.csv': lines.join('\n'),
    'spreadsheet export.csv': `\uFEFF${lines.join('\r\n')}\r\n\r\n`,
  }).map(([fileName, text]) => {
    writeFileSync(path.join(directory, fileName), text);
    return path.join(directory, fileName);
  });

  const npmArguments = ['run', '-s', 'dev:replay-traces', '--', ...filePaths];
  const { status, stderr } = spawnSync('npm', npmArguments, { encoding: 'utf8' });

  assert.equal(status, 1);
  assert.match(stderr, /header\.csv: The header lacks qx, qy/);
  assert.match(stderr, /value\.csv: Data row 1: qw="one" is not a number/);
  assert.equal(existsSync(`${filePaths[1]}.azimuth`), false);

  const output = readFileSync(`${filePaths[2]}.azimuth`, 'utf8');
  assert.equal(readFileSync(`${filePaths[3]}.azimuth`, 'utf8'), output);
  const azimuthsDeg = output.trimEnd().split('\n').map(Number);
  assert.equal(azimuthsDeg.length, samples.length);
  samples.forEach(({ timestampS }, index) =>
    assertAngleClose(azimuthsDeg[index], getPose(timestampS).azimuthDeg, 1),
  );
});
