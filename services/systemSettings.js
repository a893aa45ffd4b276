import { Linking, Platform } from 'react-native';

/** Android 12 introduced the "Alarms & reminders" screen. */
const MIN_EXACT_ALARM_API_LEVEL = 31;

function openAppSettings() {
  return Linking.openSettings();
}

function openExactAlarmSettings() {
  return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
}

export function createSystemSettings() {
  const hasExactAlarmSettings =
    Platform.OS === 'android' && Platform.Version >= MIN_EXACT_ALARM_API_LEVEL;
  return {
    openAppSettings,
    openExactAlarmSettings: hasExactAlarmSettings ? openExactAlarmSettings : null,
  };
}
