import { useCallback } from 'react';
import { findExactTransitsOnDate } from '../engine/transits/exactTransits';
import { useCalculation } from './useCalculation';
import { useZoneName } from './useStores';

/** Calculates the transits that become exact on a day's date, in the device's current zone. */
export function useExactTransits({ reading: { date }, natalChart }) {
  const zoneName = useZoneName();
  return useCalculation(
    useCallback(
      () => findExactTransitsOnDate({ natalChart, date, zoneName }),
      [natalChart, date, zoneName],
    ),
  );
}
