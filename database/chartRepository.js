import { BOOLEAN, defineTable, SCALAR } from './table';

const chartTable = defineTable('Chart', { chartVersion: SCALAR });

const pointTable = defineTable('NatalPoint', {
  chartVersion: SCALAR,
  body: SCALAR,
  longitude: SCALAR,
  sign: SCALAR,
  degreeInSign: SCALAR,
  house: SCALAR,
  retrograde: BOOLEAN,
});

const cuspTable = defineTable('HouseCusp', {
  chartVersion: SCALAR,
  house: SCALAR,
  longitude: SCALAR,
});

const omitChartVersion = ({ chartVersion, ...fields }) => fields;

/** Returns `{ chartVersion, points, cusps }`. */
export function readChart(database, chartVersion) {
  const selectFrom = (table) =>
    table
      .selectRecords(database, 'WHERE chartVersion = ? ORDER BY id', [chartVersion])
      .map(omitChartVersion);
  return { chartVersion, points: selectFrom(pointTable), cusps: selectFrom(cuspTable) };
}

export function listCharts(database) {
  return chartTable
    .selectRecords(database, 'ORDER BY chartVersion')
    .map(({ chartVersion }) => readChart(database, chartVersion));
}

/** Must run inside a transaction. */
export function insertChart(database, { chartVersion, points, cusps }) {
  const addChartVersion = (fields) => ({ ...fields, chartVersion });
  chartTable.insertRecords(database, [{ chartVersion }]);
  pointTable.insertRecords(database, points.map(addChartVersion));
  cuspTable.insertRecords(database, cusps.map(addChartVersion));
}

/** Deletes the chart versions that neither the profile nor a reading refers to. */
export function deleteUnreferencedCharts(database) {
  database.runSync(`
    DELETE FROM Chart WHERE chartVersion NOT IN (
      SELECT chartVersion FROM Profile UNION SELECT chartVersion FROM Reading
    )`);
}
