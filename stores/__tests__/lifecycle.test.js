import { SAMPLE_BIRTHS } from '../../dev/sampleBirths';
import {
  countRows,
  exportBackup,
  launchEmptyApp,
  launchSampleApp,
  listReadingDates,
  readStoredData,
  relaunchStores,
  resumeApp,
  TODAY,
  waitForTasks,
} from '../../test/support/stores';

test('stores nothing on a fresh install', async () => {
  expect(countRows(await launchEmptyApp())).toBe(0);
});

test('removes the temporary files on launch', async () => {
  const app = await launchSampleApp();
  await exportBackup(app);

  await relaunchStores(app);

  expect(app.services.files.temporaryFileNames).toEqual([]);
});

test('keeps a shared file on return to the foreground', async () => {
  const app = await launchSampleApp();
  await exportBackup(app);

  await resumeApp(app);

  expect(app.services.files.temporaryFileNames).toHaveLength(1);
});

describe.each([
  ['launch', relaunchStores],
  ['return to the foreground', resumeApp],
])('on %s', (_, reopenApp) => {
  test.each([
    ['keeps one reading for the same local date', { nowUtc: '2027-01-10T04:59:00Z' }, [TODAY]],
    ['leaves missed days empty', { nowUtc: '2027-01-12T17:00:00Z' }, [TODAY, '2027-01-12']],
    ['saves the date of a new zone', { zoneName: 'Asia/Tokyo' }, [TODAY, '2027-01-10']],
  ])('%s', async (_title, clockChanges, expectedDates) => {
    const app = await launchSampleApp();

    await reopenApp(app, clockChanges);

    expect(listReadingDates(app)).toEqual(expectedDates);
  });
});

describe('30 seconds before local midnight', () => {
  let app;

  beforeEach(async () => {
    jest.useFakeTimers();
    app = await launchSampleApp({ nowUtc: '2027-01-10T04:59:30Z' });
  });

  afterEach(() => jest.useRealTimers());

  function advanceToMidnight() {
    app.services.clock.nowUtc = '2027-01-10T05:00:00Z';
    jest.advanceTimersByTime(30_000);
  }

  test('an open app saves the next reading at midnight', () => {
    advanceToMidnight();

    expect(listReadingDates(app)).toEqual([TODAY, '2027-01-10']);
  });

  test('an app in the background saves nothing at midnight', () => {
    app.services.appState.emit('background');

    advanceToMidnight();

    expect(listReadingDates(app)).toEqual([TODAY]);
  });

  test('an open app reschedules the reminder within a minute of a zone change', async () => {
    await app.reminderStore.getState().updatePreferences({ dailyEnabled: true });
    const scheduleDaily = jest.spyOn(app.services.notifier, 'scheduleDailyNotification');
    app.services.clock.zoneName = 'America/Chicago';

    advanceToMidnight();
    await waitForTasks();

    expect(scheduleDaily).toHaveBeenCalledTimes(1);
  });

  test('a closed app leaves no timer or listener', async () => {
    await resumeApp(app);

    app.launchStore.getState().closeApp();

    expect(jest.getTimerCount()).toBe(0);
    expect(app.services.appState.isEmpty()).toBe(true);
  });
});

describe('the purge on launch', () => {
  const DAY_365_UTC = '2028-01-09T17:00:00Z';
  const DAY_366_UTC = '2028-01-10T17:00:00Z';

  test('removes a reading of 366 days ago and keeps one of 365', async () => {
    const app = await launchSampleApp({ pastReadingCount: 1 });

    await relaunchStores(app, { nowUtc: DAY_365_UTC });

    expect(listReadingDates(app)).toEqual([TODAY, '2028-01-09']);
  });

  test('keeps the journal entries of purged readings', async () => {
    const app = await launchSampleApp({ pastReadingCount: 2, entryCount: 2 });

    await relaunchStores(app, { nowUtc: DAY_366_UTC });

    expect(readStoredData(app).journal).toHaveLength(2);
  });

  test('removes a chart version with its last reading', async () => {
    const app = await launchSampleApp();
    app.profileStore.getState().saveBirthData(SAMPLE_BIRTHS.cluster);

    await relaunchStores(app, { nowUtc: DAY_366_UTC });

    expect(readStoredData(app).charts).toMatchObject([{ chartVersion: 2 }]);
  });
});
