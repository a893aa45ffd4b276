import { BOOLEAN, defineTable, JSON_ARRAY, SCALAR } from './table';

/** Each preference table holds at most one row. */
const ROW_ID = 1;

export const DEFAULT_NOTIFICATION_PREFERENCES = {
  dailyEnabled: false,
  dailyTime: '08:00',
  skyAlerts: false,
  scheduledIds: [],
  scheduledZoneName: null,
  permissionDenied: false,
  offerAnswered: false,
};

const notificationTable = defineTable('NotificationPref', {
  id: SCALAR,
  dailyEnabled: BOOLEAN,
  dailyTime: SCALAR,
  skyAlerts: BOOLEAN,
  scheduledIds: JSON_ARRAY,
  scheduledZoneName: SCALAR,
  permissionDenied: BOOLEAN,
  offerAnswered: BOOLEAN,
});

const lockTable = defineTable('LockPref', { id: SCALAR, lockEnabled: BOOLEAN });

export function readNotificationPreferences(database) {
  const [record = DEFAULT_NOTIFICATION_PREFERENCES] = notificationTable.selectRecords(database);
  const { id, ...preferences } = record;
  return preferences;
}

export function saveNotificationPreferences(database, preferences) {
  notificationTable.replaceRecord(database, { ...preferences, id: ROW_ID });
}

export function readLockEnabled(database) {
  return lockTable.selectRecords(database)[0]?.lockEnabled ?? false;
}

export function saveLockEnabled(database, lockEnabled) {
  lockTable.replaceRecord(database, { id: ROW_ID, lockEnabled });
}
