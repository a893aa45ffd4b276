import { createStore } from 'zustand/vanilla';
import { readLockEnabled, saveLockEnabled } from '../database/preferenceRepository';

/** Owns the app lock. `lastResult` is the authenticator's latest answer, or 'saveFailed'. */
export function createLockStore({ services: { authenticator }, database }) {
  const isEnabledAtLaunch = readLockEnabled(database);
  let isPromptPending = isEnabledAtLaunch;

  return createStore((set, get) => {
    async function requestAuthentication(promptMessage) {
      set({ isAuthenticating: true, lastResult: null });
      let result;
      try {
        const isAvailable = await authenticator.isAvailable();
        result = isAvailable ? await authenticator.authenticate(promptMessage) : 'unavailable';
      } catch {
        result = 'failed';
      }
      set({ isAuthenticating: false, lastResult: result });
      return result;
    }

    function saveIsEnabled(isEnabled) {
      try {
        saveLockEnabled(database, isEnabled);
        set({ isEnabled, lastResult: null });
      } catch {
        set({ lastResult: 'saveFailed' });
      }
    }

    return {
      isEnabled: isEnabledAtLaunch,
      isLocked: isEnabledAtLaunch,
      isAuthenticating: false,
      lastResult: null,

      reloadState: () => set({ isEnabled: readLockEnabled(database), lastResult: null }),

      /** Turning the lock on needs one successful authentication. */
      async setLockEnabled(isEnabled) {
        if (get().isAuthenticating) {
          return;
        }
        if (!isEnabled || (await requestAuthentication('Turn on app lock')) === 'success') {
          saveIsEnabled(isEnabled);
        }
      },

      lockApp() {
        // Android's passcode prompt is another activity, so it sends the app to the background.
        if (get().isEnabled && !get().isAuthenticating) {
          isPromptPending = true;
          set({ isLocked: true, lastResult: null });
        }
      },

      async unlockApp() {
        if (get().isAuthenticating) {
          return;
        }
        isPromptPending = false;
        const result = await requestAuthentication('Unlock Ownsky');
        // A phone whose passcode was removed cannot authenticate its owner, so the app opens.
        if (result === 'success' || result === 'unavailable') {
          set({ isLocked: false });
        }
      },

      /** Prompts once per lock. After a canceled prompt, only the Unlock button prompts again. */
      async showPendingPrompt() {
        if (isPromptPending) {
          await get().unlockApp();
        }
      },
    };
  });
}
