import { insertChart, listCharts } from './chartRepository';
import { insertEntries, listEntries } from './journalRepository';
import {
  DEFAULT_NOTIFICATION_PREFERENCES,
  readLockEnabled,
  readNotificationPreferences,
  saveLockEnabled,
  saveNotificationPreferences,
} from './preferenceRepository';
import { findProfile, replaceProfile } from './profileRepository';
import { insertReading, listReadings } from './readingRepository';

/** In an order that satisfies the foreign keys. The remaining tables are emptied by cascade. */
const PARENT_TABLES = [
  'Profile',
  'Reading',
  'Chart',
  'JournalEntry',
  'NotificationPref',
  'LockPref',
];

function deleteAllRows(database) {
  for (const tableName of PARENT_TABLES) {
    database.runSync(`DELETE FROM ${tableName}`);
  }
}

/** Returns everything that is stored, apart from the state that belongs to this device. */
export function readUserData(database) {
  const { scheduledIds, scheduledZoneName, permissionDenied, ...preferences } =
    readNotificationPreferences(database);
  return {
    profile: findProfile(database),
    charts: listCharts(database),
    readings: listReadings(database),
    journal: listEntries(database),
    preferences: { ...preferences, lockEnabled: readLockEnabled(database) },
  };
}

/** Replaces everything that is stored with a result of `readUserData`, in one transaction. */
export function replaceUserData(database, { profile, charts, readings, journal, preferences }) {
  database.withTransactionSync(() => {
    deleteAllRows(database);
    charts.forEach((natalChart) => insertChart(database, natalChart));
    replaceProfile(database, profile);
    readings.forEach((reading) => insertReading(database, reading));
    insertEntries(database, journal);
    saveNotificationPreferences(database, { ...DEFAULT_NOTIFICATION_PREFERENCES, ...preferences });
    saveLockEnabled(database, preferences.lockEnabled);
  });
}

export function deleteUserData(database) {
  database.withTransactionSync(() => deleteAllRows(database));
  try {
    database.execSync('VACUUM');
  } catch {
    // The deletion is committed and secure_delete has zeroed the rows. Only the file size remains.
  }
}
