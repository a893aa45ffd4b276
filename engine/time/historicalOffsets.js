// UTC offsets before 1970. Intl gives many zones another city's history for those years.
import { millisecondsInSecond } from 'date-fns/constants';

let historiesByZoneName;

function loadZoneHistories() {
  const { zones } = require('../../assets/data/zone-transitions.json');
  return new Map(zones.flatMap((history) => history.names.map((name) => [name, history])));
}

/** Returns local time minus UTC at `instantMs`, or null from 1970 on and for an unlisted zone. */
export function findHistoricalOffsetMs(zoneName, instantMs) {
  if (instantMs >= 0) return null;
  historiesByZoneName ??= loadZoneHistories();
  const history = historiesByZoneName.get(zoneName);
  if (!history) return null;

  const pastTransitions = history.transitionsSeconds.filter(
    (transitionSeconds) => transitionSeconds * millisecondsInSecond <= instantMs,
  );
  return history.offsetsSeconds[pastTransitions.length] * millisecondsInSecond;
}
