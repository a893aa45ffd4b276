import * as fc from 'fast-check';
import placeQueries from '../../../test/fixtures/place-queries.json';
import { loadCityIndex } from '../cityIndex';
import { searchCities } from '../searchCities';

const cityIndex = loadCityIndex();

function listLabels(query) {
  return searchCities(cityIndex, query).map(({ name, region }) => `${name}, ${region}`);
}

test.each(placeQueries.cases)('finds "$query" ($note)', ({ query, expected, maxRank }) => {
  expect(searchCities(cityIndex, query).slice(0, maxRank)).toContainEqual(
    expect.objectContaining({
      ...expected,
      latitude: expect.closeTo(expected.latitude, 2),
      longitude: expect.closeTo(expected.longitude, 2),
    }),
  );
});

test.each([
  ['s', 'Shanghai, Shanghai'],
  ['NYC', 'New York City, New York'],
  ['de kalb il', 'DeKalb, Illinois'],
  ['Bronx', 'The Bronx, New York'],
  ['Bienne', 'Biel/Bienne, Bern'],
  ['Tuebingen', 'Tübingen, Baden-Wurttemberg'],
  ['ΑΘΗΝΑ', 'Athens, Attica'],
  ['Ｔｏｋｙｏ', 'Tokyo, Tokyo'],
  ['"London"', 'London, England'],
  ['Paris 🗼', 'Paris, Île-de-France'],
  ['Geneva', 'Genève, Geneva'],
  ['Salisbury', 'Salisbury, England'],
])('ranks first for the name %s: %s', (query, expected) => {
  expect(listLabels(query)[0]).toBe(expected);
});

test.each([
  ['Newcastle NSW', 'Newcastle, New South Wales'],
  ['Santa Maria RS', 'Santa Maria, Rio Grande do Sul'],
  ['Kansas City KS', 'Kansas City, Kansas'],
  ['Bluefield Virginia', 'Bluefield, Virginia'],
  ['Franklin, Ohio', 'Franklin, Ohio'],
  ['paris te', 'Paris, Texas'],
  ['Perth, Sc', 'Perth, Scotland'],
  ['san fran ca', 'San Francisco, California'],
  ['Guildford Surrey', 'Guildford, England'],
  ['Austin TX 78701', 'Austin, Texas'],
  ['Milano Italia', 'Milan, Lombardy'],
  ['Москва Россия', 'Moscow, Moscow'],
  ['Munich, Bayern', 'Munich, Bavaria'],
])('ranks first for the qualified name %s: %s', (query, expected) => {
  expect(listLabels(query)[0]).toBe(expected);
});

test('returns five results when more cities match', () => {
  expect(searchCities(cityIndex, 'Springfield')).toHaveLength(5);
});

test.each(['', '  ', ',', '%', '🎉', 'qqqzzz', 'constructor', "'; DROP TABLE cities;--"])(
  'finds nothing for %j',
  (query) => {
    expect(searchCities(cityIndex, query)).toEqual([]);
  },
);

test('finds nothing for very long text', () => {
  expect(searchCities(cityIndex, 'lorem ipsum '.repeat(10_000))).toEqual([]);
});

test('returns results with distinct labels for any text', () => {
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^[a-z ,]{1,6}$/),
  );

  fc.assert(
    fc.property(textArbitrary, (query) => {
      const cities = searchCities(cityIndex, query);
      const labels = cities.map((city) => [city.name, city.region, city.countryName].join());

      expect(labels).toEqual([...new Set(labels)]);
    }),
    { numRuns: 500 },
  );
});
