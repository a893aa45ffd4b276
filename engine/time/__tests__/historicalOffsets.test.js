import { loadCityIndex } from '../../cities/cityIndex';
import { findHistoricalOffsetMs } from '../historicalOffsets';

test('has an offset in 1900 for every zone of the city index', () => {
  const instantMs = Date.parse('1900-01-01T00:00:00Z');

  const missingZoneNames = loadCityIndex().zoneNames.filter(
    (zoneName) => !Number.isFinite(findHistoricalOffsetMs(zoneName, instantMs)),
  );

  expect(missingZoneNames).toEqual([]);
});

test('has no offset from 1970 on', () => {
  expect(findHistoricalOffsetMs('Europe/Oslo', Date.parse('1970-01-01T00:00:00Z'))).toBeNull();
});
