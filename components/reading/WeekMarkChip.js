import { COLORS } from '../../constants/theme';
import { findVibeExtremes } from '../../engine/reading/vibeExtremes';
import { useWeek } from '../../hooks/useDay';
import { Chip } from '../ui/Chip';

/** Marks `date` if it is the easiest or the most demanding of the seven days from today. */
export function WeekMarkChip({ date }) {
  const { value: days, hasFailed } = useWeek();
  if (hasFailed) {
    return null;
  }
  const { easiestDate, hardestDate } = findVibeExtremes(days.map((day) => day.reading));
  if (date === easiestDate) {
    return <Chip label="Easiest day this week" color={COLORS.green} />;
  }
  return date === hardestDate && <Chip label="Go gently" color={COLORS.rose} />;
}
