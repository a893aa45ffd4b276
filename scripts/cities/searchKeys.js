// Every spelling under which a city can be found. The search itself rewrites nothing.
import { createSearchKey, splitSearchWords } from '../../engine/cities/searchWords';

/**
 * Factors on the population when a city is found by an alternate name. "Geneva" finds Genève before
 * Geneva, Illinois, but "Salisbury" finds Salisbury, England before Harare.
 */
const SIMILAR_NAME_FACTOR = 0.25;
const OTHER_NAME_FACTOR = 0.02;
const SIMILAR_PREFIX_LENGTH = 2;

const ABBREVIATIONS = new Map([
  ['fort', 'ft'],
  ['mount', 'mt'],
  ['sankt', 'st'],
  ['saint', 'st'],
  ['sainte', 'ste'],
]);
const EXPANSIONS = new Map([...ABBREVIATIONS].map(([word, abbreviation]) => [abbreviation, word]));
const DIGRAPHS = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };

const BRACKETED_PATTERN = /[([].*?[)\]]/g;
/** Separates the languages of "Biel/Bienne" and the parts of "Islamorada, Village of Islands". */
const NAME_SEPARATOR_PATTERN = /[/,]| - /;

function replaceUmlauts(name) {
  return name.toLowerCase().replace(/[äöüøå]/g, (letter) => DIGRAPHS[letter]);
}

function listSpellings(name) {
  const parts = name.replace(BRACKETED_PATTERN, '').split(NAME_SEPARATOR_PATTERN);
  return [name, ...parts].flatMap((part) => [part, replaceUmlauts(part)]);
}

function listKeys(name) {
  const words = splitSearchWords(name);
  const variants = [
    words,
    words.map((word) => ABBREVIATIONS.get(word) ?? word),
    words.map((word) => EXPANSIONS.get(word) ?? word),
    words[0] === 'the' ? words.slice(1) : words,
  ];
  return variants.map(createSearchKey).filter(Boolean);
}

function getKeyFactor(key, primaryKeys) {
  if (primaryKeys.includes(key)) return 1;
  const prefix = key.slice(0, SIMILAR_PREFIX_LENGTH);
  const isSimilar = primaryKeys.some((primaryKey) => primaryKey.startsWith(prefix));
  return isSimilar ? SIMILAR_NAME_FACTOR : OTHER_NAME_FACTOR;
}

/** Returns the distinct keys of a city as `{ key, weight }`. A higher weight ranks first. */
export function listWeightedKeys({ name, asciiName = name, alternateNames = [], population }) {
  const primaryKeys = [...new Set([name, asciiName].flatMap(listSpellings))].flatMap(listKeys);
  const keys = new Set([...primaryKeys, ...alternateNames.flatMap(listKeys)]);
  return [...keys].map((key) => ({ key, weight: population * getKeyFactor(key, primaryKeys) }));
}
