import { COLORS } from '../../constants/theme';
import { findVibeExtremes } from '../../engine/reading/vibeExtremes';
import { useDateFormat } from '../../hooks/useDateFormat';
import { openDay } from '../shell/navigation';
import { Badge } from '../ui/Badge';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

/** The easiest and the most demanding of `vibes`, which holds at least two days. */
export function MonthHighlights({ vibes }) {
  const { formatDate } = useDateFormat();
  const { easiestDate, hardestDate } = findVibeExtremes(vibes);
  return (
    <ListCard>
      <ListRow
        leading={<Badge icon="sunny-outline" color={COLORS.green} />}
        title="Easiest day"
        subtitle={formatDate(easiestDate, 'full')}
        onPress={() => openDay(easiestDate)}
      />
      <ListRow
        leading={<Badge icon="leaf-outline" color={COLORS.rose} />}
        title="A day to go gently"
        subtitle={formatDate(hardestDate, 'full')}
        onPress={() => openDay(hardestDate)}
      />
    </ListCard>
  );
}
