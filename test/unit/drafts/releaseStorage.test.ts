import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';

import { mapboxStyleSchema } from '@/native/map/mapboxStyle';
import { createNearbyCache } from '@/services/map/nearbyCache';
import { createStoredValue } from '@/services/storage/storedValue';
import { createMapStore } from '@/stores/mapStore';
import { createSessionStore } from '@/stores/sessionStore';

import { createMapStorage, createTestPhone, enableMockTimers, OWNER_ID } from './testPhone';

enableMockTimers();

/** A released fixture never changes. If a test here fails, the app needs a storage migration. */
function readStorageFixture(release) {
  const directory = path.join(import.meta.dirname, '../../fixtures/phone-storage', release);
  const values = JSON.parse(readFileSync(path.join(directory, 'values.json'), 'utf8'));
  const fileNames = readdirSync(path.join(directory, 'drafts'));
  return {
    storedValues: new Map(
      Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]),
    ),
    files: new Map(
      fileNames.map((name) => [name, readFileSync(path.join(directory, 'drafts', name))]),
    ),
  };
}

describe('the phone storage of release 0.1.0', () => {
  test('restores the session, the nearby list, the last search and the map style', async () => {
    const storage = createMapStorage(readStorageFixture('0.1.0').storedValues);
    const tokenStorage = { readToken: async () => 'token' };
    const sessionStore = createSessionStore({ keyValueStorage: storage, tokenStorage });
    await sessionStore.getState().restoreSession();

    assert.equal(sessionStore.getState().profile.id, OWNER_ID);
    assert.equal(createNearbyCache(storage).readValue().memories[0].title, 'The bakery');
    assert.equal(createMapStore(storage).getState().lastSearch.placeLabel, 'Mill Lane');
    const style = createStoredValue(storage, 'map.style.light', mapboxStyleSchema).readValue();
    assert.equal(style.layers.length, 1);
  });

  test('opens every draft with its files, and sends what its owner had approved', async () => {
    const phone = createTestPhone(readStorageFixture('0.1.0'));
    const { drafts, serverMemories } = phone.store.getState();
    for (const memory of serverMemories) phone.server.memories.set(memory.id, memory);
    await phone.settleRequests();

    const summaries = Object.values(drafts).map(({ id, fields }) => [
      fields.title,
      [phone.getSyncState(id), phone.server.memories.get(id)?.media.length],
    ]);
    assert.deepEqual(Object.fromEntries(summaries), {
      'Café Åberg': ['synced', 3],
      'The ferry': ['synced', 1],
      'The bakery at dawn': ['awaitingSave', 1],
      'The mill': ['awaitingChoice', 0],
      '': ['incomplete', undefined],
    });
    const { body, eraYear } = phone.otherDevice
      .listOwnMemories()
      .find(({ title }) => title === 'Café Åberg');
    assert.deepEqual([body, eraYear], ['First line.\nשורה שנייה 🎈', 1960]);
    assert.equal(phone.files.size, 1, 'Only the photo of the unsaved change is left.');
  });
});
