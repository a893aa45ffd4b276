// A qualifier is the part of a query after the name: "tx" or "texas usa" after "paris".
import { readDistrict, readQualifiers } from './indexDecoder';
import { PHRASE_SEPARATOR } from './indexFormat';
import { splitSearchWords } from './searchWords';

function isPhraseSequence(words, qualifiers) {
  if (words.length === 0) return true;
  return words.some((_, lastIndex) => {
    const phrase = words.slice(0, lastIndex + 1).join(' ');
    return (
      qualifiers.includes(PHRASE_SEPARATOR + phrase + PHRASE_SEPARATOR) &&
      isPhraseSequence(words.slice(lastIndex + 1), qualifiers)
    );
  });
}

function areWordPrefixes(words, qualifiers) {
  return words.every(
    (word) => qualifiers.includes(PHRASE_SEPARATOR + word) || qualifiers.includes(` ${word}`),
  );
}

/** Returns whether `words` are whole names or abbreviations of the city's region and country. */
export function matchesWholeQualifier(cityIndex, cityId, words) {
  return isPhraseSequence(words, readQualifiers(cityIndex, cityId));
}

/** Returns whether each of `words` begins a word of the city's region or country. */
export function matchesPartialQualifier(cityIndex, cityId, words) {
  return areWordPrefixes(words, readQualifiers(cityIndex, cityId));
}

/** Returns whether each of `words` begins a word of the city's district, region or country. */
export function matchesDistrictQualifier(cityIndex, cityId, words) {
  const districtPhrase = splitSearchWords(readDistrict(cityIndex, cityId)).join(' ');
  return areWordPrefixes(words, readQualifiers(cityIndex, cityId) + districtPhrase);
}
