import { useState } from 'react';
import { findNearestCity } from '../engine/cities/nearestCity';
import { searchCities } from '../engine/cities/searchCities';
import { useServices } from './useServices';

/** Long enough for the focused field to be drawn, and shorter than the keyboard's animation. */
const PRELOAD_DELAY_MS = 100;

/**
 * Searches the bundled cities by text or by the device's position. The dataset loads on first use.
 * `locationStatus` is null, 'locating', or the reason that the location service found no position.
 */
export function useCitySearch() {
  const { loadCityIndex, location } = useServices();
  const [search, setSearch] = useState({ query: '', cities: [] });
  const [hasDatasetFailed, setHasDatasetFailed] = useState(false);
  const [locationStatus, setLocationStatus] = useState(null);

  function loadIndexOrNull() {
    try {
      const cityIndex = loadCityIndex();
      setHasDatasetFailed(false);
      return cityIndex;
    } catch {
      setHasDatasetFailed(true);
      return null;
    }
  }

  function setQuery(query) {
    const cityIndex = loadIndexOrNull();
    setSearch({ query, cities: cityIndex ? searchCities(cityIndex, query) : [] });
    setLocationStatus(null);
  }

  /** Resolves to the city nearest to the device, or null. The position itself is not kept. */
  async function locateNearestCity() {
    setLocationStatus('locating');
    const position = await location.getPosition();
    const isFound = position.status === 'found';
    setLocationStatus(isFound ? null : position.status);
    const cityIndex = isFound ? loadIndexOrNull() : null;
    return cityIndex && findNearestCity(cityIndex, position);
  }

  const prepareSearch = () => setTimeout(loadIndexOrNull, PRELOAD_DELAY_MS);

  return {
    ...search,
    hasDatasetFailed,
    locationStatus,
    prepareSearch,
    setQuery,
    locateNearestCity,
  };
}
