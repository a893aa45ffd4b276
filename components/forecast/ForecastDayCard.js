import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { selectStrongestTransit } from '../../engine/transits/exactTransits';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useExactTransits } from '../../hooks/useExactTransits';
import { formatTransit } from '../../utils/chartFormat';
import { formatVibeScore } from '../../utils/readingFormat';
import { joinSpokenParts } from '../../utils/textFormat';
import { ScalePressable } from '../effects/ScalePressable';
import { ScoreDots } from '../reading/ScoreDots';
import { openDay } from '../shell/navigation';
import { AppText, Caption } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { DateBlock } from '../ui/DateBlock';
import { Row, RowFill } from '../ui/Row';

function describeExactTransit({ value: transits, hasFailed }) {
  if (hasFailed) {
    return 'Could not compute the exact transits';
  }
  const transit = selectStrongestTransit(transits);
  return transit && `Exact: ${formatTransit(transit)}`;
}

/** `mark` is the `{ label, color }` of the week's easiest or most demanding day. */
export function ForecastDayCard({ day, mark }) {
  const { date, vibeScore, toneWord, hits } = day.reading;
  const { formatDate } = useDateFormat();
  const exactLine = describeExactTransit(useExactTransits(day));
  const driverLine = hits.length > 0 && `Top: ${formatTransit(hits[0])}`;
  const summary = [formatVibeScore(vibeScore), toneWord, mark?.label, exactLine, driverLine];

  return (
    <ScalePressable
      label={joinSpokenParts(formatDate(date, 'full'), ...summary)}
      onPress={() => openDay(date)}
    >
      <Card style={styles.card}>
        <DateBlock date={date} />
        <RowFill gap={3}>
          <Row isWrapping>
            <AppText variant="subheading">{toneWord}</AppText>
            {mark && <Chip {...mark} />}
          </Row>
          {exactLine && <Caption color={COLORS.text}>{exactLine}</Caption>}
          {driverLine && <Caption>{driverLine}</Caption>}
        </RowFill>
        <ScoreDots score={vibeScore} />
      </Card>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
});
