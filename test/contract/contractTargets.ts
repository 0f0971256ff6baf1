import { DEFAULT_TOWN_CENTER } from '../../dev/town';
import { importTownStreets } from '../../dev/town/importTownStreets';
import { startFakeApi } from '../fakes/fakeApi';
import { buildFixedMemories } from '../fakes/fixedMemories';
import { createMemoryInStatus } from '../support/memoryActions';
import { extractSignInCode } from '../support/smtpSink';
import { startTestBackend } from '../support/testBackend';

export const CENTER = DEFAULT_TOWN_CENTER;
export const FIXED_MEMORIES = buildFixedMemories(CENTER);

/** The real backend with the fake's memories, behind the same controls as the fake. */
async function startRealApi() {
  const backend = await startTestBackend();
  try {
    await importTownStreets(backend.database, CENTER);
    const owner = await backend.signIn({ displayName: FIXED_MEMORIES.camera.authorName });
    const moderator = await backend.signIn({ isModerator: true });
    for (const memory of Object.values(FIXED_MEMORIES)) {
      await createMemoryInStatus({ owner, moderator }, 'active', memory);
    }
  } catch (error) {
    await backend.stop();
    throw error;
  }
  return {
    url: backend.url,
    getSignInCode: async (email) => extractSignInCode(await backend.smtp.waitForMessage(email)),
    close: backend.stop,
  };
}

export const CONTRACT_TARGETS = [
  { name: 'fake API', startApi: () => startFakeApi(CENTER) },
  { name: 'real backend', startApi: startRealApi },
];
