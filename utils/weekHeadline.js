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

/** Returns a headline for the shape of the seven `dates`. */
export function getWeekHeadline(dates, { easiestDate, hardestDate }) {
  const getPart = (date) => PART_BY_DAY_INDEX[dates.indexOf(date)];
  return HEADLINES[getPart(easiestDate)][getPart(hardestDate)];
}
