import { randomUUID } from 'node:crypto';
import { copyFile } from 'node:fs/promises';

import type { Coordinates } from '@thenabouts/domain';

import { upsertProfile } from '../../backend/src/auth/profiles';
import type { Dependencies } from '../../backend/src/dependencies';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../backend/src/duration';
import { addMediaItem } from '../../backend/src/media/addMediaItem';
import type { MemoryTarget } from '../../backend/src/memories/memoryAccess';
import { findMemory } from '../../backend/src/memories/memoryQueries';
import {
  createMemory,
  deleteMemory,
  submitMemory,
  updateMemory,
} from '../../backend/src/memories/ownerCommands';
import { decideMemory } from '../../backend/src/moderation/decideMemory';
import { createReport } from '../../backend/src/moderation/reports';
import { TEST_LOGINS, type TestLoginRole } from '../testLogins';
import { generateTown, type Town } from '../town';
import { ASSET_KINDS, resolveAssetPath } from './sampleAssets';
import {
  SAMPLE_MEMORIES,
  type SampleEvent,
  type SampleItem,
  type SampleMemory,
} from './sampleMemories';

const SAMPLE_NOTICE = 'This is a sample memory of an imaginary town.';
const MAX_EVENT_INTERVAL_MS = 5.3 * HOUR_MS;

/** The fixed id of the sample at `index` of `SAMPLE_MEMORIES`. */
function getSampleId(index: number): string {
  return `00000000-0000-4000-8000-${String(index + 1).padStart(12, '0')}`;
}

async function getProfileId({ database }: Dependencies, role: TestLoginRole): Promise<string> {
  const { email, ...changes } = TEST_LOGINS[role];
  return (await upsertProfile(database, email, changes)).id;
}

function addItem(dependencies: Dependencies, target: MemoryTarget, item: SampleItem) {
  return dependencies.mediaStorage.withTemporaryFiles(async (paths) => {
    const isFile = typeof item === 'string';
    if (isFile) await copyFile(resolveAssetPath(item), paths.inputPath);
    const fields = isFile ? { kind: ASSET_KINDS[item] } : { kind: 'text' as const, ...item };
    await addMediaItem(dependencies, target, { id: randomUUID(), ...fields }, paths);
  });
}

async function applyEvent(dependencies: Dependencies, target: MemoryTarget, event: SampleEvent) {
  const { memoryId } = target;
  switch (event.type) {
    case 'submit':
      return submitMemory(dependencies, target);
    case 'report':
      return createReport(dependencies, memoryId, event.reason);
    case 'edit':
      await addItem(dependencies, target, event.addedItem);
      return updateMemory(dependencies, target, event.changes);
    default: {
      const profileId = await getProfileId(dependencies, 'moderator');
      const revision = (await findMemory(dependencies.database, memoryId))?.revision;
      return decideMemory(
        dependencies,
        { memoryId, profileId },
        { ...event, event: event.type, revision },
      );
    }
  }
}

async function seedSample(
  dependencies: Dependencies,
  town: Town,
  sample: SampleMemory,
  memoryId: string,
) {
  const previous = await findMemory(dependencies.database, memoryId);
  if (previous) await deleteMemory(dependencies, { memoryId, profileId: previous.ownerId });

  const ageMs = sample.createdDaysAgo * DAY_MS;
  const eventIntervalMs = Math.min(MAX_EVENT_INTERVAL_MS, ageMs / (sample.events.length + 1));
  let now = addMilliseconds(dependencies.clock.now(), -ageMs);
  const backdated = { ...dependencies, clock: { now: () => now } };

  const target = { memoryId, profileId: await getProfileId(dependencies, sample.ownerRole) };
  const { lat, lng, streetName: placeLabel } = town.landmarks[sample.landmarkId];
  const { title, eraYear } = sample;
  const body = `${sample.story}\n\n${SAMPLE_NOTICE}`;
  await createMemory(backdated, target, { title, body, lat, lng, placeLabel, eraYear });
  for (const item of sample.items) await addItem(backdated, target, item);
  for (const event of sample.events) {
    now = addMilliseconds(now, eventIntervalMs);
    await applyEvent(backdated, target, event);
  }
}

/** Creates or replaces the sample memories, through the commands that the API's routes call. */
export async function seedSamples(dependencies: Dependencies, center: Coordinates): Promise<void> {
  const town = generateTown(center);
  await Promise.all(
    SAMPLE_MEMORIES.map((sample, index) =>
      seedSample(dependencies, town, sample, getSampleId(index)),
    ),
  );
}
