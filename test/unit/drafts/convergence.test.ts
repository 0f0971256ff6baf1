import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { isSubmitted, TEXT_LIMITS } from '@thenabouts/domain';
import fc from 'fast-check';

import { MAX_REQUEST_DELAY_MS } from '@/services/drafts/draftEdits';
import {
  createTestPhone,
  enableMockTimers,
  OTHER_PROFILE_ID,
  OWNER_ID,
  SPOT,
  STORY,
} from './testPhone';

enableMockTimers();

const WRITE_REQUEST_NAMES = ['updateMemory', 'uploadMedia', 'updateMedia', 'deleteMedia'];
const TITLES = ['The bakery', 'The mill', 'The ferry', 'X'];
const TEXTS = ['', 'Short', STORY, `${STORY} And more.`];
const OVERLONG_TEXT = 'x'.repeat(TEXT_LIMITS.body.max + 1);
const YEARS = ['', '1964', '19'];
const OUTCOMES = ['deliverReply', 'deliverReply', 'loseRequest', 'loseReply', 'delayRequest'];

const selectValue = (values, seed) => values[seed % values.length];

/** One memory on one phone, with the content that its owner expects the server to end up with. */
async function createScenario(initialStatus) {
  const phone = createTestPhone();
  const isNew = initialStatus === 'new';
  const id = isNew
    ? phone.startDraft()
    : await phone.createMemory(initialStatus, { photoCount: 1, body: '' });
  const getDraft = () => phone.getDraft(id);
  const toExpectedItem = ({ id: itemId, textContent }) => ({ id: itemId, textContent });
  const expected = {
    title: TITLES[0],
    body: '',
    year: '',
    lat: SPOT.lat,
    items: getDraft().items.map(toExpectedItem),
  };
  const delayedRequests = [];
  const violations = [];
  let hasUnsavedEdit = false;

  phone.onRequest = ({ name, profileId }) => {
    if (profileId !== OWNER_ID && name !== 'reverseGeocode')
      violations.push(`${name} as ${profileId}`);
    if (hasUnsavedEdit && WRITE_REQUEST_NAMES.includes(name)) violations.push(`unsaved ${name}`);
  };

  /** An edit counts if the process survived its write to storage, which is its first effect. */
  function applyEdit(runCommand, updateExpected) {
    const storedDraft = phone.storedValues.get(`draft.${OWNER_ID}.${id}`);
    runCommand();
    if (!phone.isAlive() && storedDraft === phone.storedValues.get(`draft.${OWNER_ID}.${id}`))
      return;
    const previous = JSON.stringify(expected);
    updateExpected();
    hasUnsavedEdit ||=
      previous !== JSON.stringify(expected) && isSubmitted(getDraft().serverCopy?.status);
  }

  function relaunchApp() {
    delayedRequests.push(
      ...phone.pendingRequests.splice(0).filter(({ name }) => name !== 'updateMedia'),
    );
    phone.mediaPicker.recoverInterruptedPick = async () => [];
    phone.launchApp();
    phone.service.openDraft(id, true);
    phone.service.recoverInterruptedPick();
  }

  function setField(name, text) {
    applyEdit(
      () => phone.service.setField(id, name, text),
      () => (expected[name] = text),
    );
  }

  const deliverDelayedRequests = () =>
    delayedRequests.splice(0).forEach((request) => request.deliverReply());

  const actions = {
    setTitle: (seed) => setField('title', selectValue(TITLES, seed)),
    setBody: (seed) => setField('body', selectValue([...TEXTS, OVERLONG_TEXT], seed)),
    setYear: (seed) => setField('year', selectValue(YEARS, seed)),
    moveSpot: (lat) =>
      applyEdit(
        () => phone.service.moveSpot(id, { ...SPOT, lat }),
        () => (expected.lat = lat),
      ),
    addItem: async (seed) => {
      if (seed % 2) phone.service.addTextItem(id);
      else void phone.addPhotos(id);
      await flushPromises();
      if (!phone.isAlive()) relaunchApp();
      const addedItems = getDraft().items.slice(expected.items.length);
      expected.items.push(...addedItems.map(toExpectedItem));
      hasUnsavedEdit ||= addedItems.length > 0 && isSubmitted(getDraft().serverCopy?.status);
    },
    setItemText: (seed) => {
      const item = expected.items.findLast(({ textContent }) => textContent !== null);
      const text = selectValue(TEXTS, seed);
      if (item)
        applyEdit(
          () => phone.service.setItemText(id, item.id, text),
          () => (item.textContent = text),
        );
    },
    removeItem: (seed) => {
      const item = selectValue(expected.items, seed);
      if (!item) return;
      applyEdit(
        () => phone.service.removeItem(id, item.id),
        () => expected.items.splice(expected.items.indexOf(item), 1),
      );
    },
    saveChanges: () => {
      if (phone.listMissingSteps(id).length > 0) return;
      hasUnsavedEdit = false;
      void phone.service.saveChanges(id, getDraft().serverCopy?.status);
    },
    settleRequests: async (seed) => {
      let remainingCount = seed % 4;
      if (!(await phone.settleRequests(() => remainingCount-- <= 0 && 'hold'))) return;
      const request = phone.pendingRequests.shift();
      const outcome = selectValue(OUTCOMES, seed);
      if (outcome !== 'delayRequest') return request[outcome]();
      request.loseRequest();
      // The API has no expectedRevision for a text item, so its order cannot be enforced.
      if (request.name !== 'updateMedia') delayedRequests.push(request);
    },
    deliverDelayedRequests,
    advanceTime: (seconds) => {
      deliverDelayedRequests();
      mock.timers.tick(seconds * 1000);
    },
    setOnline: (seed) => {
      phone.isOnline = seed % 4 > 0;
      if (phone.isOnline) phone.service.resumeSync();
    },
    switchProfile: async () => {
      phone.setProfile(OTHER_PROFILE_ID);
      await phone.settleRequests();
      phone.setProfile(OWNER_ID);
    },
    scheduleKill: (seed) => phone.scheduleKill(seed % 12),
  };

  async function runAction(name, seed) {
    await actions[name](seed);
    await flushPromises();
    if (!phone.isAlive()) relaunchApp();
    await flushPromises();
    assert.deepEqual(getDraft().conflictKeys, []);
    assert.deepEqual(getDraft().items.map(toExpectedItem), expected.items);
    assert.deepEqual(violations, []);
  }

  /** Completes the form, saves, and gives the engine a working network. */
  async function assertConvergence() {
    phone.scheduleKill(Infinity);
    actions.setOnline(1);
    if (expected.title.length < 3) setField('title', TITLES[0]);
    while (expected.items.some(({ textContent }) => textContent === '')) {
      actions.removeItem(expected.items.findIndex(({ textContent }) => textContent === ''));
    }
    if (expected.year === '19') setField('year', '');
    if (expected.items.length === 0 || expected.body === OVERLONG_TEXT) setField('body', STORY);
    actions.saveChanges();
    await phone.settleRequests();
    actions.advanceTime(MAX_REQUEST_DELAY_MS / 1000);
    await phone.settleRequests();

    const { title, body, eraYear, lat, placeLabel, media } = phone.server.memories.get(id);
    assert.deepEqual(
      { title, body, year: String(eraYear ?? ''), lat, items: media.map(toExpectedItem) },
      expected,
    );
    assert.ok([null, `Street ${lat}`].includes(placeLabel));
    assert.equal(phone.getSyncState(id), 'synced');
    assert.equal(phone.files.size, 0);
  }

  return { runAction, assertConvergence };
}

const ACTION_WEIGHTS = {
  setTitle: 2,
  setBody: 2,
  setYear: 2,
  moveSpot: 1,
  addItem: 4,
  setItemText: 3,
  removeItem: 2,
  saveChanges: 3,
  settleRequests: 10,
  deliverDelayedRequests: 1,
  advanceTime: 1,
  setOnline: 2,
  switchProfile: 1,
  scheduleKill: 2,
};
const actionNameArbitrary = fc.oneof(
  ...Object.entries(ACTION_WEIGHTS).map(([name, weight]) => ({
    arbitrary: fc.constant(name),
    weight,
  })),
);

test('the server converges on the owner’s content through failures and kills', async () => {
  const property = fc.asyncProperty(
    fc.constantFrom('new', 'new', 'pending', 'active', 'rejected'),
    fc.array(fc.tuple(actionNameArbitrary, fc.nat(59)), { maxLength: 60, size: 'max' }),
    async (initialStatus, steps) => {
      const scenario = await createScenario(initialStatus);
      for (const [name, seed] of steps) await scenario.runAction(name, seed);
      await scenario.assertConvergence();
    },
  );
  await fc.assert(property, { seed: 1964, numRuns: 250 });
});
