import { createDateFormat } from '../utils/dateFormat';
import { useClockStore, useToday, useZoneName } from './useStores';

/** Returns the date and time formatters for the device's current locale and zone. */
export function useDateFormat() {
  const languageTag = useClockStore((state) => state.languageTag);
  const uses24HourClock = useClockStore((state) => state.uses24HourClock);
  const zoneName = useZoneName();
  const today = useToday();
  return createDateFormat({ languageTag, uses24HourClock, zoneName, today });
}
