import { useState } from 'react';
import { findNearestCity } from '../engine/cities/nearestCity';
import { searchCities } from '../engine/cities/searchCities';
import { useServices } from './useServices';

const EMPTY_SEARCH = { query: '', cities: [], hasDatasetFailed: false };

/**
 * Searches the bundled cities by text or by the device's position. The dataset loads on first use.
 * `locationStatus` is null, 'locating', or the reason that the location service found no position.
 */
export function useCitySearch() {
  const { loadCityIndex, location } = useServices();
  const [search, setSearch] = useState(EMPTY_SEARCH);
  const [locationStatus, setLocationStatus] = useState(null);

  function setQuery(query) {
    setLocationStatus(null);
    try {
      setSearch({ query, cities: searchCities(loadCityIndex(), query), hasDatasetFailed: false });
    } catch {
      setSearch({ query, cities: [], hasDatasetFailed: true });
    }
  }

  /** Resolves to the city nearest to the device, or null. The position itself is not kept. */
  async function locateNearestCity() {
    setLocationStatus('locating');
    const position = await location.getPosition();
    const isFound = position.status === 'found';
    setLocationStatus(isFound ? null : position.status);
    try {
      return isFound ? findNearestCity(loadCityIndex(), position) : null;
    } catch {
      setSearch((current) => ({ ...current, hasDatasetFailed: true }));
      return null;
    }
  }

  return { ...search, locationStatus, setQuery, locateNearestCity };
}
