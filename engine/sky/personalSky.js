import { findHouse } from '../chart/houses';
import { WEEK_DAY_COUNT } from '../reading/limits';
import { addDaysToDate, listDates } from '../time/calendar';
import { getDateRangeBounds, getLocalNoonUtc } from '../time/zonedTime';
import { computeMoonPhase } from './moonPhase';
import { findSkyEvents } from './skyEvents';
import { computeSkyOverview } from './skyOverview';

const UPCOMING_DAY_COUNT = 30;

/** Returns the sky now, and the events of today and the next 30 days, each with its house. */
export function computePersonalSky({ cusps, nowUtc, today, zoneName }) {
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
