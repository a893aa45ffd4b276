import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useToday } from '../../hooks/useStores';
import { getDayOfMonth } from '../../utils/dateFormat';
import { AppText, Overline } from './AppText';

/** The day of the month under its weekday or month name, for the start of a row. */
export function DateBlock({ date, labelStyle = 'weekdayShort' }) {
  const { formatDate } = useDateFormat();
  const isToday = date === useToday();
  return (
    <View style={styles.block}>
      <Overline color={isToday ? COLORS.gold : COLORS.textMuted} isDense>
        {formatDate(date, labelStyle)}
      </Overline>
      <AppText variant="heading" isDense>
        {getDayOfMonth(date)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { minWidth: 38, alignItems: 'center' },
});
