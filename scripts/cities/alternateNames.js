// GeoNames has more alternate names than the app can bundle. These rules keep the useful ones.
import { createSearchKey, splitSearchWords } from '../../engine/cities/searchWords';
import { getInitials } from './initials';

const MIN_POPULATION = 50_000;
const MIN_POPULATION_FOR_FOREIGN_SCRIPTS = 500_000;
const CAPITAL_FEATURE_CODE = 'PPLC';
const REGIONAL_CAPITAL_FEATURE_CODE = 'PPLA';

/** GeoNames writes its machine transliterations, such as "nywywrk", in lower case. */
const TRANSLITERATION_PATTERN = /^[a-z]\P{Lu}*$/u;
const THREE_CAPITALS_PATTERN = /^[A-Z]{3}$/;
const LATIN_LETTER_PATTERN = /[a-z]/i;

/** An airport code would outrank the names that it begins. Initials, such as NYC, are kept. */
function isAirportCode(alternateName, name) {
  return THREE_CAPITALS_PATTERN.test(alternateName) && alternateName !== getInitials(name);
}

/** A name that mixes scripts loses letters in its key, and would match unrelated queries. */
function hasMixedScripts(alternateName) {
  const words = splitSearchWords(alternateName);
  return createSearchKey(words) !== words.join('');
}

function usesLatinScript(countryCode) {
  return new Intl.Locale(`und-${countryCode}`).maximize().script === 'Latn';
}

function listCandidateNames({ name, alternateNames, featureCode, countryCode, population }) {
  const isCapital = featureCode === CAPITAL_FEATURE_CODE;
  const isRegionalCapital = featureCode === REGIONAL_CAPITAL_FEATURE_CODE;
  if (population < MIN_POPULATION && !isCapital && !isRegionalCapital) return [];

  const keepsAllScripts =
    isCapital || population >= MIN_POPULATION_FOR_FOREIGN_SCRIPTS || !usesLatinScript(countryCode);
  return alternateNames
    .filter((alternateName) => keepsAllScripts || LATIN_LETTER_PATTERN.test(alternateName))
    .filter((alternateName) => !TRANSLITERATION_PATTERN.test(alternateName))
    .filter((alternateName) => !hasMixedScripts(alternateName))
    .filter((alternateName) => !isAirportCode(alternateName, name));
}

function getRegionalKey({ countryCode, region }, name) {
  return [countryCode, region, name].join();
}

/** Returns `rows` with only the `alternateNames` that the index should hold. */
export function selectAlternateNames(rows) {
  const regionalKeys = new Set(rows.map((row) => getRegionalKey(row, row.name)));
  // Columbus, Ohio lists "Franklin", which would outrank Franklin, Ohio.
  const isNeighborName = (row, name) =>
    regionalKeys.has(getRegionalKey(row, name)) && !row.name.includes(name);

  return rows.map((row) => ({
    ...row,
    alternateNames: [...listCandidateNames(row), row.newerName].filter(
      (name) => name && !isNeighborName(row, name),
    ),
  }));
}
