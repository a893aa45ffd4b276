import { readCity, readDistrict } from './indexDecoder';

function hasHomonym(city, cities) {
  return cities.some(
    (other) =>
      other !== city &&
      other.name === city.name &&
      other.region === city.region &&
      other.countryCode === city.countryCode,
  );
}

function prefixHomonymRegions(cities, getPrefix) {
  return cities.map((city, index) => {
    if (!hasHomonym(city, cities)) return city;
    return { ...city, region: [getPrefix(city, index), city.region].filter(Boolean).join(', ') };
  });
}

function formatPosition({ latitude, longitude }) {
  const latitudeText = `${Math.abs(latitude)}°${latitude < 0 ? 'S' : 'N'}`;
  return `${latitudeText} ${Math.abs(longitude)}°${longitude < 0 ? 'W' : 'E'}`;
}

/**
 * Returns the cities for `cityIds`. Where two share name, region and country, `region` gains the
 * district, and the coordinates too if the districts are equal.
 */
export function readDistinctCities(cityIndex, cityIds) {
  const cities = cityIds.map((cityId) => readCity(cityIndex, cityId));
  const getDistrict = (_, index) => readDistrict(cityIndex, cityIds[index]);
  return prefixHomonymRegions(prefixHomonymRegions(cities, getDistrict), formatPosition);
}
