// Runs the suites named as arguments, or all of them, and prints one total.
import 'dotenv/config';

import { spawnSync } from 'node:child_process';
import os from 'node:os';
import { finished } from 'node:stream/promises';
import { run } from 'node:test';
import { spec } from 'node:test/reporters';
import { fileURLToPath } from 'node:url';

import { globSync } from 'tinyglobby';

import { exitWithError } from '../backend/src/operatorError';
import { buildPreview } from './e2e/support/buildPreview';
import { createTestDatabase } from './support/testDatabase';

/** Jest runs `native`, and Node's runner the others. The slowest files start first. */
const SUITE_NAMES = ['e2e', 'release', 'integration', 'contract', 'unit', 'native'];
/** More files at once could exhaust PostgreSQL's default of 100 connections. */
const MAX_CONCURRENCY = 4;
const FILE_TIMEOUT_MS = 10 * 60_000;

const counts = { passed: 0, failed: 0, skipped: 0 };

function runJestSuite() {
  const jestPath = fileURLToPath(import.meta.resolve('jest/bin/jest'));
  const { stdout } = spawnSync(
    process.execPath,
    [jestPath, '--json', `--maxWorkers=${Math.min(MAX_CONCURRENCY, os.availableParallelism())}`],
    { stdio: ['ignore', 'pipe', 'inherit'], encoding: 'utf8', maxBuffer: Infinity },
  );
  const results = JSON.parse(stdout);
  counts.passed += results.numPassedTests;
  counts.skipped += results.numPendingTests;
  counts.failed += Math.max(
    results.numFailedTests + results.numRuntimeErrorTestSuites,
    results.success ? 0 : 1,
  );
}

async function runNodeSuites(names) {
  const events = run({
    files: names.flatMap((name) => globSync(`test/${name}/**/*.test.ts`).sort()),
    concurrency: Math.min(MAX_CONCURRENCY, os.availableParallelism() + 1),
    timeout: FILE_TIMEOUT_MS,
  });
  events.on('test:pass', ({ details, skip }) => {
    if (details.type !== 'suite') counts[skip ? 'skipped' : 'passed'] += 1;
  });
  events.on('test:fail', ({ details }) => {
    if (details.error.failureType !== 'subtestsFailed') counts.failed += 1;
  });
  const report = events.compose(new spec());
  report.pipe(process.stdout);
  await finished(report);
}

const names = process.argv.length > 2 ? process.argv.slice(2) : SUITE_NAMES;
const unknownName = names.find((name) => !SUITE_NAMES.includes(name));
if (unknownName) {
  console.error(`Unknown suite "${unknownName}". Available: ${SUITE_NAMES.join(', ')}.`);
  process.exit(2);
}

// A setup fault is reported once here, and not by every test.
await createTestDatabase().then((database) => database.drop(), exitWithError);
if (names.includes('e2e')) await buildPreview();

await runNodeSuites(names.filter((name) => name !== 'native'));
if (names.includes('native')) runJestSuite();

if (counts.skipped > 0) console.log(`\n${counts.skipped} skipped; each gives its reason above.`);
console.log(`${counts.passed} passed, ${counts.failed} failed`);
process.exitCode = counts.failed > 0 || counts.passed === 0 ? 1 : 0;
