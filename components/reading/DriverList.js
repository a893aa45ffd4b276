import { DRIVER_COUNT } from '../../engine/reading/limits';
import { formatMotion, formatScore, formatTransit } from '../../utils/chartFormat';
import { joinDetails } from '../../utils/textFormat';
import { TransitGlyphs } from '../transits/AspectGlyphs';
import { TextButton } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function DriverList({ title, hits, onOpenHit }) {
  if (hits.length === 0) {
    return null;
  }
  const showAllButton = (
    <TextButton
      label={`All ${hits.length}`}
      spokenLabel={`All ${hits.length} transits`}
      onPress={() => onOpenHit(1)}
    />
  );
  return (
    <Section title={title} action={showAllButton}>
      <ListCard>
        {hits.slice(0, DRIVER_COUNT).map((hit) => (
          <ListRow
            key={hit.rank}
            leading={<TransitGlyphs transit={hit} />}
            title={formatTransit(hit)}
            subtitle={joinDetails(formatMotion(hit.applying), `score ${formatScore(hit.score)}`)}
            onPress={() => onOpenHit(hit.rank)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
