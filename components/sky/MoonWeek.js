import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { formatIllumination } from '../../utils/skyFormat';
import { joinSpokenParts } from '../../utils/textFormat';
import { Caption } from '../ui/AppText';
import { Row } from '../ui/Row';
import { MoonIcon } from './MoonIcon';

/** The Moon on each of `days`, which are `{ date, phase }` from today on. */
export function MoonWeek({ days }) {
  const { formatDate } = useDateFormat();
  return (
    <Row gap={0} style={styles.week}>
      {days.map(({ date, phase }, index) => (
        <View
          key={date}
          accessible
          role="img"
          aria-label={joinSpokenParts(
            formatDate(date, 'weekday'),
            phase.phaseName,
            formatIllumination(phase.illumination),
          )}
          style={styles.day}
        >
          <MoonIcon phase={phase} />
          <Caption
            color={index === 0 ? COLORS.goldLight : COLORS.textMuted}
            isDense
            numberOfLines={1}
          >
            {formatDate(date, 'weekdayShort')}
          </Caption>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  week: { paddingVertical: SPACING.sm },
  day: { flex: 1, alignItems: 'center', gap: SPACING.sm },
});
