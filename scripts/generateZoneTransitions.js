// Writes every zone's UTC offsets before 1970. Needs Debian's tzdata, which includes `backzone`.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { millisecondsInSecond, secondsInHour, secondsInMinute } from 'date-fns/constants';

const TZDATA_PATH = '/usr/share/zoneinfo/tzdata.zi';
const OUTPUT_PATH = path.join(__dirname, '../assets/data/zone-transitions.json');
/** Starts before 1900 because 1900-01-01 local time can fall in 1899 UTC. */
const YEAR_RANGE = '1899,1970';

/** Returns one array per zone: its name, then the names that link to it. */
function listZoneNameGroups(tzdata) {
  const links = [...tzdata.matchAll(/^L (\S+) (\S+)$/gm)];
  const zoneNames = [...tzdata.matchAll(/^Z (\S+)/gm)].map(([, zoneName]) => zoneName).sort();
  return zoneNames.map((zoneName) => {
    const zoneLinks = links.filter(([, targetName]) => targetName === zoneName);
    return [zoneName, ...zoneLinks.map(([, , linkName]) => linkName).sort()];
  });
}

/** Parses zdump's `±hh[mm[ss]]` or `hh[:mm[:ss]]`. */
function parseSeconds(text) {
  const [hours, minutes = 0, seconds = 0] = text.match(/\d\d/g).map(Number);
  const magnitude = hours * secondsInHour + minutes * secondsInMinute + seconds;
  return text.startsWith('-') ? -magnitude : magnitude;
}

/** Returns the rows of `zdump -i`: the local start of each interval, and its offset. */
function readIntervals(zoneName) {
  const output = execFileSync('zdump', ['-i', '-c', YEAR_RANGE, zoneName], { encoding: 'utf8' });
  const [, ...rows] = output.trim().split('\n');
  return rows.map((row) => {
    const [localDate, localTime, offset] = row.split('\t');
    return { localDate, localTime, offsetSeconds: parseSeconds(offset) };
  });
}

function getStartSeconds({ localDate, localTime, offsetSeconds }) {
  return Date.parse(localDate) / millisecondsInSecond + parseSeconds(localTime) - offsetSeconds;
}

/** `offsetsSeconds[i]` applies until the Unix time `transitionsSeconds[i]`; the last, until 1970. */
function readZoneHistory(names) {
  const intervals = readIntervals(names[0]).filter(
    (interval, index, all) => interval.offsetSeconds !== all[index - 1]?.offsetSeconds,
  );
  return {
    names,
    offsetsSeconds: intervals.map((interval) => interval.offsetSeconds),
    transitionsSeconds: intervals.slice(1).map(getStartSeconds),
  };
}

const tzdata = readFileSync(TZDATA_PATH, 'utf8');
if (!/^# ddeps .*backzone/m.test(tzdata)) {
  throw new Error(`${TZDATA_PATH} was built without backzone`);
}
const [, tzdataVersion] = tzdata.match(/^# version (\S+)/);
const zones = listZoneNameGroups(tzdata).map(readZoneHistory);
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ tzdataVersion, zones })}\n`);
console.log(`Wrote ${zones.length} zones from tzdata ${tzdataVersion} to ${OUTPUT_PATH}`);
