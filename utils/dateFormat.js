import { UTCDateMini } from '@date-fns/utc/date/mini';
import { lightFormat } from 'date-fns/lightFormat';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { memoizeByGroup } from '../engine/memoize';
import { countDaysBetween } from '../engine/time/calendar';
import { getLocalDate, getLocalTime } from '../engine/time/zonedTime';

const OPTIONS_BY_STYLE = {
  full: { weekday: 'long', month: 'long', day: 'numeric' },
  fullWithYear: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
  long: { month: 'long', day: 'numeric', year: 'numeric' },
  short: { month: 'short', day: 'numeric' },
  shortWithYear: { month: 'short', day: 'numeric', year: 'numeric' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  monthWithYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
};

/** Within half a year of today, a day and month name one date without doubt. */
const MAX_DAYS_WITHOUT_YEAR = 180;

/** These default to another calendar, and Hermes on iOS can ignore the `calendar` option. */
const NON_GREGORIAN_LANGUAGE_TAG = /^(fa|ps|th|ar-SA)\b/;

const RELATIVE_DAY_NAMES = ['today', 'tomorrow'];

/** Constructing a formatter is slow on Hermes. */
const getFormatter = memoizeByGroup((languageTag, style) => {
  const locale = NON_GREGORIAN_LANGUAGE_TAG.test(languageTag) ? 'en-GB' : languageTag;
  const options = { ...OPTIONS_BY_STYLE[style], calendar: 'gregory', timeZone: 'UTC' };
  return new Intl.DateTimeFormat(locale, options);
}, Object.keys(OPTIONS_BY_STYLE).length);

export function getDayOfMonth(date) {
  return Number(date.split('-')[2]);
}

/** Returns functions that format dates, times and instants by the device's settings. */
export function createDateFormat({ languageTag, uses24HourClock, zoneName, today }) {
  const formatDate = (date, style) =>
    getFormatter(languageTag, style).format(new Date(`${date}T12:00:00Z`));

  /** Formats `date` in the 'short' or 'full' style, adding the year when it is far from today. */
  function formatNearbyDate(date, style = 'short') {
    const isDistant = Math.abs(countDaysBetween(today, date)) > MAX_DAYS_WITHOUT_YEAR;
    return formatDate(date, isDistant ? `${style}WithYear` : style);
  }

  const formatTime = (time) =>
    uses24HourClock ? time : lightFormat(new UTCDateMini(`2000-01-01T${time}:00Z`), 'h:mm a');

  const getInstantDate = (instantUtc) => getLocalDate({ instantUtc, zoneName });

  /** Rounds to the nearest minute, as almanacs do, but never into the next day. */
  function formatInstantTime(instantUtc) {
    const roundedUtc = roundToNearestMinutes(new UTCDateMini(instantUtc)).toISOString();
    const isSameDay = getInstantDate(roundedUtc) === getInstantDate(instantUtc);
    return formatTime(getLocalTime({ instantUtc: isSameDay ? roundedUtc : instantUtc, zoneName }));
  }

  return {
    formatDate,
    formatNearbyDate,
    formatTime,
    getInstantDate,
    formatInstantDate: (instantUtc) => formatNearbyDate(getInstantDate(instantUtc)),
    formatInstantTime,

    /** Returns 'today', 'tomorrow' or a phrase such as 'on Apr 1'. */
    formatUpcomingDay(instantUtc) {
      const date = getInstantDate(instantUtc);
      return RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ?? `on ${formatNearbyDate(date)}`;
    },
  };
}
