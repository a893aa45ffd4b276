import { findVibeExtremes } from '../engine/reading/vibeExtremes';

const PART_BY_DAY_INDEX = ['start', 'start', 'middle', 'middle', 'middle', 'end', 'end'];

/** Headlines by the part of the seven days that holds the easiest day, then the hardest day. */
const HEADLINES = {
  start: {
    start: 'A quick turn, then steadier days',
    middle: 'Start early, then ease off',
    end: 'Do the big things first',
  },
  middle: {
    start: 'A slow start, then it opens up',
    middle: 'Stay flexible through the middle',
    end: 'Build to a peak, then wind down',
  },
  end: {
    start: 'It gets lighter as it goes',
    middle: 'Pace yourself for a good finish',
    end: 'Steady days, then a lively finish',
  },
};

/** Headlines by score, for seven days that all have the same one. */
const FLAT_WEEK_HEADLINES = {
  1: 'Take it one day at a time',
  2: 'Steady effort carries the week',
  3: 'An even week, at your own pace',
  4: 'A good run of days',
  5: 'A week with the wind behind you',
};

export function isFlatWeek(readings) {
  return readings.every(({ vibeScore }) => vibeScore === readings[0].vibeScore);
}

/** Returns a headline for the shape of seven consecutive `readings`. */
export function getWeekHeadline(readings) {
  if (isFlatWeek(readings)) {
    return FLAT_WEEK_HEADLINES[readings[0].vibeScore];
  }
  const { easiestDate, hardestDate } = findVibeExtremes(readings);
  const getPart = (date) => PART_BY_DAY_INDEX[readings.findIndex((day) => day.date === date)];
  return HEADLINES[getPart(easiestDate)][getPart(hardestDate)];
}
