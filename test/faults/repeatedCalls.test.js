import * as fc from 'fast-check';
import { SAMPLE_BIRTHS } from '../../dev/sampleBirths';
import backup from '../fixtures/backup-format-1.json';
import {
  countRows,
  dumpTables,
  launchEmptyApp,
  launchPopulatedApp,
  launchSampleApp,
  pickBackup,
  readStoredData,
  TODAY,
  waitForTasks,
} from '../support/stores';

test('two saves of the birth data leave one profile and one reading', async () => {
  const app = await launchEmptyApp();

  app.profileStore.getState().saveBirthData(SAMPLE_BIRTHS.newYork);
  app.profileStore.getState().saveBirthData(SAMPLE_BIRTHS.newYork);

  const { profile } = app.profileStore.getState();
  expect(readStoredData(app)).toMatchObject({ profile, readings: [{ date: TODAY }] });
});

test.each([
  ['shareBackup', 'files', 'shareText'],
  ['pickBackup', 'files', 'pickFile'],
  ['restorePickedBackup', 'notifier', 'scheduleDailyNotification'],
  ['deleteAllData', 'notifier', 'cancelAll'],
])('a double call of %s calls %s.%s once', async (actionName, serviceName, methodName) => {
  const app = await launchPopulatedApp();
  await pickBackup(app, JSON.stringify(backup));
  const serviceMethod = jest.spyOn(app.services[serviceName], methodName);
  const runAction = app.userDataStore.getState()[actionName];

  await Promise.all([runAction(), runAction()]);

  expect(serviceMethod).toHaveBeenCalledTimes(1);
  expect(app.userDataStore.getState().runningOperation).toBeNull();
});

test('a double call of setLockEnabled prompts once', async () => {
  const { lockStore, services } = await launchSampleApp();
  const { setLockEnabled } = lockStore.getState();

  await Promise.all([setLockEnabled(true), setLockEnabled(true)]);

  expect(services.authenticator.authenticate).toHaveBeenCalledTimes(1);
});

test('quick reminder changes give the result of their combination', async () => {
  const changeArbitrary = fc.oneof(
    fc.record({ dailyEnabled: fc.boolean() }),
    fc.record({ skyAlerts: fc.boolean() }),
    fc.record({ dailyTime: fc.constantFrom('00:00', '08:00', '23:59') }),
  );
  const changesArbitrary = fc.array(changeArbitrary, { minLength: 2 });

  const property = fc.asyncProperty(
    changesArbitrary,
    fc.scheduler(),
    async (changes, scheduler) => {
      const referenceApp = await launchEmptyApp();
      await referenceApp.reminderStore.getState().updatePreferences(Object.assign({}, ...changes));
      const app = await launchEmptyApp();
      const { notifier } = app.services;
      for (const methodName of ['requestPermission', 'cancelAll', 'schedule']) {
        notifier[methodName] = scheduler.scheduleFunction(notifier[methodName]);
      }

      const { updatePreferences } = app.reminderStore.getState();
      await scheduler.waitFor(Promise.all(changes.map((change) => updatePreferences(change))));

      expect(dumpTables(app)).toEqual(dumpTables(referenceApp));
      expect(notifier.listPending()).toEqual(referenceApp.services.notifier.listPending());
    },
  );

  await fc.assert(property, { numRuns: 20 });
});

test('a reminder change that awaits permission does not outlive Delete all data', async () => {
  const app = await launchSampleApp();
  let resolvePermission;
  app.services.notifier.requestPermission = () =>
    new Promise((resolve) => {
      resolvePermission = resolve;
    });
  app.reminderStore.getState().updatePreferences({ dailyEnabled: true });
  jest.useFakeTimers();
  app.userDataStore.getState().deleteAllData();
  await jest.runAllTimersAsync();
  jest.useRealTimers();

  resolvePermission('granted');
  await waitForTasks();

  expect(countRows(app)).toBe(0);
  expect(app.services.notifier.listPending()).toEqual([]);
});
