import { readDistinctCities } from './homonyms';
import { findCityIds } from './indexDecoder';
import {
  matchesDistrictQualifier,
  matchesPartialQualifier,
  matchesWholeQualifier,
} from './qualifiers';
import { listQuerySplits } from './querySplits';

const MAX_RESULTS = 5;
/** Cities tested against one qualifier. This exceeds the count of cities that share any name. */
const MAX_CANDIDATES = 200;

function findExactIds(cityIndex, { key }) {
  return findCityIds(cityIndex, { key, isPrefix: false, maxCount: MAX_CANDIDATES });
}

function findPrefixMatches(cityIndex, { key, qualifierWords }) {
  const maxCount = qualifierWords.length > 0 ? MAX_CANDIDATES : MAX_RESULTS;
  const cityIds = findCityIds(cityIndex, { key, isPrefix: true, maxCount });
  return cityIds.filter((cityId) => matchesPartialQualifier(cityIndex, cityId, qualifierWords));
}

function filterExactMatches(cityIndex, splits, matchesQualifier) {
  return splits.flatMap(({ exactIds, qualifierWords }) =>
    exactIds.filter((cityId) => matchesQualifier(cityIndex, cityId, qualifierWords)),
  );
}

/** Returns city ids from the closest match down, possibly with repeats. */
function findMatches(cityIndex, splits) {
  const [longestSplit, ...shorterSplits] = splits;
  const strategies = [
    () => [
      ...filterExactMatches(cityIndex, splits, matchesWholeQualifier), // "paris", "paris tx"
      ...filterExactMatches(cityIndex, [longestSplit], matchesPartialQualifier), // "paris, te"
      ...findPrefixMatches(cityIndex, longestSplit), // "san fran", "san fran, ca"
      ...filterExactMatches(cityIndex, shorterSplits, matchesPartialQualifier), // "paris te"
    ],
    () => filterExactMatches(cityIndex, splits, matchesDistrictQualifier), // "guildford surrey"
    () => shorterSplits.flatMap((split) => findPrefixMatches(cityIndex, split)), // "san fran ca"
    () => longestSplit.exactIds, // "munich, bayern": the index does not have this qualifier
  ];
  for (const runStrategy of strategies) {
    const cityIds = runStrategy();
    if (cityIds.length > 0) return cityIds;
  }
  return [];
}

/**
 * Returns up to 5 of `{ name, region, countryCode, countryName, latitude, longitude, zoneName }`
 * for a name or its prefix, optionally followed by a district, region or country.
 * Exact names rank first, then larger populations.
 */
export function searchCities(cityIndex, query) {
  const splits = listQuerySplits(query).map((split) => ({
    ...split,
    exactIds: findExactIds(cityIndex, split),
  }));
  if (splits.length === 0) return [];

  const cityIds = [...new Set(findMatches(cityIndex, splits))];
  return readDistinctCities(cityIndex, cityIds.slice(0, MAX_RESULTS));
}
