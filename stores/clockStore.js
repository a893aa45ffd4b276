import { createStore } from 'zustand/vanilla';
import { getLocalDate } from '../engine/time/zonedTime';

function readClock(clock) {
  const nowUtc = clock.getNowUtc();
  const zoneName = clock.getZoneName();
  const today = getLocalDate({ instantUtc: nowUtc, zoneName });
  return { nowUtc, zoneName, today, ...clock.getLocaleSettings() };
}

/** Holds the device's time, zone, local date and locale settings as of the last refresh. */
export function createClockStore({ services }) {
  return createStore((set) => ({
    ...readClock(services.clock),
    refreshClock: () => set(readClock(services.clock)),
  }));
}
