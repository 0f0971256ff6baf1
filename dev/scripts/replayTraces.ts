// Writes TRACE.csv.azimuth beside each sensor trace: one azimuth in degrees for each data row.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { readTrace, replayTrace } from '../traces/sensorTrace';

const fileArguments = process.argv.slice(2);
if (fileArguments.length === 0) {
  console.error('Usage: npm run -s dev:replay-traces -- TRACE.csv...');
  process.exitCode = 2;
}

for (const fileArgument of fileArguments) {
  // npm runs a script in the project root, and passes the caller's directory as INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', fileArgument);
  try {
    const lines = replayTrace(readTrace(filePath)).map((azimuth) => `${azimuth.toFixed(3)}\n`);
    writeFileSync(`${filePath}.azimuth`, lines.join(''));
  } catch (error) {
    console.error(`${fileArgument}: ${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
}
