import { daysInWeek } from 'date-fns/constants';

function getLocaleSettings() {
  const { locale, hour12 } = new Intl.DateTimeFormat([], { hour: 'numeric' }).resolvedOptions();
  const firstWeekdayIndex = new Intl.Locale(locale).getWeekInfo().firstDay % daysInWeek;
  return { languageTag: locale, uses24HourClock: !hour12, firstWeekdayIndex };
}

/** The browser's clock and locale, with the instant and the zone optionally fixed. */
export function createPreviewClock({ nowUtc, zoneName }) {
  return {
    getNowUtc: () => nowUtc ?? new Date().toISOString(),
    getZoneName: () => zoneName ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
    getLocaleSettings,
  };
}
