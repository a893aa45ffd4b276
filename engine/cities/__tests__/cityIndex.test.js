import { encodeCityIndex } from '../../../scripts/cities/encodeCityIndex';
import { isKnownZone } from '../../time/utcOffsets';
import { loadCityIndex } from '../cityIndex';
import { searchCities } from '../searchCities';

const BASE_CITY = {
  name: 'Oakwood',
  region: 'Ohio',
  countryCode: 'US',
  latitude: 39.725,
  longitude: -84.174,
  zoneName: 'America/New_York',
};

/** Searches an index of variations on BASE_CITY. */
function searchVariations(variations, query) {
  const cities = variations.map((variation) => ({ ...BASE_CITY, population: 0, ...variation }));
  return searchCities(encodeCityIndex(cities), query);
}

test('decodes every field of an encoded city', () => {
  expect(searchVariations([{}], 'Oakwood')).toEqual([
    { ...BASE_CITY, countryName: 'United States' },
  ]);
});

test('keeps separators and non-ASCII letters in a name', () => {
  const name = 'Łódź; 100%: 北';

  expect(searchVariations([{ name }], 'lodz')).toMatchObject([{ name }]);
});

test('ranks an exact name above a larger city that it begins', () => {
  const results = searchVariations([{ population: 9000 }, { name: 'Oak' }], 'oak');

  expect(results.map((city) => city.name)).toEqual(['Oak', 'Oakwood']);
});

test('ranks prefix matches by population', () => {
  const results = searchVariations([{}, { name: 'Oakland', population: 9000 }], 'oak');

  expect(results.map((city) => city.name)).toEqual(['Oakland', 'Oakwood']);
});

test('adds the district to homonyms in one region', () => {
  const results = searchVariations([{ district: 'Montgomery' }, { district: 'Paulding' }], 'oak');

  expect(results.map((city) => city.region)).toEqual(['Montgomery, Ohio', 'Paulding, Ohio']);
});

test('adds coordinates to homonyms that no district separates', () => {
  const results = searchVariations([{}, { latitude: 41.096 }], 'oak');

  expect(results.map((city) => city.region)).toEqual([
    '39.725°N 84.174°W, Ohio',
    '41.096°N 84.174°W, Ohio',
  ]);
});

test('bundles only zones that can be resolved', () => {
  expect(loadCityIndex().zoneNames.filter((zoneName) => !isKnownZone(zoneName))).toEqual([]);
});
