import ASPECT_TEXT from '../../content/natal/aspects.json';
import { isApproximateBody } from '../../engine/chart/keyPlacements';
import { findNatalAspects } from '../../engine/chart/natalAspects';
import { ASPECTS } from '../../engine/transits/aspects';
import { getAspectColor } from '../../utils/astrologyColors';
import { formatNatalAspect, formatOrb } from '../../utils/chartFormat';
import { AspectGlyphs } from '../transits/AspectGlyphs';
import { Paragraph } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { TextCard } from '../ui/TextCard';

function NatalAspectCard({ natalChart, natalAspect }) {
  const { firstBody, secondBody, aspect, orb } = natalAspect;
  const isApproximate = [firstBody, secondBody].some((body) => isApproximateBody(natalChart, body));
  return (
    <TextCard
      leading={<AspectGlyphs {...natalAspect} aspectColor={getAspectColor(aspect)} />}
      title={formatNatalAspect(natalAspect)}
      subtitle={isApproximate ? 'Approximate' : formatOrb(orb)}
      text={ASPECT_TEXT[firstBody][secondBody][ASPECTS[aspect].group]}
    />
  );
}

export function NatalAspectList({ natalChart, body }) {
  const natalAspects = findNatalAspects(natalChart).filter(
    ({ firstBody, secondBody }) => firstBody === body || secondBody === body,
  );
  return (
    <Section title="Aspects in your chart">
      {natalAspects.length === 0 && (
        <Card>
          <Paragraph>
            It makes no close aspect, so this part of you acts on its own terms.
          </Paragraph>
        </Card>
      )}
      {natalAspects.map((natalAspect) => (
        <NatalAspectCard
          key={formatNatalAspect(natalAspect)}
          natalChart={natalChart}
          natalAspect={natalAspect}
        />
      ))}
    </Section>
  );
}
