import {
  launchPopulatedApp,
  launchSampleApp,
  relaunchStores,
  resumeApp,
} from '../../test/support/stores';

const DENIED_PREFERENCES = { dailyEnabled: false, skyAlerts: false, permissionDenied: true };

test('starts with both toggles off and the time at 08:00', async () => {
  const { reminderStore } = await launchSampleApp();

  expect(reminderStore.getState().preferences).toMatchObject({
    dailyEnabled: false,
    skyAlerts: false,
    dailyTime: '08:00',
  });
});

test('replaces the daily reminder when the time changes', async () => {
  const { reminderStore, services } = await launchSampleApp();
  await reminderStore.getState().updatePreferences({ dailyEnabled: true });

  await reminderStore.getState().updatePreferences({ dailyTime: '21:15' });

  expect(services.notifier.listPending()).toMatchObject([
    { dailyTime: '21:15', title: "Your day's reading is ready" },
  ]);
});

test('exposes a change as pending until it is saved', async () => {
  const { reminderStore } = await launchSampleApp();

  const update = reminderStore.getState().updatePreferences({ skyAlerts: true });
  expect(reminderStore.getState().pendingChanges).toEqual({ skyAlerts: true });

  await update;
  expect(reminderStore.getState().pendingChanges).toEqual({});
});

test('cancels everything when both toggles are turned off', async () => {
  const { reminderStore, services } = await launchPopulatedApp();

  await reminderStore.getState().updatePreferences({ dailyEnabled: false, skyAlerts: false });

  expect(services.notifier.listPending()).toEqual([]);
});

test.each(['dailyEnabled', 'skyAlerts'])(
  'turns %s off when permission is denied',
  async (field) => {
    const { reminderStore, services } = await launchSampleApp();
    services.notifier.permission = 'denied';

    await reminderStore.getState().updatePreferences({ [field]: true });

    expect(reminderStore.getState().preferences).toMatchObject(DENIED_PREFERENCES);
    expect(services.notifier.listPending()).toEqual([]);
  },
);

describe('after permission is revoked', () => {
  let app;

  beforeEach(async () => {
    app = await launchPopulatedApp();
    app.services.notifier.permission = 'denied';
    await resumeApp(app);
  });

  test('turns both toggles off', () => {
    expect(app.reminderStore.getState().preferences).toMatchObject(DENIED_PREFERENCES);
    expect(app.services.notifier.listPending()).toEqual([]);
  });

  test('still reports the denial after a relaunch', async () => {
    const { reminderStore } = await relaunchStores(app);

    expect(reminderStore.getState().preferences.permissionDenied).toBe(true);
  });

  test('clears the denial once permission is granted again', async () => {
    app.services.notifier.permission = 'granted';

    await resumeApp(app);

    expect(app.reminderStore.getState().preferences.permissionDenied).toBe(false);
  });
});

describe.each([
  ['launch', relaunchStores],
  ['return to the foreground', resumeApp],
])('on %s', (_, reopenApp) => {
  let app;
  let scheduleDaily;

  beforeEach(async () => {
    app = await launchPopulatedApp();
    scheduleDaily = jest.spyOn(app.services.notifier, 'scheduleDailyNotification');
  });

  test('does not request permission', async () => {
    const requestPermission = jest.spyOn(app.services.notifier, 'requestPermission');

    await reopenApp(app);

    expect(requestPermission).not.toHaveBeenCalled();
  });

  test('does not reschedule the daily reminder in the same zone', async () => {
    await reopenApp(app, { nowUtc: '2027-01-10T13:05:00Z' });

    expect(scheduleDaily).not.toHaveBeenCalled();
  });

  test('reschedules the daily reminder once after a zone change', async () => {
    await reopenApp(app, { zoneName: 'Europe/London' });
    await resumeApp(app);

    expect(scheduleDaily).toHaveBeenCalledTimes(1);
  });

  test('reschedules the daily reminder once after the exact alarm screen', async () => {
    app.services.systemSettings.openExactAlarmSettings = jest.fn();
    await app.reminderStore.getState().openExactAlarmSettings();
    scheduleDaily.mockClear();

    await reopenApp(app);
    await resumeApp(app);

    expect(app.services.systemSettings.openExactAlarmSettings).toHaveBeenCalledTimes(1);
    expect(scheduleDaily).toHaveBeenCalledTimes(1);
  });
});

test('a launch restores the notifications that the system canceled', async () => {
  const app = await launchPopulatedApp();
  const { notifier } = app.services;
  const expectedNotifications = notifier.listPending();
  await notifier.cancelAll();

  await relaunchStores(app);

  expect(notifier.listPending()).toEqual(expectedNotifications);
});

test('reports an exact alarm screen that fails to open', async () => {
  const { reminderStore, services } = await launchPopulatedApp();
  services.systemSettings.openExactAlarmSettings = () => Promise.reject(new Error('No activity'));

  await reminderStore.getState().openExactAlarmSettings();

  expect(reminderStore.getState().hasUpdateFailed).toBe(true);
});
