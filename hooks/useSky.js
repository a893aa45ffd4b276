import { useCallback } from 'react';
import { computePersonalSky } from '../engine/sky/personalSky';
import { useCalculation } from './useCalculation';
import { useNatalChart, useNowUtc, useToday, useZoneName } from './useStores';

/** Calculates everything that the Sky tab shows, with the user's house for each position. */
export function useSky() {
  const { cusps } = useNatalChart();
  const nowUtc = useNowUtc();
  const today = useToday();
  const zoneName = useZoneName();
  return useCalculation(
    useCallback(
      () => computePersonalSky({ cusps, nowUtc, today, zoneName }),
      [cusps, nowUtc, today, zoneName],
    ),
  );
}
