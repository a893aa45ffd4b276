import { useShallow } from 'zustand/shallow';
import { createDateFormat } from '../utils/dateFormat';
import { useClockStore } from './useStores';

function selectFormatSettings({ languageTag, uses24HourClock, zoneName, today }) {
  return { languageTag, uses24HourClock, zoneName, today };
}

/** Returns the date and time formatters for the device's current locale and zone. */
export function useDateFormat() {
  return createDateFormat(useClockStore(useShallow(selectFormatSettings)));
}
