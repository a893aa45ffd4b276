import { deleteUnreferencedCharts, insertChart } from './chartRepository';
import { BOOLEAN, defineTable, SCALAR } from './table';

const profileTable = defineTable('Profile', {
  id: SCALAR,
  label: SCALAR,
  birthDate: SCALAR,
  birthTime: SCALAR,
  timeUnknown: BOOLEAN,
  placeName: SCALAR,
  latitude: SCALAR,
  longitude: SCALAR,
  zoneName: SCALAR,
  utcOffsetMinutes: SCALAR,
  birthUtc: SCALAR,
  houseSystem: SCALAR,
  chartVersion: SCALAR,
  updatedAt: SCALAR,
});

/** Returns the profile, or null before birth data is saved. */
export function findProfile(database) {
  return profileTable.selectRecords(database)[0] ?? null;
}

/** The chart version that `profile` refers to must exist. */
export function replaceProfile(database, profile) {
  profileTable.replaceRecord(database, profile);
}

export function saveProfileWithChart(database, profile, natalChart) {
  database.withTransactionSync(() => {
    insertChart(database, natalChart);
    replaceProfile(database, profile);
    deleteUnreferencedCharts(database);
  });
}
