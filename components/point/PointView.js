import { isApproximateBody, listPossibleSigns } from '../../engine/chart/keyPlacements';
import { useProfile } from '../../hooks/useStores';
import { FadeUpGroup } from '../effects/FadeUpGroup';
import { CurrentTransitList } from './CurrentTransitList';
import { NatalAspectList } from './NatalAspectList';
import { PlacementCards } from './PlacementCards';
import { PointHeader } from './PointHeader';

/** Explains one `point` of `natalChart`. Only this route imports the natal text tables. */
export function PointView({ natalChart, point }) {
  const { birthUtc } = useProfile();
  const signs = listPossibleSigns({ natalChart, birthUtc, point });
  return (
    <FadeUpGroup initialCount={2}>
      <PointHeader
        point={point}
        signs={signs}
        isApproximate={isApproximateBody(natalChart, point.body)}
      />
      <PlacementCards point={point} signs={signs} />
      <NatalAspectList natalChart={natalChart} body={point.body} />
      <CurrentTransitList body={point.body} />
    </FadeUpGroup>
  );
}
