// The index's country and region entries, with the phrases that can qualify a city name.
import { PHRASE_SEPARATOR } from '../../engine/cities/indexFormat';
import { splitSearchWords } from '../../engine/cities/searchWords';
import { getInitials } from './initials';
import qualifierAliases from './qualifier-aliases.json';

/** GeoNames region codes are numbers, except where it uses an abbreviation such as TX. */
const ABBREVIATION_PATTERN = /^[A-Z]{2,}$/;
/** The long names of these territories end in "SAR China". */
const SHORT_NAME_COUNTRY_CODES = ['HK', 'MO'];

function encodeQualifiers(names) {
  const phrases = names.filter(Boolean).map((name) => splitSearchWords(name).join(' '));
  return ['', ...new Set(phrases), ''].join(PHRASE_SEPARATOR);
}

function getCountryName(countryCode, { language = 'en', style = 'long' } = {}) {
  return new Intl.DisplayNames([language, 'en'], { type: 'region', style }).of(countryCode);
}

export function createCountryEntry(countryCode) {
  const longName = getCountryName(countryCode);
  const shortName = getCountryName(countryCode, { style: 'short' });
  const { language } = new Intl.Locale(`und-${countryCode}`).maximize();
  return {
    name: SHORT_NAME_COUNTRY_CODES.includes(countryCode) ? shortName : longName,
    qualifiers: encodeQualifiers([
      countryCode,
      longName,
      longName.replace('&', 'and').replace('St.', 'Saint'),
      shortName,
      getCountryName(countryCode, { language }),
      ...(qualifierAliases.countries[countryCode] ?? []),
    ]),
  };
}

export function createRegionEntry({ region, regionCode = '', countryCode }) {
  const initials = getInitials(region);
  const abbreviations = [regionCode, initials].filter((text) => ABBREVIATION_PATTERN.test(text));
  const alias = qualifierAliases.regions[countryCode]?.[region];
  return [region, countryCode, encodeQualifiers([region, ...abbreviations, alias])];
}
