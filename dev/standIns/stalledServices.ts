import type { FirebaseServices, Unsubscribe } from '../../src/lib/services';

export function stallRequest(): Promise<never> {
  return new Promise(() => undefined);
}

function ignoreListener(): Unsubscribe {
  return () => undefined;
}

/** A server that never answers, as on Wi-Fi without internet. */
export function createStalledServices(): FirebaseServices {
  return {
    auth: {
      onUserChange: ignoreListener,
      signIn: stallRequest,
      createAccount: stallRequest,
      sendPasswordReset: stallRequest,
      reauthenticate: stallRequest,
      signOut: async () => undefined,
    },
    users: {
      fetchProfile: stallRequest,
      createProfile: stallRequest,
      updateProfile: stallRequest,
      deleteAccount: stallRequest,
      writeSetting: stallRequest,
    },
    log: { fetchPage: stallRequest, writeDocument: stallRequest, saveCoachDrill: stallRequest },
    links: {
      fetchLinks: stallRequest,
      fetchLink: stallRequest,
      watchLinks: ignoreListener,
      searchSkaters: stallRequest,
      applyAction: stallRequest,
    },
    blockedCoaches: {
      fetchBlockedCoaches: stallRequest,
      blockCoach: stallRequest,
      unblockCoach: stallRequest,
    },
    skaterSummaries: { fetchSummary: stallRequest },
    scores: { saveScore: stallRequest, deleteScore: stallRequest, watchLatestScore: ignoreListener },
  };
}
