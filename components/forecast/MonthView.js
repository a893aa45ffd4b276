import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { FORECAST_MONTH_COUNT } from '../../engine/reading/limits';
import { addMonthsToDate, getMonthStart } from '../../engine/time/calendar';
import { useContentLayout } from '../../hooks/useContentLayout';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useMonthVibes } from '../../hooks/useMonthVibes';
import { useToday } from '../../hooks/useStores';
import { FadeUpGroup } from '../effects/FadeUpGroup';
import { CalculationFailure } from '../shell/CalculationFailure';
import { Caption, Heading } from '../ui/AppText';
import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row, RowFill } from '../ui/Row';
import { MonthGrid } from './MonthGrid';
import { MonthHighlights } from './MonthHighlights';

export function MonthView() {
  const { isCompact } = useContentLayout();
  const { formatDate } = useDateFormat();
  const [monthIndex, setMonthIndex] = useState(0);
  const monthStart = addMonthsToDate(getMonthStart(useToday()), monthIndex);
  const { value: vibes, hasFailed, retry } = useMonthVibes(monthStart);
  if (hasFailed) {
    return <CalculationFailure onRetry={retry} />;
  }

  return (
    <FadeUpGroup>
      <Card isHero style={[styles.calendar, isCompact && styles.compactCalendar]}>
        <Row>
          <IconButton
            icon="chevron-back"
            label="Previous month"
            disabled={monthIndex === 0}
            onPress={() => setMonthIndex(monthIndex - 1)}
          />
          <RowFill>
            <Heading isCentered>{formatDate(vibes[0].date, 'monthWithYear')}</Heading>
          </RowFill>
          <IconButton
            icon="chevron-forward"
            label="Next month"
            disabled={monthIndex === FORECAST_MONTH_COUNT}
            onPress={() => setMonthIndex(monthIndex + 1)}
          />
        </Row>
        <MonthGrid vibes={vibes} />
        <Caption isCentered>One dot is a demanding day, five an easy one.</Caption>
      </Card>
      {vibes.length > 1 && <MonthHighlights vibes={vibes} />}
    </FadeUpGroup>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.lg },
  // At 320 dp, seven 44 dp columns need the gutters too.
  compactCalendar: { marginHorizontal: -SPACING.md, paddingHorizontal: 1 },
});
