/** Writes the table of Pluto's heliocentric states that engine/ephemeris/pluto.js interpolates. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { HelioState, MakeTime } from 'astronomy-engine';

const OUTPUT_PATH = path.join(__dirname, '../assets/data/pluto-states.json');

// A Pluto transit that is in orb in 1900 or in 2100 can extend 20 years beyond it.
const START_DAY = MakeTime(new Date('1875-01-01T12:00:00Z')).ut;
const END_DAY = MakeTime(new Date('2125-01-01T12:00:00Z')).ut;
const STEP_DAYS = 730;
const POSITION_DECIMALS = 7;
const VELOCITY_DECIMALS = 10;

function roundComponents(components, decimalCount) {
  return components.map((component) => Number(component.toFixed(decimalCount)));
}

function computeState(day) {
  const { x, y, z, vx, vy, vz } = HelioState('Pluto', day);
  return {
    position: roundComponents([x, y, z], POSITION_DECIMALS),
    velocity: roundComponents([vx, vy, vz], VELOCITY_DECIMALS),
  };
}

const stateCount = Math.ceil((END_DAY - START_DAY) / STEP_DAYS) + 1;
const table = {
  source: 'astronomy-engine HelioState; AU and AU/day on the J2000 equator; UT days from J2000',
  startDay: START_DAY,
  stepDays: STEP_DAYS,
  states: Array.from({ length: stateCount }, (_, index) =>
    computeState(START_DAY + index * STEP_DAYS),
  ),
};

writeFileSync(OUTPUT_PATH, `${JSON.stringify(table)}\n`);
console.log(`Wrote ${stateCount} states to ${path.relative(process.cwd(), OUTPUT_PATH)}`);
