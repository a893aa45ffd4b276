import { createStore } from 'zustand/vanilla';
import { deleteUserData, readUserData, replaceUserData } from '../database/userDataRepository';
import { MAX_BACKUP_BYTES, parseBackup, serializeBackup } from '../engine/backup/backupFile';

const TWO_FRAMES_MS = 34;

/**
 * Lets the progress indicator be drawn before synchronous work blocks the JavaScript thread. The
 * first timer fires after React has rendered it, however long that takes.
 */
function waitForPaint() {
  return new Promise((resolve) => setTimeout(() => setTimeout(resolve, TWO_FRAMES_MS)));
}

/**
 * Owns the operations on all of the user's data: backup, restore and deletion. One runs at a time;
 * a call during another is ignored. `outcome` is `{ code, detail }` for the latest one, and
 * `pickedBackup` is a validated file that awaits the user's confirmation.
 */
export function createUserDataStore({ services, database, enqueueTask, stores }) {
  const { files, notifier } = services;
  const { clockStore, journalStore, lockStore, profileStore, readingStore, reminderStore } = stores;

  function reloadStores() {
    for (const store of [readingStore, journalStore, reminderStore, lockStore, profileStore]) {
      store.getState().reloadState();
    }
  }

  return createStore((set, get) => {
    async function runOperation(operationName, performOperation) {
      if (get().runningOperation) {
        return;
      }
      set({ runningOperation: operationName, outcome: null, pickedBackup: null });
      try {
        await waitForPaint();
        await performOperation();
      } catch {
        set({ outcome: { code: `${operationName}Failed` } });
      }
      set({ runningOperation: null });
    }

    async function shareBackup() {
      if (!journalStore.getState().saveDrafts()) {
        throw new Error('The backup would omit journal drafts that could not be saved');
      }
      const { nowUtc, today } = clockStore.getState();
      const text = serializeBackup({ userData: readUserData(database), createdUtc: nowUtc });
      if (new TextEncoder().encode(text).length > MAX_BACKUP_BYTES) {
        set({ outcome: { code: 'backupTooLarge' } });
        return;
      }
      const fileName = `ownsky-backup-${today}.json`;
      await files.shareText({ fileName, text, mimeType: 'application/json' });
    }

    async function pickBackup() {
      const file = await files.pickFile();
      if (file === null) {
        return;
      }
      if (file.sizeBytes > MAX_BACKUP_BYTES) {
        set({ outcome: { code: 'fileTooLarge' } });
        return;
      }
      const { today } = clockStore.getState();
      const { backup, errorCode, detail } = parseBackup(await file.readText(), today);
      set(backup ? { pickedBackup: backup } : { outcome: { code: errorCode, detail } });
    }

    async function restoreBackup(backup) {
      await enqueueTask(() => {
        replaceUserData(database, backup);
        reloadStores();
      });
      await reminderStore.getState().updatePreferences({});
      set({ outcome: { code: 'restored' } });
    }

    async function deleteAllData() {
      deleteUserData(database);
      reloadStores();
      // Each launch repeats both calls, so a failure here is retried.
      await Promise.allSettled([notifier.cancelAll(), files.removeTemporaryFiles()]);
    }

    return {
      runningOperation: null,
      pickedBackup: null,
      outcome: null,

      shareBackup: () => runOperation('backup', shareBackup),
      pickBackup: () => runOperation('pick', pickBackup),
      discardPickedBackup: () => set({ pickedBackup: null }),
      async restorePickedBackup() {
        const { pickedBackup } = get();
        if (pickedBackup) {
          await runOperation('restore', () => restoreBackup(pickedBackup));
        }
      },
      deleteAllData: () => runOperation('delete', () => enqueueTask(deleteAllData)),
      dismissOutcome: () => set({ outcome: null }),
    };
  });
}
