import { getSpeedClass } from '../engine/transits/aspects';
import { joinList } from './textFormat';

function findPeak(exactInstantsUtc, date, getInstantDate) {
  const upcomingUtc = exactInstantsUtc.find((instantUtc) => getInstantDate(instantUtc) >= date);
  if (upcomingUtc === undefined) {
    return { label: 'Peaked', instantUtc: exactInstantsUtc.at(-1) };
  }
  const label = getInstantDate(upcomingUtc) === date ? 'Peak' : 'Next peak';
  return { label, instantUtc: upcomingUtc };
}

/**
 * Describes a transit's `period` as seen on `date`. Returns the `start`, `peak` (null if it is never
 * exact) and `end` milestones, each `{ label, value }`, and a `note`. `isApproximate` is for charts
 * without a birth time, whose dates are uncertain and get no clock time.
 */
export function describePeriod({ period, transitBody, date, isApproximate, dateFormat }) {
  const { startUtc, exactInstantsUtc, endUtc, nextStartUtc } = period;
  const { formatInstantDate, formatInstantTime, getInstantDate } = dateFormat;
  const speedClass = getSpeedClass(transitBody);

  function formatMilestone(instantUtc, hasClockTime = false) {
    if (isApproximate) {
      return `about ${formatInstantDate(instantUtc)}`;
    }
    const timeLine = hasClockTime ? `\n${formatInstantTime(instantUtc)}` : '';
    return formatInstantDate(instantUtc) + timeLine;
  }

  const passCount = exactInstantsUtc.length;
  const peak = passCount > 0 ? findPeak(exactInstantsUtc, date, getInstantDate) : null;
  const passList = joinList(exactInstantsUtc.map((instantUtc) => formatMilestone(instantUtc)));
  const notes = [
    passCount === 0 && 'It turns back before it is exact.',
    passCount > 1 && `Exact ${passList}.`,
    nextStartUtc && `Returns ${formatMilestone(nextStartUtc)}.`,
  ];

  return {
    start: { label: 'Since', value: formatMilestone(startUtc, speedClass === 'lunar') },
    peak: peak && {
      label: peak.label,
      value: formatMilestone(peak.instantUtc, speedClass !== 'slow'),
    },
    end: { label: 'Eases', value: formatMilestone(endUtc, speedClass === 'lunar') },
    note: notes.filter(Boolean).join(' '),
  };
}
