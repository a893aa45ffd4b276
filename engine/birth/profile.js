import { subtractUtcOffset } from '../time/zonedTime';

/** An install has one profile. */
export const PROFILE_ID = 'owner';

export const MAX_LABEL_LENGTH = 60;

const UNKNOWN_BIRTH_TIME = '12:00';

/** Returns the local time that the chart is computed for: noon when the birth time is unknown. */
export function getChartTime({ birthTime, timeUnknown }) {
  return timeUnknown ? UNKNOWN_BIRTH_TIME : birthTime;
}

export function getBirthUtc(birthData) {
  return subtractUtcOffset({
    date: birthData.birthDate,
    time: getChartTime(birthData),
    utcOffsetMinutes: birthData.utcOffsetMinutes,
  });
}
