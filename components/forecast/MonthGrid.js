import { StyleSheet, View } from 'react-native';
import { applyOpacity, COLORS, RADII, SCORE_COLORS, SPACING } from '../../constants/theme';
import { getMonthStart } from '../../engine/time/calendar';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useClockStore, useToday } from '../../hooks/useStores';
import { getDayOfMonth } from '../../utils/dateFormat';
import { listMonthWeeks } from '../../utils/monthGrid';
import { formatVibeScore } from '../../utils/readingFormat';
import { ScalePressable } from '../effects/ScalePressable';
import { ScoreMeter } from '../reading/ScoreDots';
import { openDay } from '../shell/navigation';
import { AppText, Caption } from '../ui/AppText';
import { Row } from '../ui/Row';

/** The tint is stronger toward both ends of the scale. */
const TINT_OPACITY_BY_SCORE = { 1: 0.24, 2: 0.11, 3: 0.08, 4: 0.09, 5: 0.19 };

function ForecastCell({ date, vibeScore, label, isToday }) {
  const backgroundColor = applyOpacity(SCORE_COLORS[vibeScore], TINT_OPACITY_BY_SCORE[vibeScore]);
  return (
    <ScalePressable label={label} onPress={() => openDay(date)} style={styles.cell}>
      <View style={[styles.tile, { backgroundColor }, isToday && styles.todayTile]}>
        <AppText variant="bodyStrong" isDense>
          {getDayOfMonth(date)}
        </AppText>
        <ScoreMeter score={vibeScore} fontSize={17} />
      </View>
    </ScalePressable>
  );
}

function InactiveCell({ date, isInMonth }) {
  return (
    <View aria-hidden style={[styles.cell, styles.centered]}>
      {isInMonth && <Caption isDense>{getDayOfMonth(date)}</Caption>}
    </View>
  );
}

/** A calendar of the month that `vibes` belong to. Each of them is a day that opens. */
export function MonthGrid({ vibes }) {
  const monthStart = getMonthStart(vibes[0].date);
  const { formatDate } = useDateFormat();
  const today = useToday();
  const firstWeekdayIndex = useClockStore((state) => state.firstWeekdayIndex);
  const weeks = listMonthWeeks(monthStart, firstWeekdayIndex);
  const scoresByDate = new Map(vibes.map(({ date, vibeScore }) => [date, vibeScore]));

  function renderCell(date) {
    const vibeScore = scoresByDate.get(date);
    if (vibeScore === undefined) {
      return <InactiveCell key={date} date={date} isInMonth={getMonthStart(date) === monthStart} />;
    }
    const label = `${formatDate(date, 'full')}, ${formatVibeScore(vibeScore)}`;
    return (
      <ForecastCell
        key={date}
        date={date}
        vibeScore={vibeScore}
        label={label}
        isToday={date === today}
      />
    );
  }

  return (
    <View>
      <Row aria-hidden gap={0} style={styles.weekdays}>
        {weeks[0].map((date) => (
          <Caption key={date} isCentered isDense numberOfLines={1} style={styles.weekday}>
            {formatDate(date, 'weekdayShort')}
          </Caption>
        ))}
      </Row>
      {weeks.map((dates) => (
        <Row key={dates[0]} gap={0}>
          {dates.map(renderCell)}
        </Row>
      ))}
    </View>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  weekdays: { marginBottom: SPACING.xs },
  weekday: { flex: 1 },
  cell: { flex: 1, height: 56, padding: 2 },
  centered,
  tile: { ...centered, flex: 1, gap: 3, paddingBottom: 3, borderRadius: RADII.badge },
  todayTile: { borderWidth: 1.5, borderColor: COLORS.goldLight },
});
