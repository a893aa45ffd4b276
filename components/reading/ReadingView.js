import { COLORS } from '../../constants/theme';
import { useToday } from '../../hooks/useStores';
import { FadeUpGroup } from '../effects/FadeUpGroup';
import { JournalCard } from '../journal/JournalCard';
import { openShare, openTransits } from '../shell/navigation';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { AdviceCard } from './AdviceCard';
import { DriverList } from './DriverList';
import { ExactTransitList } from './ExactTransitList';
import { FocusCard } from './FocusCard';
import { VibeSummary } from './VibeSummary';
import { WeekMarkChip } from './WeekMarkChip';

/** The read-only reading of `day`, as Today, Forecast and History show it. */
export function ReadingView({ day, children }) {
  const { reading, isSaved } = day;
  const today = useToday();
  const dayName = reading.date === today ? 'today' : 'this day';
  const openHit = (rank) => openTransits(day, rank);

  return (
    <FadeUpGroup initialCount={2}>
      <VibeSummary reading={reading}>
        {reading.date >= today && <WeekMarkChip date={reading.date} />}
        {!isSaved && <Chip label="Preview" color={COLORS.goldLight} />}
      </VibeSummary>
      <AdviceCard reading={reading} onOpenHit={openHit} />
      <FocusCard day={day} />
      {children}
      <DriverList title={`What drives ${dayName}`} hits={reading.hits} onOpenHit={openHit} />
      <ExactTransitList title={`Exact ${dayName}`} day={day} />
      {isSaved && <JournalCard date={reading.date} dayName={dayName} />}
      <Button
        label="Share this day"
        icon="share-outline"
        variant="secondary"
        onPress={() => openShare(day)}
      />
    </FadeUpGroup>
  );
}
