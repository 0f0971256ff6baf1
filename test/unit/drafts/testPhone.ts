import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, mock } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { ApiError, createNetworkError } from '@/services/api/apiError';
import { createDraftService } from '@/services/drafts/draftService';
import { getSyncState, listMissingSteps } from '@/services/drafts/draftStatus';
import { SYNC_DEBOUNCE_MS } from '@/services/drafts/syncEngine';
import { createDraftStore } from '@/stores/draftStore';
import { createModelServer } from './modelServer';

export const OWNER_ID = '11111111-1111-4111-8111-111111111111';
export const OTHER_PROFILE_ID = '22222222-2222-4222-8222-222222222222';
export const SPOT = { lat: 60, lng: 25 };
export const STORY = 'A story that is long enough to submit.';
export const PHOTO = {
  uri: 'cache://photo',
  kind: 'image',
  mimeType: 'image/jpeg',
  sizeBytes: 1000,
  durationSec: null,
};

export function enableMockTimers() {
  beforeEach(() => mock.timers.enable({ apis: ['setTimeout', 'Date'], now: Date.now() }));
  afterEach(() => mock.timers.reset());
}

export function createMapStorage(values) {
  return {
    getString: (key) => values.get(key),
    getAllKeys: () => [...values.keys()],
    set: (key, value) => void values.set(key, value),
    remove: (key) => values.delete(key),
  };
}

/**
 * The draft service on a simulated phone. Requests wait in `pendingRequests` until the test settles
 * them. Storage and files outlive `launchApp`, which kills the previous process.
 */
export function createTestPhone({ storedValues = new Map(), files = new Map() } = {}) {
  const server = createModelServer();
  let appProcess = { remainingEffectCount: 0 };

  const phone = {
    server,
    otherDevice: server.createHandlers(OWNER_ID),
    storedValues,
    files,
    isOnline: true,
    isDiskFull: false,
    profileId: OWNER_ID,
    mediaPicker: { downscaleImage: async (file) => ({ ...file, sizeBytes: PHOTO.sizeBytes }) },
    pendingRequests: [],
    /** The requests that reached the server, each with the `error` that it gave, if any. */
    requestLog: [],

    getDraft: (id) => phone.store.getState().drafts[id],
    getSyncState: (id) => getSyncState(phone.getDraft(id), phone.store.getState().syncFailures[id]),
    listMissingSteps: (id) =>
      listMissingSteps(phone.getDraft(id), phone.store.getState().syncFailures[id]),
    countRequests: (name) => phone.requestLog.filter((request) => request.name === name).length,
    isAlive: () => appProcess.remainingEffectCount >= 0,
    /** The process dies after `effectCount` more writes, file operations and requests. */
    scheduleKill: (effectCount) => void (appProcess.remainingEffectCount = effectCount),

    setProfile(profileId) {
      phone.profileId = profileId;
      phone.service.setProfile(profileId);
    },

    launchApp() {
      phone.scheduleKill(-1);
      appProcess = { remainingEffectCount: Infinity };
      phone.store = createDraftStore();
      phone.service = createService(appProcess);
      phone.setProfile(phone.profileId);
    },

    /**
     * Lets the debounce elapse, then settles requests until none is left. `selectOutcome(request)`
     * returns a method name of the request, an error for it, or "hold" to stop at that request.
     */
    async settleRequests(selectOutcome = () => undefined) {
      mock.timers.tick(SYNC_DEBOUNCE_MS);
      for (await flushPromises(); phone.pendingRequests.length > 0; await flushPromises()) {
        const [request] = phone.pendingRequests;
        const outcome = selectOutcome(request) || 'deliverReply';
        if (outcome === 'hold') return request;
        phone.pendingRequests.shift();
        if (outcome instanceof Error) request.reject(outcome);
        else request[outcome]();
      }
    },

    async awaitCommand(promise, selectOutcome) {
      return (await Promise.all([promise, phone.settleRequests(selectOutcome)]))[0];
    },

    addPhotos: (id, count = 1) => phone.service.addFiles(id, async () => Array(count).fill(PHOTO)),

    /** Opens a new draft with a title and a spot. `closeDraft` releases it. */
    startDraft(title = 'The bakery') {
      const id = randomUUID();
      phone.closeDraft = phone.service.openDraft(id, true);
      phone.service.moveSpot(id, SPOT);
      phone.service.setField(id, 'title', title);
      return id;
    },

    /** Leaves a synced memory in `status` open, and clears the request log. */
    async createMemory(status, { photoCount = 0, body = STORY } = {}) {
      const id = phone.startDraft();
      phone.service.setField(id, 'body', body);
      await phone.awaitCommand(phone.addPhotos(id, photoCount));
      server.memories.get(id).status = status;
      await phone.awaitCommand(phone.service.retrySync(id));
      phone.requestLog.length = 0;
      return id;
    },
  };

  function queueRequest(name, args) {
    const { profileId } = phone;
    return new Promise((resolve, reject) => {
      const signal = args[2]?.signal;
      const cancelRequest = () => reject(new ApiError('cancelled', 'Cancelled.'));
      if (signal?.aborted) return cancelRequest();
      // An aborted request stays pending: its bytes can already be on their way.
      signal?.addEventListener('abort', cancelRequest);
      const request = {
        name,
        args,
        profileId,
        reject,
        loseRequest: () => reject(createNetworkError()),
        loseReply() {
          request.loseRequest();
          request.deliverReply();
        },
        deliverReply() {
          phone.requestLog.push(request);
          try {
            resolve(structuredClone(server.createHandlers(profileId)[name](...args)));
          } catch (error) {
            reject((request.error = error));
          }
        },
      };
      phone.pendingRequests.push(request);
      phone.onRequest?.(request);
    });
  }

  function createService(ownProcess) {
    /** In a killed process an effect does nothing and never completes. */
    const guardEffect =
      (effect) =>
      (...args) =>
        --ownProcess.remainingEffectCount >= 0 ? effect(...args) : new Promise(() => {});
    const writeEntry = (map) => (key, value) => {
      if (phone.isDiskFull) throw new Error('ENOSPC');
      map.set(key, value);
      return key;
    };
    const storage = createMapStorage(storedValues);
    const endpoints = Object.keys(phone.otherDevice).map((name) => [
      name,
      guardEffect((...args) => queueRequest(name, args)),
    ]);

    return createDraftService({
      api: Object.fromEntries(endpoints),
      state: phone.store,
      isOnline: () => phone.isOnline,
      onMemoryChange: () => undefined,
      services: {
        createUuid: randomUUID,
        mediaPicker: phone.mediaPicker,
        keyValueStorage: {
          ...storage,
          set: guardEffect(writeEntry(storedValues)),
          remove: guardEffect(storage.remove),
        },
        draftFiles: {
          importFile: guardEffect(async (file, id) => writeEntry(files)(`${id}.bin`, file)),
          removeFile: guardEffect(async (fileName) => void files.delete(fileName)),
          getFileUri: async (fileName) => (files.has(fileName) ? `file:///${fileName}` : null),
          createUploadPart: async (name, type) => ({ uri: `file:///${name}`, name, type }),
          listFileNames: async () => [...files.keys()],
        },
      },
    });
  }

  phone.launchApp();
  return phone;
}

/** A `selectOutcome` that gives `outcome` to the first `count` requests named `name`. */
export function interceptRequests(name, outcome, count = 1) {
  let remainingCount = count;
  return (request) => request.name === name && remainingCount-- > 0 && outcome;
}
