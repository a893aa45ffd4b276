import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { isApproximateBody } from '../../engine/chart/keyPlacements';
import { findNatalPoint, hasBirthTime } from '../../engine/chart/natalChart';
import { getLocalNoonUtc } from '../../engine/time/zonedTime';
import { findTransitPeriod } from '../../engine/transits/transitPeriod';
import { useCalculation } from '../../hooks/useCalculation';
import { useDateFormat } from '../../hooks/useDateFormat';
import { getIntervalFraction } from '../../utils/intervals';
import { describePeriod } from '../../utils/periodFormat';
import { Caption } from '../ui/AppText';
import { RetryBanner } from '../ui/Banner';
import { ProgressBar } from '../ui/ProgressBar';

function Milestone({ label, value, textAlign, color = COLORS.textSecondary }) {
  return (
    <Caption style={[styles.milestone, { textAlign }]}>
      {`${label}\n`}
      <Caption color={color}>{value}</Caption>
    </Caption>
  );
}

function PeriodTimeline({ hit, reading, natalChart }) {
  const dateFormat = useDateFormat();
  const { value, hasFailed, retry } = useCalculation(
    useCallback(() => {
      const instantUtc = getLocalNoonUtc(reading);
      const natalLongitude = findNatalPoint(natalChart, hit.natalBody).longitude;
      return { instantUtc, period: findTransitPeriod({ ...hit, natalLongitude, instantUtc }) };
    }, [hit, reading, natalChart]),
  );
  if (hasFailed) {
    return (
      <View style={styles.timeline}>
        <RetryBanner message="Could not compute this transit’s dates." onRetry={retry} />
      </View>
    );
  }

  const { instantUtc, period } = value;
  const { start, peak, end, note } = describePeriod({
    period,
    transitBody: hit.transitBody,
    date: reading.date,
    isApproximate: !hasBirthTime(natalChart),
    dateFormat,
  });
  return (
    <View style={styles.timeline}>
      <ProgressBar
        fraction={getIntervalFraction(period, instantUtc)}
        markers={period.exactInstantsUtc.map((exactUtc) => getIntervalFraction(period, exactUtc))}
      />
      <View style={styles.milestones}>
        <Milestone {...start} textAlign="left" />
        {peak && <Milestone {...peak} textAlign="center" color={COLORS.goldLight} />}
        <Milestone {...end} textAlign="right" />
      </View>
      {note !== '' && <Caption>{note}</Caption>}
    </View>
  );
}

/** When `hit`, a transit of `day`, began, is exact and ends. */
export function TransitPeriod({ hit, day: { reading, natalChart } }) {
  if (isApproximateBody(natalChart, hit.natalBody)) {
    return <Caption>Your Moon is approximate without a birth time, so this has no dates.</Caption>;
  }
  return <PeriodTimeline hit={hit} reading={reading} natalChart={natalChart} />;
}

const styles = StyleSheet.create({
  timeline: { gap: SPACING.sm, marginTop: SPACING.sm },
  milestones: { flexDirection: 'row', gap: SPACING.xs },
  milestone: { flexGrow: 1, flexShrink: 1 },
});
