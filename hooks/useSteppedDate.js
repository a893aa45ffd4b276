import { useLocalSearchParams, useNavigation } from 'expo-router';
import { WEEK_DAY_COUNT } from '../engine/reading/limits';
import { listDates } from '../engine/time/calendar';

/**
 * Holds the date that Today's stepper shows. It is a route parameter, so anything that navigates to
 * Today, such as its tab or a notification, also returns the stepper to `today`.
 */
export function useSteppedDate(today) {
  const navigation = useNavigation();
  const { steppedDate } = useLocalSearchParams();
  const date = listDates(today, WEEK_DAY_COUNT).includes(steppedDate) ? steppedDate : today;
  return [date, (nextDate) => navigation.setParams({ steppedDate: nextDate })];
}
