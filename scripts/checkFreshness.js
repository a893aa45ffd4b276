/** Measures how often readings repeat, and exits with 1 if a figure misses its target. */
import * as fc from 'fast-check';
import { computeNatalChart } from '../engine/chart/natalChart';
import { buildReading } from '../engine/reading/buildReading';
import { WEEK_DAY_COUNT } from '../engine/reading/limits';
import { listDates } from '../engine/time/calendar';
import { birthArbitrary, zoneNameArbitrary } from '../test/fixtures/birthArbitraries';

const SEED = 1;
const CHART_COUNT = 50;
const DATES = listDates('2027-02-01', 60);
const MONTH_DAY_COUNT = 30;

const listAdviceLines = (reading) => [...reading.doItems, ...reading.avoidItems];
const listAllLines = (reading) => [
  reading.vibeText,
  ...listAdviceLines(reading),
  reading.focusText,
];
const computeSum = (values) => values.reduce((sum, value) => sum + value, 0);

/** For each line after the first `dayCount` days, returns whether that many days before had it. */
function listRepeatFlags(readings, listLines, dayCount) {
  return readings.slice(dayCount).flatMap((reading, index) => {
    const recentLines = readings.slice(index, index + dayCount).flatMap(listLines);
    return listLines(reading).map((line) => recentLines.includes(line));
  });
}

function countPreviousDayRepeats(histories) {
  const flags = histories.flatMap((readings) => listRepeatFlags(readings, listAllLines, 1));
  return flags.filter(Boolean).length;
}

function countSameDayRepeats(histories) {
  const lineLists = histories.flat().map(listAllLines);
  return computeSum(lineLists.map((lines) => lines.length - new Set(lines).size));
}

function computeWeeklyRepeatPercent(histories) {
  const flags = histories.flatMap((readings) =>
    listRepeatFlags(readings, listAdviceLines, WEEK_DAY_COUNT),
  );
  return (100 * flags.filter(Boolean).length) / flags.length;
}

function computeMeanMonthlyLineCount(histories) {
  const months = histories.flatMap((readings) => [
    readings.slice(0, MONTH_DAY_COUNT),
    readings.slice(-MONTH_DAY_COUNT),
  ]);
  const lineCounts = months.map((readings) => new Set(readings.flatMap(listAdviceLines)).size);
  return computeSum(lineCounts) / lineCounts.length;
}

const FIGURES = [
  { name: 'Lines equal to the previous day’s', measure: countPreviousDayRepeats, max: 0 },
  { name: 'Lines twice in one reading', measure: countSameDayRepeats, max: 0 },
  {
    name: 'Do and Avoid seen in the previous 7 days (%)',
    measure: computeWeeklyRepeatPercent,
    max: 15,
  },
  {
    name: 'Distinct Do and Avoid lines in 30 days',
    measure: computeMeanMonthlyLineCount,
    min: 110,
  },
];

/** Returns the readings for `DATES`, for each of the seeded charts. */
function buildHistories(timeUnknown) {
  const users = fc.sample(fc.tuple(birthArbitrary, zoneNameArbitrary), {
    seed: SEED,
    numRuns: CHART_COUNT,
    unbiased: true,
  });
  return users.map(([birth, zoneName]) => {
    const natalChart = computeNatalChart({ ...birth, timeUnknown });
    return DATES.map((date) => buildReading({ natalChart, date, zoneName }));
  });
}

function measureFigures(timeUnknown) {
  const histories = buildHistories(timeUnknown);
  return FIGURES.map(({ name, measure, min = 0, max = Infinity }) => {
    const value = measure(histories);
    return {
      figure: name,
      birthTime: timeUnknown ? 'unknown' : 'known',
      value: Number(value.toFixed(1)),
      target: min > 0 ? `≥ ${min}` : `≤ ${max}`,
      isMet: value >= min && value <= max,
    };
  });
}

const results = [false, true].flatMap(measureFigures);
console.table(results);
process.exitCode = results.every(({ isMet }) => isMet) ? 0 : 1;
