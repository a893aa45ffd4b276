import { DRIVER_COUNT } from '../engine/reading/limits';
import { deleteUnreferencedCharts } from './chartRepository';
import { BOOLEAN, defineTable, JSON_ARRAY, SCALAR } from './table';

const readingTable = defineTable('Reading', {
  id: SCALAR,
  date: SCALAR,
  chartVersion: SCALAR,
  zoneName: SCALAR,
  vibeScore: SCALAR,
  vibeSum: SCALAR,
  vibeText: SCALAR,
  toneWord: SCALAR,
  doItems: JSON_ARRAY,
  doHitRanks: JSON_ARRAY,
  avoidItems: JSON_ARRAY,
  avoidHitRanks: JSON_ARRAY,
  focusArea: SCALAR,
  focusHouse: SCALAR,
  focusText: SCALAR,
  moonPhase: SCALAR,
  moonSign: SCALAR,
  createdAt: SCALAR,
});

const hitTable = defineTable('TransitHit', {
  readingId: SCALAR,
  transitBody: SCALAR,
  aspect: SCALAR,
  natalBody: SCALAR,
  house: SCALAR,
  orb: SCALAR,
  applying: BOOLEAN,
  score: SCALAR,
  rank: SCALAR,
  contextText: SCALAR,
});

function attachHits(database, { id, ...reading }) {
  const hits = hitTable
    .selectRecords(database, 'WHERE readingId = ? ORDER BY rank', [id])
    .map(({ readingId, ...hit }) => hit);
  return { ...reading, hits };
}

export function hasReading(database, date) {
  return database.getFirstSync('SELECT id FROM Reading WHERE date = ?', [date]) !== null;
}

/** Returns the reading of `date` with its ranked hits, or null. */
export function findReading(database, date) {
  const [reading] = readingTable.selectRecords(database, 'WHERE date = ?', [date]);
  return reading ? attachHits(database, reading) : null;
}

export function listReadings(database) {
  return readingTable
    .selectRecords(database, 'ORDER BY date')
    .map((reading) => attachHits(database, reading));
}

/**
 * Returns a summary of each reading from `startDate` on, newest first. `driverBodies` holds the
 * transiting planets of the reading's top drivers.
 */
export function listReadingSummaries(database, startDate) {
  const rows = database.getAllSync(
    `SELECT date, vibeScore, vibeSum, vibeText, focusArea, (
       SELECT json_group_array(transitBody) FROM TransitHit
       WHERE readingId = Reading.id AND rank <= ?
     ) AS driverBodies
     FROM Reading WHERE date >= ? ORDER BY date DESC`,
    [DRIVER_COUNT, startDate],
  );
  return rows.map((row) => ({ ...row, driverBodies: JSON.parse(row.driverBodies) }));
}

/** Must run inside a transaction. */
export function insertReading(database, reading) {
  const readingId = `reading-${reading.date}`;
  const hits = reading.hits.map((hit) => ({ ...hit, readingId }));
  readingTable.insertRecords(database, [{ ...reading, id: readingId }]);
  hitTable.insertRecords(database, hits);
}

export function saveReading(database, reading) {
  database.withTransactionSync(() => insertReading(database, reading));
}

export function deleteReadingsBefore(database, date) {
  database.withTransactionSync(() => {
    database.runSync('DELETE FROM Reading WHERE date < ?', [date]);
    deleteUnreferencedCharts(database);
  });
}
