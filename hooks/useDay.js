// A day is `{ reading, natalChart, isSaved }`: a date's reading with the chart that it came from.
import { useCallback } from 'react';
import { getLastForecastDate, WEEK_DAY_COUNT } from '../engine/reading/limits';
import { isValidDate, listDates } from '../engine/time/calendar';
import { useCalculation } from './useCalculation';
import { useServices } from './useServices';
import { useNatalChart, useReadingStore, useToday, useZoneName } from './useStores';

function useDayLoader() {
  const { buildReading } = useServices();
  const queries = useReadingStore((state) => state.queries);
  const natalChart = useNatalChart();
  const today = useToday();
  const zoneName = useZoneName();

  return useCallback(
    ({ date, usesCurrentChart }) => {
      if (!isValidDate(date)) {
        return null;
      }
      const savedReading = usesCurrentChart && date >= today ? null : queries.findReading(date);
      if (savedReading) {
        const savedChart = queries.readChart(savedReading.chartVersion);
        return { reading: savedReading, natalChart: savedChart, isSaved: true };
      }
      if (date < today || date > getLastForecastDate(today)) {
        return null;
      }
      return { reading: buildReading({ natalChart, date, zoneName }), natalChart, isSaved: false };
    },
    [buildReading, queries, natalChart, today, zoneName],
  );
}

/**
 * Calculates the day of `date`: its saved reading, else an unsaved one if it is in the forecast
 * range, else null. `usesCurrentChart` ignores the saved reading, unless the date has passed.
 */
export function useDay({ date, usesCurrentChart = false }) {
  const loadDay = useDayLoader();
  return useCalculation(
    useCallback(() => loadDay({ date, usesCurrentChart }), [loadDay, date, usesCurrentChart]),
  );
}

/** Calculates the seven days from today on. */
export function useWeek() {
  const loadDay = useDayLoader();
  const today = useToday();
  return useCalculation(
    useCallback(
      () => listDates(today, WEEK_DAY_COUNT).map((date) => loadDay({ date })),
      [loadDay, today],
    ),
  );
}
