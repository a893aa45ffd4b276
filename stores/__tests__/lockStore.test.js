import {
  launchSampleApp,
  readStoredData,
  relaunchStores,
  resumeApp,
} from '../../test/support/stores';

describe('with the default preference', () => {
  test('never locks or prompts', async () => {
    const app = await launchSampleApp();

    await resumeApp(app);

    expect(app.lockStore.getState().isLocked).toBe(false);
    expect(app.services.authenticator.authenticate).not.toHaveBeenCalled();
  });

  test.each([
    ['success', true],
    ['canceled', false],
    ['failed', false],
    ['unavailable', false],
  ])('enabling with the result %s stores %s', async (result, expectedIsEnabled) => {
    const app = await launchSampleApp();
    app.services.authenticator.authenticate.mockResolvedValue(result);

    await app.lockStore.getState().setLockEnabled(true);

    expect(readStoredData(app).preferences.lockEnabled).toBe(expectedIsEnabled);
  });
});

test.each([true, false])('setting the lock to %s sets screen privacy too', async (isEnabled) => {
  const { lockStore, services } = await launchSampleApp({ isLockEnabled: !isEnabled });

  await lockStore.getState().setLockEnabled(isEnabled);

  expect(services.screenPrivacy.setEnabled.mock.calls).toEqual([[!isEnabled], [isEnabled]]);
});

describe('with the lock enabled', () => {
  let app;
  let authenticator;

  beforeEach(async () => {
    app = await launchSampleApp({ isLockEnabled: true });
    authenticator = app.services.authenticator;
    authenticator.authenticate.mockClear();
  });

  test.each([
    ['success', false],
    ['unavailable', false],
    ['canceled', true],
    ['failed', true],
  ])('a launch with the result %s leaves isLocked %s', async (result, expectedIsLocked) => {
    authenticator.authenticate.mockResolvedValue(result);

    const { lockStore } = await relaunchStores(app);

    expect(lockStore.getState().isLocked).toBe(expectedIsLocked);
  });

  test.each([
    ['background', true],
    ['inactive', false],
  ])('the app state %s leaves isLocked %s', (appState, expectedIsLocked) => {
    app.services.appState.emit(appState);

    expect(app.lockStore.getState().isLocked).toBe(expectedIsLocked);
  });

  test('unlocks without a prompt when the passcode was removed', async () => {
    authenticator.isAvailable.mockResolvedValue(false);

    await resumeApp(app);

    expect(app.lockStore.getState().isLocked).toBe(false);
    expect(authenticator.authenticate).not.toHaveBeenCalled();
  });

  test.each(['isAvailable', 'authenticate'])('stays locked when %s rejects', async (methodName) => {
    authenticator[methodName].mockRejectedValue(new Error('Injected authenticator error'));

    await resumeApp(app);

    expect(app.lockStore.getState()).toMatchObject({ isLocked: true, lastResult: 'failed' });
  });

  test('does not prompt again when a canceled prompt reactivates the app', async () => {
    authenticator.authenticate.mockResolvedValue('canceled');
    await resumeApp(app);

    app.services.appState.emit('active');

    expect(app.lockStore.getState().isAuthenticating).toBe(false);
  });

  test('does not lock again when the passcode screen sends the app to the background', async () => {
    authenticator.authenticate.mockImplementation(async () => {
      app.services.appState.emit('background');
      return 'success';
    });
    await resumeApp(app);

    app.services.appState.emit('active');

    expect(app.lockStore.getState()).toMatchObject({ isLocked: false, isAuthenticating: false });
  });
});
