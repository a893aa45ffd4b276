import { SAMPLE_BIRTHS } from '../../dev/sampleBirths';
import { createFakeServices } from '../fakes/services';
import backup from '../fixtures/backup-format-1.json';
import {
  dumpTables,
  failWrites,
  launchStores,
  launchEmptyApp,
  launchPopulatedApp,
  restoreBackup,
  TODAY,
} from '../support/stores';

/** Moves the app to `nowUtc` while writes fail, so that the new day's writes are still due. */
async function launchWithWritesDue(nowUtc) {
  const app = await launchPopulatedApp();
  app.profileStore.getState().saveBirthData(SAMPLE_BIRTHS.cluster);
  const allowWrites = failWrites(app);
  app.services.clock.nowUtc = nowUtc;
  app.clockStore.getState().refreshClock();
  allowWrites();
  app.readingStore.getState().reloadState();
  return app;
}

function saveBirthData({ profileStore }) {
  try {
    profileStore.getState().saveBirthData(SAMPLE_BIRTHS.polar);
    return false;
  } catch {
    return true;
  }
}

/** Each `performWrite` returns whether the store reported a failure. */
const WRITES = [
  { name: 'the first birth data', createApp: launchEmptyApp, performWrite: saveBirthData },
  { name: 'a chart edit', performWrite: saveBirthData },
  {
    name: 'a reading',
    createApp: () => launchWithWritesDue('2027-01-10T17:00:00Z'),
    performWrite({ readingStore }) {
      readingStore.getState().saveTodayReading();
      return readingStore.getState().hasSaveFailed;
    },
  },
  {
    name: 'the purge',
    createApp: () => launchWithWritesDue('2028-06-01T17:00:00Z'),
    performWrite({ readingStore }) {
      readingStore.getState().purgeExpiredReadings();
      return readingStore.getState().hasPurgeFailed;
    },
  },
  {
    name: 'a journal edit and deletion',
    performWrite({ journalStore }) {
      journalStore.getState().editEntry({ date: TODAY, mood: 3, note: 'New' });
      journalStore.getState().deleteEntry('2027-01-08');
      return journalStore.getState().hasSaveFailed;
    },
  },
  {
    name: 'the lock preference',
    async performWrite({ lockStore }) {
      await lockStore.getState().setLockEnabled(true);
      return lockStore.getState().lastResult === 'saveFailed';
    },
  },
  {
    name: 'a restore',
    async performWrite(app) {
      const outcome = await restoreBackup(app, JSON.stringify(backup));
      return outcome.code === 'restoreFailed';
    },
  },
  {
    name: 'Delete all data',
    async performWrite({ userDataStore }) {
      await userDataStore.getState().deleteAllData();
      return userDataStore.getState().outcome?.code === 'deleteFailed';
    },
  },
];

function captureState(app) {
  return {
    tables: dumpTables(app),
    profile: app.profileStore.getState().profile,
    isLockEnabled: app.lockStore.getState().isEnabled,
    notifications: app.services.notifier.listPending(),
  };
}

/** Counts up to the first COMMIT. Later statements belong to other writes, such as a reading. */
async function countStatements(app, performWrite) {
  const statements = [];
  app.services.databaseFile.interceptWrite = (sql) => statements.push(sql);
  await performWrite(app);
  return statements.includes('COMMIT') ? statements.indexOf('COMMIT') + 1 : statements.length;
}

test.each(WRITES)(
  'a failure at any statement of $name is reported, changes nothing and can be retried',
  async ({ createApp = launchPopulatedApp, performWrite }) => {
    const referenceApp = await createApp();
    const statementCount = await countStatements(referenceApp, performWrite);
    const app = await createApp();
    const initialState = captureState(app);
    expect(initialState).not.toEqual(captureState(referenceApp));

    for (let failingIndex = 0; failingIndex < statementCount; failingIndex += 1) {
      const allowWrites = failWrites(app, (index) => index === failingIndex);
      expect(await performWrite(app)).toBe(true);
      expect(captureState(app)).toEqual(initialState);
      allowWrites();
    }

    expect(await performWrite(app)).toBe(false);
    expect(captureState(app)).toEqual(captureState(referenceApp));
  },
);

test.each([/^BEGIN/, /CREATE TABLE/, /^PRAGMA user_version/, /^COMMIT/])(
  'a failure at %s of the first migration is reported and leaves no table',
  async (statementPattern) => {
    const services = await createFakeServices();
    services.databaseFile.interceptWrite = (sql) => {
      if (statementPattern.test(sql)) throw new Error('disk I/O error');
    };

    const app = await launchStores(services);

    expect(app.launchStore.getState().failure).toBe('openFailed');
    expect(dumpTables(app)).toEqual({});
    expect(services.openDatabase().getFirstSync('PRAGMA user_version').user_version).toBe(0);
  },
);
