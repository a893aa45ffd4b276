import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const DAILY_CHANNEL = { id: 'daily-reading', name: 'Daily reading' };
const SKY_CHANNEL = { id: 'sky-alerts', name: 'Sky alerts' };

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Idempotent. Android needs a channel before it asks for permission or shows a notification. */
async function createChannels() {
  if (Platform.OS !== 'android') {
    return;
  }
  const importance = Notifications.AndroidImportance.DEFAULT;
  for (const { id, name } of [DAILY_CHANNEL, SKY_CHANNEL]) {
    await Notifications.setNotificationChannelAsync(id, { name, importance });
  }
}

/** Replaces a pending notification that has the same `id`. */
async function scheduleWithTrigger({ id, title, body, trigger }) {
  await createChannels();
  const content = { title, body, sound: true };
  await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger });
}

/** Schedules one notification at the Date `date`. Skips a past `date`, which iOS would reject. */
async function schedule(id, date, title, body) {
  if (date.getTime() <= Date.now()) {
    return;
  }
  const type = Notifications.SchedulableTriggerInputTypes.DATE;
  const trigger = { type, date, channelId: SKY_CHANNEL.id };
  await scheduleWithTrigger({ id, title, body, trigger });
}

/** Schedules a notification that repeats every day at the local `time` ('HH:mm'). */
async function scheduleDailyNotification(id, time, title, body) {
  const [hour, minute] = time.split(':').map(Number);
  const type = Notifications.SchedulableTriggerInputTypes.DAILY;
  const trigger = { type, hour, minute, channelId: DAILY_CHANNEL.id };
  await scheduleWithTrigger({ id, title, body, trigger });
}

async function cancel(id) {
  await Notifications.cancelScheduledNotificationAsync(id);
}

/** Cancels the pending notifications and removes the delivered ones. */
async function cancelAll() {
  await Promise.all([
    Notifications.cancelAllScheduledNotificationsAsync(),
    Notifications.dismissAllNotificationsAsync(),
  ]);
}

/** Reads `status`, since Android 13 can report `granted: true` with notifications switched off. */
function toPermissionStatus({ status }) {
  return status === 'granted' ? 'granted' : 'denied';
}

async function getPermissionStatus() {
  return toPermissionStatus(await Notifications.getPermissionsAsync());
}

/** Android 13 reports 'denied' before it has asked, so `canAskAgain` decides whether to ask. */
async function requestPermission() {
  await createChannels();
  const permission = await Notifications.getPermissionsAsync();
  if (permission.granted || !permission.canAskAgain) {
    return toPermissionStatus(permission);
  }
  const request = { ios: { allowAlert: true, allowSound: true } };
  return toPermissionStatus(await Notifications.requestPermissionsAsync(request));
}

/** Calls `listener` once per tap. A tap that launched the app is delivered before this returns. */
function subscribeToTaps(listener) {
  function deliverTap() {
    Notifications.clearLastNotificationResponse();
    listener();
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(deliverTap);
  if (Notifications.getLastNotificationResponse()) {
    deliverTap();
  }
  return () => subscription.remove();
}

export function createNotifier() {
  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  return {
    schedule,
    scheduleDailyNotification,
    cancel,
    cancelAll,
    getPermissionStatus,
    requestPermission,
    subscribeToTaps,
  };
}
