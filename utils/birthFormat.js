import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import { joinDetails } from './textFormat';

const formatClockPart = (value) => `:${String(value).padStart(2, '0')}`;

/** Returns a label such as 'UTC−4', 'UTC+5:30' or 'UTC+0:19:32'. */
export function formatUtcOffset(offsetMinutes) {
  const totalSeconds = Math.round(Math.abs(offsetMinutes) * secondsInMinute);
  const hours = Math.floor(totalSeconds / secondsInHour);
  const minutes = Math.floor((totalSeconds % secondsInHour) / secondsInMinute);
  const seconds = totalSeconds % secondsInMinute;
  const minutePart = minutes > 0 || seconds > 0 ? formatClockPart(minutes) : '';
  const secondPart = seconds > 0 ? formatClockPart(seconds) : '';
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${hours}${minutePart}${secondPart}`;
}

export function formatLatitude(latitude) {
  return `${Math.abs(latitude).toFixed(2)}° ${latitude < 0 ? 'S' : 'N'}`;
}

export function formatLongitude(longitude) {
  return `${Math.abs(longitude).toFixed(2)}° ${longitude < 0 ? 'W' : 'E'}`;
}

export function formatCoordinates({ latitude, longitude }) {
  return `${formatLatitude(latitude)}, ${formatLongitude(longitude)}`;
}

/** Splits a `placeName` such as 'Paris, Texas, United States' into the city and its area. */
export function splitPlaceName(placeName) {
  const [cityName, ...areaNames] = placeName.split(', ');
  return { cityName, areaName: areaNames.join(', ') };
}

/** Returns a line such as 'Apr 12, 1990 · 2:30 PM · New York City'. */
export function formatBirthSummary(
  profile,
  { formatDate, formatTime },
  dateStyle = 'shortWithYear',
) {
  return joinDetails(
    formatDate(profile.birthDate, dateStyle),
    profile.timeUnknown ? 'Time unknown' : formatTime(profile.birthTime),
    profile.placeName ? splitPlaceName(profile.placeName).cityName : formatCoordinates(profile),
  );
}
