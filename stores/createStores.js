import { createClockStore } from './clockStore';
import { createJournalStore } from './journalStore';
import { createLockStore } from './lockStore';
import { createProfileStore } from './profileStore';
import { createReadingStore } from './readingStore';
import { createReminderStore } from './reminderStore';
import { createTaskQueue } from './taskQueue';
import { createUserDataStore } from './userDataStore';

export function createStores({ services, database }) {
  // Reminder updates, restore and deletion share a queue, so that none overwrites a later one.
  const enqueueTask = createTaskQueue();
  const clockStore = createClockStore({ services });
  const profileStore = createProfileStore({ services, database });
  const stores = {
    clockStore,
    profileStore,
    readingStore: createReadingStore({ services, database, clockStore, profileStore }),
    journalStore: createJournalStore({ services, database }),
    reminderStore: createReminderStore({ services, database, clockStore, enqueueTask }),
    lockStore: createLockStore({ services, database }),
  };
  const userDataStore = createUserDataStore({ services, database, enqueueTask, stores });
  return { ...stores, userDataStore };
}
