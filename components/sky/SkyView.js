import { useSky } from '../../hooks/useSky';
import { FadeUpGroup } from '../effects/FadeUpGroup';
import { CalculationFailure } from '../shell/CalculationFailure';
import { LunationCards } from './LunationCards';
import { MoonHero } from './MoonHero';
import { MoonWeek } from './MoonWeek';
import { PlanetGrid } from './PlanetGrid';
import { RetrogradeList } from './RetrogradeList';
import { SkyEventList } from './SkyEventList';

export function SkyView() {
  const { value: sky, hasFailed, retry } = useSky();
  if (hasFailed) {
    return <CalculationFailure onRetry={retry} />;
  }
  return (
    <FadeUpGroup>
      <MoonHero phase={sky.phase} moon={sky.moon} />
      <MoonWeek days={sky.moonDays} />
      <LunationCards lunations={sky.lunations} />
      <RetrogradeList retrogrades={sky.retrogrades} nextStation={sky.nextStation} />
      <PlanetGrid planets={sky.planets} />
      <SkyEventList events={sky.events} />
    </FadeUpGroup>
  );
}
