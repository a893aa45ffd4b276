import { StyleSheet, View } from 'react-native';
import { applyOpacity, SPACING } from '../../constants/theme';
import { addMonthsToDate } from '../../engine/time/calendar';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useToday } from '../../hooks/useStores';
import { getTransitColor } from '../../utils/astrologyColors';
import { formatTransit } from '../../utils/chartFormat';
import { getIntervalFraction } from '../../utils/intervals';
import { TransitGlyphs } from '../transits/AspectGlyphs';
import { Caption } from '../ui/AppText';
import { RangeBar } from '../ui/ProgressBar';
import { Row, RowFill } from '../ui/Row';

const AXIS_MONTH_OFFSETS = [0, 3, 6, 9, 12];
const GLYPH_COLUMN_WIDTH = 64;

export function YearAxis() {
  const { formatDate } = useDateFormat();
  const today = useToday();
  return (
    <Row aria-hidden isSpread>
      {AXIS_MONTH_OFFSETS.map((monthCount) => (
        <Caption key={monthCount} isDense>
          {monthCount === 0 ? 'Now' : formatDate(addMonthsToDate(today, monthCount), 'monthShort')}
        </Caption>
      ))}
    </Row>
  );
}

/** The periods and exact passes of `transit` within `year`, which is `{ startUtc, endUtc }`. */
export function YearBar({ transit, year }) {
  const getPosition = (instantUtc) => getIntervalFraction(year, instantUtc);
  const color = getTransitColor(transit);
  return (
    <RangeBar
      ranges={transit.periods.map(({ startUtc, endUtc }) => [startUtc, endUtc].map(getPosition))}
      markers={transit.exactInstantsUtc.map(getPosition)}
      colors={[applyOpacity(color, 0.65), color]}
    />
  );
}

export function YearTimeline({ transits, year }) {
  const summary = 'Timeline of the transits that are listed below';
  return (
    <View accessible role="img" aria-label={summary} style={styles.timeline}>
      {transits.map((transit) => (
        <Row key={formatTransit(transit)} gap={0}>
          <View style={styles.glyphColumn}>
            <TransitGlyphs transit={transit} size={18} />
          </View>
          <RowFill>
            <YearBar transit={transit} year={year} />
          </RowFill>
        </Row>
      ))}
      <View style={styles.axis}>
        <YearAxis />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: SPACING.sm, marginVertical: SPACING.xs },
  glyphColumn: { width: GLYPH_COLUMN_WIDTH },
  axis: { marginLeft: GLYPH_COLUMN_WIDTH },
});
