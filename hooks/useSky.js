import { useCallback } from 'react';
import { findHouse } from '../engine/chart/houses';
import { WEEK_DAY_COUNT } from '../engine/reading/limits';
import { computeMoonPhase } from '../engine/sky/moonPhase';
import { findSkyEvents } from '../engine/sky/skyEvents';
import { computeSkyOverview } from '../engine/sky/skyOverview';
import { addDaysToDate, listDates } from '../engine/time/calendar';
import { getLocalNoonUtc } from '../engine/time/zonedTime';
import { getDateRangeBounds } from '../utils/intervals';
import { useCalculation } from './useCalculation';
import { useNatalChart, useNowUtc, useToday, useZoneName } from './useStores';

const UPCOMING_DAY_COUNT = 30;

function computePersonalSky({ cusps, nowUtc, today, zoneName }) {
  const addHouse = (item) => ({ ...item, house: findHouse(cusps, item.longitude) });
  const computePhase = (instantUtc) => computeMoonPhase({ instantUtc, zoneName });
  const overview = computeSkyOverview({ instantUtc: nowUtc });
  const planets = overview.planets.map(addHouse);
  const findPlanet = (body) => planets.find((planet) => planet.body === body);
  const lastDate = addDaysToDate(today, UPCOMING_DAY_COUNT);

  return {
    planets,
    moon: findPlanet('Moon'),
    phase: computePhase(nowUtc),
    moonDays: listDates(today, WEEK_DAY_COUNT).map((date) => ({
      date,
      phase: computePhase(getLocalNoonUtc({ date, zoneName })),
    })),
    lunations: [overview.nextNewMoon, overview.nextFullMoon]
      .sort((first, second) => Date.parse(first.instantUtc) - Date.parse(second.instantUtc))
      .map(addHouse),
    retrogrades: overview.retrogrades.map((period) => ({ ...findPlanet(period.body), ...period })),
    nextStation: overview.nextStation,
    events: findSkyEvents(getDateRangeBounds({ firstDate: today, lastDate, zoneName })).map(
      addHouse,
    ),
  };
}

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
