import { profileSchema, type Profile, type Session } from '@thenabouts/domain';
import { createStore } from 'zustand/vanilla';

import type { PlatformServices } from '@/models/services';
import { createStoredValue } from '@/services/storage/storedValue';

export interface SessionState {
  /** True until the stored token has been read. */
  isRestoring: boolean;
  token: string | null;
  profile: Profile | null;
  /** The address of a session that the server ended, until the next sign-in. */
  expiredEmail: string | null;
  restoreSession: () => Promise<void>;
  startSession: (session: Session) => Promise<void>;
  setProfile: (profile: Profile) => void;
  endSession: (cause: 'signedOut' | 'expired') => Promise<void>;
}

/** The profile is stored beside the token, so that drafts open without a connection. */
export function createSessionStore({
  keyValueStorage,
  tokenStorage,
}: Pick<PlatformServices, 'keyValueStorage' | 'tokenStorage'>) {
  const storedProfile = createStoredValue(keyValueStorage, 'session.profile', profileSchema);

  return createStore<SessionState>((set, get) => ({
    isRestoring: true,
    token: null,
    profile: null,
    expiredEmail: null,

    restoreSession: async () => {
      try {
        const token = await tokenStorage.readToken();
        const profile = storedProfile.readValue();
        if (token && profile && !get().token) set({ token, profile });
      } finally {
        set({ isRestoring: false });
      }
    },
    startSession: async ({ token, profile }) => {
      await tokenStorage.writeToken(token);
      storedProfile.writeValue(profile);
      set({ token, profile, expiredEmail: null });
    },
    setProfile: (profile) => {
      if (get().profile?.id !== profile.id) return;
      storedProfile.writeValue(profile);
      set({ profile });
    },
    endSession: async (cause) => {
      const expiredEmail = cause === 'expired' ? (get().profile?.email ?? null) : null;
      set({ token: null, profile: null, expiredEmail });
      storedProfile.removeValue();
      await tokenStorage.removeToken();
    },
  }));
}
