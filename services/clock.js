import { getCalendars, getLocales, Weekday } from 'expo-localization';

function getNowUtc() {
  return new Date().toISOString();
}

/** Asks the system on every call, because Hermes can keep the previous zone after travel. */
function getZoneName() {
  return getCalendars()[0].timeZone;
}

function getLocaleSettings() {
  const [{ languageTag }] = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    languageTag,
    uses24HourClock: uses24hourClock,
    firstWeekdayIndex: firstWeekday - Weekday.SUNDAY,
  };
}

export function createClock() {
  return { getNowUtc, getZoneName, getLocaleSettings };
}
