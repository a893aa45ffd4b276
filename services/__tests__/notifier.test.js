import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifier } from '../notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const REFUSED = { status: 'denied', granted: false, canAskAgain: false };
const UNASKED_IOS = { status: 'undetermined', granted: false, canAskAgain: true };
const UNASKED_ANDROID = { status: 'denied', granted: false, canAskAgain: true };
const DISABLED_ANDROID = { status: 'denied', granted: true, canAskAgain: true };
const TAP_RESPONSE = { actionIdentifier: 'expo.modules.notifications.actions.DEFAULT' };
const FUTURE_DATE = new Date('2999-01-22T13:00:00Z');

const subscription = { remove: jest.fn() };
let notifier;

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue(UNASKED_ANDROID);
  Notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.addNotificationResponseReceivedListener.mockReturnValue(subscription);
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  Notifications.clearLastNotificationResponse.mockImplementation(() => {
    Notifications.getLastNotificationResponse.mockReturnValue(null);
  });
  notifier = createNotifier();
});

test('shows notifications that arrive in the foreground', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

describe('scheduling', () => {
  test('uses a date trigger for a single notification', async () => {
    await notifier.schedule('full-moon', FUTURE_DATE, 'Title', 'Body');

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'full-moon',
      content: { title: 'Title', body: 'Body', sound: true },
      trigger: { type: 'date', date: FUTURE_DATE, channelId: 'sky-alerts' },
    });
  });

  test('skips a date in the past', async () => {
    await notifier.schedule('full-moon', new Date('2020-01-10T13:00:00Z'), 'Title', 'Body');

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('uses a daily trigger for a repeating notification', async () => {
    await notifier.scheduleDailyNotification('daily', '08:05', 'Title', 'Body');

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'daily',
      content: { title: 'Title', body: 'Body', sound: true },
      trigger: { type: 'daily', hour: 8, minute: 5, channelId: 'daily-reading' },
    });
  });

  test('cancels one notification by its id', async () => {
    await notifier.cancel('daily');

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('daily');
  });

  test('cancels pending and delivered notifications together', async () => {
    await notifier.cancelAll();

    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('Android channels', () => {
  function listChannelIdsCreatedBefore(nativeCall) {
    const { calls, invocationCallOrder } = Notifications.setNotificationChannelAsync.mock;
    const [nativeCallOrder] = nativeCall.mock.invocationCallOrder;
    return calls
      .filter((_, index) => invocationCallOrder[index] < nativeCallOrder)
      .map(([id]) => id);
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  afterEach(() => jest.restoreAllMocks());

  test('exist before the permission request', async () => {
    await notifier.requestPermission();

    const channelIds = listChannelIdsCreatedBefore(Notifications.requestPermissionsAsync);
    expect(channelIds).toEqual(['daily-reading', 'sky-alerts']);
  });

  test('exist before a notification is scheduled', async () => {
    await notifier.schedule('full-moon', FUTURE_DATE, 'Title', 'Body');

    const channelIds = listChannelIdsCreatedBefore(Notifications.scheduleNotificationAsync);
    expect(channelIds).toContain('sky-alerts');
  });
});

describe('permission', () => {
  test.each([
    [GRANTED, 'granted'],
    [REFUSED, 'denied'],
    [UNASKED_IOS, 'denied'],
    [DISABLED_ANDROID, 'denied'],
  ])('reads %j as %s', async (permission, expectedStatus) => {
    Notifications.getPermissionsAsync.mockResolvedValue(permission);

    expect(await notifier.getPermissionStatus()).toBe(expectedStatus);
  });

  test.each([UNASKED_IOS, UNASKED_ANDROID])('asks when it is %j', async (permission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(permission);

    expect(await notifier.requestPermission()).toBe('granted');
  });

  test('reports a refusal in the dialog', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue(REFUSED);

    expect(await notifier.requestPermission()).toBe('denied');
  });

  test.each([GRANTED, REFUSED])('returns a final $status without asking', async (permission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(permission);

    expect(await notifier.requestPermission()).toBe(permission.status);
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('taps', () => {
  const listener = jest.fn();

  test('delivers nothing after an ordinary launch', () => {
    notifier.subscribeToTaps(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  test('delivers a tap while the app runs', () => {
    notifier.subscribeToTaps(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse(TAP_RESPONSE);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('delivers the tap that launched the app exactly once', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(TAP_RESPONSE);

    notifier.subscribeToTaps(listener);
    notifier.subscribeToTaps(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('returns a function that removes the subscription', () => {
    const unsubscribe = notifier.subscribeToTaps(listener);

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
