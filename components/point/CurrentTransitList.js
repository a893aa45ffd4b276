import { useDay } from '../../hooks/useDay';
import { useToday } from '../../hooks/useStores';
import { CalculationFailureBanner } from '../shell/CalculationFailure';
import { TransitCard } from '../transits/TransitCard';
import { Paragraph } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';

/** Today's transits to the natal `body` of the current chart. */
export function CurrentTransitList({ body }) {
  const { value: day, hasFailed, retry } = useDay({ date: useToday(), usesCurrentChart: true });
  if (hasFailed) {
    return <CalculationFailureBanner onRetry={retry} />;
  }

  const hits = day.reading.hits.filter((hit) => hit.natalBody === body);
  return (
    <Section title="Transits on it now">
      {hits.length === 0 && (
        <Card>
          <Paragraph>No planet is touching this point today.</Paragraph>
        </Card>
      )}
      {hits.map((hit) => (
        <TransitCard key={hit.rank} hit={hit} day={day} />
      ))}
    </Section>
  );
}
