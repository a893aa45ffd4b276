import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { isKnownZone } from '../engine/time/utcOffsets';

function getNowUtc() {
  return new Date().toISOString();
}

/** Asks the system on every call, because Hermes can keep the previous zone after travel. */
function getZoneName() {
  const [{ timeZone }] = getCalendars();
  return isKnownZone(timeZone) ? timeZone : new Intl.DateTimeFormat().resolvedOptions().timeZone;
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
