import { useCallback } from 'react';
import { getLastForecastDate } from '../engine/reading/limits';
import { computeDayVibe } from '../engine/reading/vibe';
import { listMonthDates } from '../engine/time/calendar';
import { useCalculation } from './useCalculation';
import { useNatalChart, useReadingStore, useToday, useZoneName } from './useStores';

/**
 * Calculates `{ date, vibeScore, vibeSum }` for the days of a month that are in the forecast range.
 * A day with a saved reading keeps that reading's values.
 */
export function useMonthVibes(monthStart) {
  const queries = useReadingStore((state) => state.queries);
  const natalChart = useNatalChart();
  const today = useToday();
  const zoneName = useZoneName();

  return useCalculation(
    useCallback(() => {
      const lastDate = getLastForecastDate(today);
      const savedSummaries = queries.listSummaries(today);
      const findSavedSummary = (date) => savedSummaries.find((summary) => summary.date === date);
      return listMonthDates(monthStart)
        .filter((date) => date >= today && date <= lastDate)
        .map(
          (date) =>
            findSavedSummary(date) ?? { date, ...computeDayVibe({ natalChart, date, zoneName }) },
        );
    }, [queries, natalChart, today, zoneName, monthStart]),
  );
}
