// The index and the queries share this normalization: run `npm run generate:cities` after a change.

/** Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel signs. */
const DIACRITIC_PATTERN = /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u064b-\u065f]/g;
/** Periods, apostrophes, modifier letters and invisible marks, none of which ends a word. */
const IGNORED_PATTERN = /[.'`‘’\u00ad\u02b9-\u02ff\u200b-\u200f]/g;
/** White space, Latin-1 and general punctuation, symbols, emoji, and CJK and Hebrew separators. */
const SEPARATOR_PATTERN =
  /[^a-z0-9\u00c0-\ud7ff]|[\u05be\u060c\u2000-\u2bff\u3000-\u3004\u3008-\u301f\u30fb]/;

/** Letters that have no Unicode decomposition, and letters that keyboards type interchangeably. */
const LETTER_REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  ø: 'o',
  þ: 'th',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  œ: 'oe',
  ə: 'a',
  ς: 'σ',
  '\u06a9': '\u0643', // Persian to Arabic kaf
  '\u06cc': '\u064a', // Persian to Arabic yeh
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Splits `text` into lower-case words without accents or punctuation. */
export function splitSearchWords(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITIC_PATTERN, '')
    .replace(IGNORED_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter])
    .split(SEPARATOR_PATTERN)
    .filter(Boolean);
}

/**
 * A key has no spaces, so "De Kalb" finds DeKalb. A key that starts in ASCII drops any other
 * character, so that Hermes stores its bucket with one byte per character.
 */
export function createSearchKey(words) {
  const key = words.join('');
  return /^[a-z0-9]/.test(key) ? key.replace(/[^a-z0-9]/g, '') : key;
}
