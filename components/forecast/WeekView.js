import { COLORS, SPACING } from '../../constants/theme';
import { findVibeExtremes } from '../../engine/reading/vibeExtremes';
import { useContentLayout } from '../../hooks/useContentLayout';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useWeek } from '../../hooks/useDay';
import { getWeekHeadline, isFlatWeek } from '../../utils/weekHeadline';
import { FadeUpGroup } from '../effects/FadeUpGroup';
import { CalculationFailure } from '../shell/CalculationFailure';
import { Caption, Heading, Overline } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ForecastDayCard } from './ForecastDayCard';
import { ScoreLineChart } from './ScoreLineChart';

export function WeekView() {
  const { contentWidth } = useContentLayout();
  const { formatDate } = useDateFormat();
  const { value: days, hasFailed, retry } = useWeek();
  if (hasFailed) {
    return <CalculationFailure onRetry={retry} />;
  }

  const readings = days.map((day) => day.reading);
  const dates = readings.map((reading) => reading.date);
  const extremes = findVibeExtremes(readings);
  const marksByDate = {
    [extremes.easiestDate]: { label: 'Easiest', color: COLORS.green },
    [extremes.hardestDate]: { label: 'Go gently', color: COLORS.rose },
  };

  return (
    <FadeUpGroup>
      <Card isHero>
        <Overline>
          {formatDate(dates[0], 'short')} – {formatDate(dates.at(-1), 'short')}
        </Overline>
        <Heading>{getWeekHeadline(readings)}</Heading>
        <ScoreLineChart readings={readings} width={contentWidth - 2 * SPACING.card} />
        {isFlatWeek(readings) && (
          <Caption>Every day has the same score, so the labels compare finer differences.</Caption>
        )}
      </Card>
      {days.map((day) => (
        <ForecastDayCard key={day.reading.date} day={day} mark={marksByDate[day.reading.date]} />
      ))}
    </FadeUpGroup>
  );
}
