import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { SAMPLE_BIRTHS } from '../../dev/sampleBirths';
import {
  exportBackup,
  launchEmptyApp,
  launchSampleApp,
  readStoredData,
  relaunchStores,
  restoreBackup,
  resumeApp,
} from '../support/stores';

const DAY_COUNT = 400;
const RELAUNCH_INTERVAL_DAYS = 7;
const EDIT_INTERVAL_DAYS = 30;

/** 04:30 UTC is before midnight in New York in winter, and after it in summer. */
const START_UTC = '2027-01-01T04:30:00Z';
const VISIT_OFFSET_HOURS = [0, 14];

/** The clock is 10 days behind during these days. */
const CLOCK_ERROR = { firstDayIndex: 200, lastDayIndex: 204, dayCount: -10 };

/** Includes both DST changes in New York, one in Auckland, and the date line in both directions. */
const ZONE_INTERVALS = [
  { firstDayIndex: 0, zoneName: 'America/New_York' },
  { firstDayIndex: 85, zoneName: 'Pacific/Auckland' },
  { firstDayIndex: 100, zoneName: 'Pacific/Pago_Pago' },
  { firstDayIndex: 110, zoneName: 'Pacific/Kiritimati' },
  { firstDayIndex: 120, zoneName: 'Pacific/Honolulu' },
  { firstDayIndex: 130, zoneName: 'America/New_York' },
];

function listVisits(dayIndex) {
  const { zoneName } = ZONE_INTERVALS.findLast(({ firstDayIndex }) => firstDayIndex <= dayIndex);
  const isClockWrong =
    dayIndex >= CLOCK_ERROR.firstDayIndex && dayIndex <= CLOCK_ERROR.lastDayIndex;
  const clockDayIndex = dayIndex + (isClockWrong ? CLOCK_ERROR.dayCount : 0);
  const dayStartMs = Date.parse(START_UTC) + clockDayIndex * millisecondsInDay;
  return VISIT_OFFSET_HOURS.map((hours) => {
    const now = new Date(dayStartMs + hours * millisecondsInHour);
    const date = now.toLocaleDateString('sv-SE', { timeZone: zoneName });
    return { date, clockChanges: { nowUtc: now.toISOString(), zoneName } };
  });
}

/** The reading that was stored for the local date after each visit. */
const observations = [];
let finalData;
let backupText;

const findFirstReading = (date) => observations.find((item) => item.date === date).reading;

beforeAll(async () => {
  const births = Object.values(SAMPLE_BIRTHS);
  let app = await launchSampleApp({ nowUtc: START_UTC, entryCount: 3 });

  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex += 1) {
    for (const { date, clockChanges } of listVisits(dayIndex)) {
      if (dayIndex % RELAUNCH_INTERVAL_DAYS === 0) {
        app = await relaunchStores(app, clockChanges);
      } else {
        await resumeApp(app, clockChanges);
      }
      observations.push({ date, reading: app.readingStore.getState().queries.findReading(date) });
      if (dayIndex % EDIT_INTERVAL_DAYS === 0) {
        const { profile, saveBirthData } = app.profileStore.getState();
        saveBirthData(births[profile.chartVersion % births.length]);
      }
    }
  }
  finalData = readStoredData(app);
  backupText = await exportBackup(app);
});

test('every visit finds a saved reading for its local date', () => {
  expect(observations.filter(({ reading }) => reading === null)).toEqual([]);
});

test('no saved reading ever changes', () => {
  const readings = [...observations.map(({ reading }) => reading), ...finalData.readings];

  const changedReadings = readings.filter(
    (reading) => JSON.stringify(reading) !== JSON.stringify(findFirstReading(reading.date)),
  );

  expect(changedReadings).toEqual([]);
});

test('one reading remains for each visited date of the 365 days before 2028-02-04', () => {
  const visitedDates = [...new Set(observations.map(({ date }) => date))].sort();

  expect(finalData.readings.map(({ date }) => date)).toEqual(
    visitedDates.filter((date) => date >= '2027-02-04'),
  );
});

test('exactly the chart versions in use remain', () => {
  const { profile, readings, charts } = finalData;
  const collectVersions = (records) => new Set(records.map(({ chartVersion }) => chartVersion));

  expect(collectVersions(charts)).toEqual(collectVersions([profile, ...readings]));
});

test('the journal entries from before the first day remain', () => {
  expect(finalData.journal).toHaveLength(3);
});

test('a backup of the result restores identically', async () => {
  const newApp = await launchEmptyApp(listVisits(DAY_COUNT - 1).at(-1).clockChanges);

  await restoreBackup(newApp, backupText);

  expect(readStoredData(newApp)).toEqual(finalData);
});
