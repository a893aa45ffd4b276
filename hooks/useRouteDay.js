import { useLocalSearchParams } from 'expo-router';
import { useDay } from './useDay';

/** Calculates the day that the route's `date` and `chart` parameters name. */
export function useRouteDay() {
  const { date, chart } = useLocalSearchParams();
  return useDay({ date, usesCurrentChart: chart === 'current' });
}
