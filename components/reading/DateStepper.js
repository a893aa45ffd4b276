import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import { WEEK_DAY_COUNT } from '../../engine/reading/limits';
import { addDaysToDate, countDaysBetween } from '../../engine/time/calendar';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useToday } from '../../hooks/useStores';
import { ScalePressable } from '../effects/ScalePressable';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/Button';
import { Row } from '../ui/Row';

/** Steps `date` through the seven days from today. The date itself opens Forecast. */
export function DateStepper({ date, onChange }) {
  const { formatDate } = useDateFormat();
  const dayIndex = countDaysBetween(useToday(), date);
  const dateLabel = formatDate(date, 'full');

  return (
    <Row gap={SPACING.xs} isCentered>
      <IconButton
        icon="chevron-back"
        label="Previous day"
        disabled={dayIndex === 0}
        onPress={() => onChange(addDaysToDate(date, -1))}
      />
      <ScalePressable
        label={`${dateLabel}, open Forecast`}
        onPress={() => router.navigate('/forecast')}
        style={styles.date}
      >
        <AppText isCentered>{dateLabel}</AppText>
      </ScalePressable>
      <IconButton
        icon="chevron-forward"
        label="Next day"
        disabled={dayIndex === WEEK_DAY_COUNT - 1}
        onPress={() => onChange(addDaysToDate(date, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  date: {
    // A fixed width keeps the arrows under the thumb as the date changes.
    width: 216,
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.borderField,
    backgroundColor: COLORS.backgroundRaised,
  },
});
