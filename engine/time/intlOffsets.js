// UTC offsets from the device's Intl data. Each Intl call is slow on Hermes, so results are cached.
import { millisecondsInDay, millisecondsInSecond } from 'date-fns/constants';
import { memoize, memoizeByGroup } from '../memoize';
import { listZoneAliases } from './renamedZones';

/** Prints month, day, year, hour, minute, second. iOS misreports `timeZoneName`, so it is unused. */
const NUMERIC_FIELDS = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  second: 'numeric',
  hour12: false,
};
const HOURS_PER_DAY = 24;

/** Since 1970, no zone has left an offset and returned to it within this interval. */
const SAMPLE_INTERVAL_MS = 6 * millisecondsInDay;
const MAX_CACHED_SAMPLES = 512;
const MAX_CACHED_FORMATTERS = 32;

function createFormatter(zoneName) {
  // Intl would substitute the device's zone for an undefined name.
  if (!zoneName) return null;
  for (const timeZone of listZoneAliases(zoneName)) {
    try {
      return new Intl.DateTimeFormat('en-US', { ...NUMERIC_FIELDS, timeZone });
    } catch {
      // Intl rejected this name and may accept the next alias.
    }
  }
  return null;
}

/** Returns the cached formatter for `zoneName`, or null if Intl does not know the zone. */
export const findZoneFormatter = memoize(createFormatter, MAX_CACHED_FORMATTERS);

function computeOffsetMs(zoneName, instantMs) {
  const formatter = findZoneFormatter(zoneName);
  if (!formatter) throw new RangeError(`Unknown zoneName "${zoneName}"`);

  const wholeSecondMs = Math.floor(instantMs / millisecondsInSecond) * millisecondsInSecond;
  const localText = formatter.format(wholeSecondMs);
  const [month, day, year, hour, minute, second] = (localText.match(/\d+/g) ?? []).map(Number);
  // Midnight can print as hour 24 of the day that it begins.
  const localMs = Date.UTC(year, month - 1, day, hour % HOURS_PER_DAY, minute, second);
  const offsetMs = localMs - wholeSecondMs;
  if (Number.isNaN(offsetMs) || Math.abs(offsetMs) >= millisecondsInDay) {
    throw new RangeError(`Cannot parse Intl output "${localText}" for zoneName "${zoneName}"`);
  }
  return offsetMs;
}

const getSampleOffsetMs = memoizeByGroup(
  (zoneName, sampleIndex) => computeOffsetMs(zoneName, sampleIndex * SAMPLE_INTERVAL_MS),
  MAX_CACHED_SAMPLES,
);

/** Returns local time minus UTC at `instantMs` (1970 or later). Throws for an unknown zone. */
export function getIntlOffsetMs(zoneName, instantMs) {
  const sampleIndex = Math.floor(instantMs / SAMPLE_INTERVAL_MS);
  const offsetBeforeMs = getSampleOffsetMs(zoneName, sampleIndex);
  const offsetAfterMs = getSampleOffsetMs(zoneName, sampleIndex + 1);
  return offsetBeforeMs === offsetAfterMs ? offsetBeforeMs : computeOffsetMs(zoneName, instantMs);
}
