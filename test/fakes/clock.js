/** Noon on Saturday 2027-01-09 in New York. */
const DEFAULT_NOW_UTC = '2027-01-09T17:00:00.000Z';

/** A clock that moves only when a test assigns `nowUtc` or `zoneName`. */
export function createFakeClock({ nowUtc = DEFAULT_NOW_UTC, zoneName = 'America/New_York' } = {}) {
  const clock = {
    nowUtc,
    zoneName,
    localeSettings: { languageTag: 'en-US', uses24HourClock: false, firstWeekdayIndex: 0 },

    getNowUtc: () => new Date(clock.nowUtc).toISOString(),
    getZoneName: () => clock.zoneName,
    getLocaleSettings: () => clock.localeSettings,
  };
  return clock;
}
