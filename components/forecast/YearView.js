import { useCallback } from 'react';
import { hasBirthTime } from '../../engine/chart/natalChart';
import { getLastForecastDate } from '../../engine/reading/limits';
import { getDateRangeBounds } from '../../engine/time/zonedTime';
import { findYearTransits } from '../../engine/transits/yearAhead';
import { useCalculation } from '../../hooks/useCalculation';
import { useNatalChart, useToday, useZoneName } from '../../hooks/useStores';
import { formatTransit } from '../../utils/chartFormat';
import { FadeUpGroup } from '../effects/FadeUpGroup';
import { CalculationFailure } from '../shell/CalculationFailure';
import { Caption, Heading, Overline } from '../ui/AppText';
import { Card } from '../ui/Card';
import { StateMessage } from '../ui/StateMessage';
import { YearTimeline } from './YearTimeline';
import { YearTransitCard } from './YearTransitCard';

function YearTransits({ transits, year, isApproximate }) {
  return (
    <FadeUpGroup initialCount={2}>
      <Card isHero>
        <Overline>The next 12 months</Overline>
        <Heading>What shapes your year</Heading>
        <YearTimeline transits={transits} year={year} />
        <Caption>A bar shows when a transit is active, and a diamond when it is exact.</Caption>
      </Card>
      {transits.map((transit) => (
        <YearTransitCard
          key={formatTransit(transit)}
          transit={transit}
          year={year}
          isApproximate={isApproximate}
        />
      ))}
    </FadeUpGroup>
  );
}

export function YearView({ onShowWeek }) {
  const natalChart = useNatalChart();
  const today = useToday();
  const zoneName = useZoneName();
  const { value, hasFailed, retry } = useCalculation(
    useCallback(() => {
      const year = getDateRangeBounds({
        firstDate: today,
        lastDate: getLastForecastDate(today),
        zoneName,
      });
      return { year, transits: findYearTransits({ natalChart, ...year }) };
    }, [natalChart, today, zoneName]),
  );

  if (hasFailed) {
    return <CalculationFailure onRetry={retry} />;
  }
  if (value.transits.length === 0) {
    return (
      <StateMessage
        title="A year without long transits"
        message="No slow planet is exact on your chart in the next 12 months."
        actionLabel="See this week"
        onAction={onShowWeek}
      />
    );
  }
  return <YearTransits {...value} isApproximate={!hasBirthTime(natalChart)} />;
}
