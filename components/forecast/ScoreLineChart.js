import { StyleSheet, View } from 'react-native';
import { COLORS, SCORE_COLORS, SPACING } from '../../constants/theme';
import { MAX_SCORE, SCORES } from '../../engine/reading/limits';
import { useDateFormat } from '../../hooks/useDateFormat';
import { Caption } from '../ui/AppText';
import { Row } from '../ui/Row';

const SECTION_HEIGHT = 27;
const SCALE_WIDTH = 14;

/** gifted-charts draws its top rule this far below the top of its view. */
const PLOT_TOP_MARGIN = 8;

/** The Vibe scores of `readings` as a line, `width` dp wide. */
export function ScoreLineChart({ readings, width }) {
  // Required here, so that the library loads behind the skeleton and not during the tap on the tab.
  const { CurveType, LineChart } = require('react-native-gifted-charts');
  const { formatDate } = useDateFormat();
  const plotWidth = width - SCALE_WIDTH;
  const spacing = plotWidth / readings.length;
  const summary = readings
    .map(({ date, vibeScore }) => `${formatDate(date, 'weekday')} ${vibeScore}`)
    .join(', ');
  const points = readings.map(({ vibeScore }) => ({
    value: vibeScore,
    dataPointColor: SCORE_COLORS[vibeScore],
  }));

  return (
    <View accessible role="img" aria-label={`Vibe scores out of ${MAX_SCORE}: ${summary}`}>
      <View style={styles.plot}>
        <View style={styles.scale}>
          {SCORES.map((score) => (
            <View key={score} style={styles.scaleLabel}>
              <Caption isDense>{score}</Caption>
            </View>
          ))}
        </View>
        <LineChart
          data={points}
          width={plotWidth}
          height={SECTION_HEIGHT * MAX_SCORE}
          maxValue={MAX_SCORE}
          noOfSections={MAX_SCORE}
          spacing={spacing}
          initialSpacing={spacing / 2}
          endSpacing={0}
          disableScroll
          curved
          curveType={CurveType.QUADRATIC}
          color={COLORS.goldLight}
          thickness={2.5}
          dataPointsRadius={5}
          areaChart
          startFillColor={COLORS.gold}
          endFillColor={COLORS.gold}
          startOpacity={0.3}
          endOpacity={0}
          rulesType="solid"
          rulesColor={COLORS.divider}
          xAxisColor={COLORS.transparent}
          hideYAxisText
          yAxisLabelWidth={0}
          yAxisThickness={0}
        />
      </View>
      <Row gap={0} style={styles.weekdays}>
        {readings.map(({ date }, index) => (
          <Caption
            key={date}
            color={index === 0 ? COLORS.goldLight : COLORS.textMuted}
            isCentered
            isDense
            numberOfLines={1}
            style={styles.weekday}
          >
            {formatDate(date, 'weekdayShort')}
          </Caption>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    height: PLOT_TOP_MARGIN + SECTION_HEIGHT * MAX_SCORE,
    marginTop: SPACING.sm,
    pointerEvents: 'none',
  },
  scale: {
    flexDirection: 'column-reverse',
    width: SCALE_WIDTH,
    marginTop: PLOT_TOP_MARGIN - SECTION_HEIGHT / 2,
  },
  scaleLabel: { height: SECTION_HEIGHT, justifyContent: 'center' },
  weekdays: { marginLeft: SCALE_WIDTH },
  weekday: { flex: 1 },
});
