import backup from '../fixtures/backup-format-1.json';
import {
  countRows,
  dumpTables,
  failWrites,
  launchPopulatedApp,
  launchSampleApp,
  listReadingDates,
  readStoredData,
  relaunchStores,
  restoreBackup,
  resumeApp,
} from '../support/stores';

const UPDATE_METHODS = ['requestPermission', 'cancelAll', 'scheduleDailyNotification', 'schedule'];
const NOTIFIER_METHODS = [...UPDATE_METHODS, 'getPermissionStatus', 'cancel'];
const CHANGES = { dailyEnabled: true, skyAlerts: true, dailyTime: '21:00' };

/** Returns a function that ends the failure. */
function failNotifierMethod({ services }, methodName) {
  const method = jest.spyOn(services.notifier, methodName);
  method.mockRejectedValue(new Error(`Injected ${methodName} error`));
  return () => method.mockRestore();
}

describe.each(NOTIFIER_METHODS)('while notifier.%s rejects', (methodName) => {
  let app;

  beforeEach(async () => {
    app = await launchPopulatedApp();
    failNotifierMethod(app, methodName);
  });

  test('a launch saves the day’s reading', async () => {
    await relaunchStores(app, { nowUtc: '2027-01-25T17:00:00Z' });

    expect(listReadingDates(app)).toContain('2027-01-25');
  });

  test('Delete all data leaves no row', async () => {
    await resumeApp(app, { nowUtc: '2027-01-25T17:00:00Z' });

    await app.userDataStore.getState().deleteAllData();

    expect(countRows(app)).toBe(0);
  });

  test('a restore succeeds', async () => {
    expect(await restoreBackup(app, JSON.stringify(backup))).toEqual({ code: 'restored' });
  });
});

test('notifications that Delete all data failed to cancel are canceled on the next foreground', async () => {
  const app = await launchPopulatedApp();
  const endFailure = failNotifierMethod(app, 'cancelAll');
  await app.userDataStore.getState().deleteAllData();
  endFailure();

  await resumeApp(app);

  expect(app.services.notifier.listPending()).toEqual([]);
});

describe.each([
  ...UPDATE_METHODS.map((name) => [name, (app) => failNotifierMethod(app, name)]),
  ['the write of the preferences', (app) => failWrites(app, (index) => index === 0)],
  ['the write of the scheduled ids', (app) => failWrites(app, (index) => index === 1)],
])('a change that fails at %s', (_, injectFailure) => {
  let app;

  beforeEach(async () => {
    app = await launchSampleApp();
    const endFailure = injectFailure(app);
    await app.reminderStore.getState().updatePreferences(CHANGES);
    endFailure();
  });

  test('is reported', () => {
    expect(app.reminderStore.getState().hasUpdateFailed).toBe(true);
  });

  test('is completed by a retry', async () => {
    const referenceApp = await launchSampleApp();
    await referenceApp.reminderStore.getState().updatePreferences(CHANGES);

    await app.reminderStore.getState().renewNotifications();

    expect(app.reminderStore.getState().hasUpdateFailed).toBe(false);
    expect(dumpTables(app)).toEqual(dumpTables(referenceApp));
    expect(app.services.notifier.listPending()).toEqual(
      referenceApp.services.notifier.listPending(),
    );
  });
});

describe('a change that failed to save', () => {
  let app;
  let allowWrites;

  beforeEach(async () => {
    app = await launchSampleApp();
    allowWrites = failWrites(app);
    await app.reminderStore.getState().updatePreferences(CHANGES);
  });

  test('stays reported after a return to the foreground', async () => {
    await resumeApp(app);

    expect(app.reminderStore.getState().hasUpdateFailed).toBe(true);
  });

  test('is saved with the next change, which takes precedence', async () => {
    allowWrites();

    await app.reminderStore.getState().updatePreferences({ dailyTime: '06:00' });

    expect(readStoredData(app).preferences).toMatchObject({ ...CHANGES, dailyTime: '06:00' });
  });

  test('is discarded by Delete all data', async () => {
    allowWrites();

    await app.userDataStore.getState().deleteAllData();
    await resumeApp(app);

    expect(app.services.notifier.listPending()).toEqual([]);
  });
});
